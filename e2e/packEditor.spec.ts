import type { Locator } from '@playwright/test';

import { waitForAnimationFrames } from './support/canvas';
import { doubleTap } from './support/doubleTap';
import { createPngFile, downloadFile } from './support/files';
import { getButton, getSheetButton } from './support/locators';
import {
  createPack,
  expectEntryNames,
  exportPack,
  getEntryNameField,
  getEntryRow,
  importPack,
} from './support/packs';
import { expect, test } from './support/test';
import { createTouchDriver } from '../scripts/touchDriver';
import { buildMcpack } from '../src/core/pack/buildMcpack';
import { getPixelColor, setPixelColor } from '../src/core/skin/pixels';
import { CLASSIC_ONLY_BASE_PIXEL_INDICES } from '../src/core/skin/uvLayout';
import { createMcpackFixture } from '../test/packFixtures';
import { createSkinFixture, listChangedPixelIndices } from '../test/skinFixtures';

const CLASSIC_GEOMETRY = 'geometry.humanoid.custom';
const SLIM_GEOMETRY = 'geometry.humanoid.customSlim';
const BLACK = 0x000000ff;
const TEXTURES = {
  A: createSkinFixture('classic', 0),
  B: createSkinFixture('slim', 1),
  C: createSkinFixture('classic', 2),
};
const FILES = Object.entries(TEXTURES).map(([name, { pixels }]) =>
  createPngFile(`${name}.png`, pixels),
);

async function getCenter(locator: Locator) {
  await locator.page().getByTestId('double-tap-guard').waitFor({ state: 'hidden' });
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Touches the center of `locator` and moves by the offset. The finger stays down. */
async function startDrag(locator: Locator, offsetX: number, offsetY: number) {
  const stepCount = 6;
  const { x, y } = await getCenter(locator);
  const touchDriver = await createTouchDriver(locator.page());
  await touchDriver.startTouch({ x, y });
  for (let step = 1; step <= stepCount; step++) {
    await touchDriver.moveTouch({
      x: x + (offsetX * step) / stepCount,
      y: y + (offsetY * step) / stepCount,
    });
  }
  // Chromium ignores the tap that follows a fling, so the finger rests before it lifts.
  await waitForAnimationFrames(locator.page(), 8);
  return touchDriver;
}

test.beforeEach(({ page }) => page.goto('/packs'));

test('entries dragged to C, A, B are exported in that order with their geometry', async ({
  page,
}) => {
  await createPack(page, FILES);

  await (await startDrag(page.getByRole('img', { name: 'Drag to move A' }), 0, 130)).cancelTouch();
  await expect(page.getByTestId('lifted-row')).toBeHidden();
  // The import report covers the last handle.
  await expect(page.getByTestId('snackbar')).toBeHidden();
  await expectEntryNames(page, ['A', 'B', 'C']);
  await (await startDrag(page.getByRole('img', { name: 'Drag to move C' }), 0, -280)).endTouch();
  await expectEntryNames(page, ['C', 'A', 'B']);

  const { skins } = await exportPack(page);
  expect(skins.map(({ name, geometry }) => [name, geometry])).toEqual([
    ['C', CLASSIC_GEOMETRY],
    ['A', CLASSIC_GEOMETRY],
    ['B', SLIM_GEOMETRY],
  ]);
  for (const { name, pixels } of skins)
    expect(listChangedPixelIndices(TEXTURES[name].pixels, pixels)).toEqual([]);
});

test('a duplicate name shows an inline error and produces no file', async ({ page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await createPack(page, FILES.slice(0, 2));
  await getEntryNameField(page, 0).fill('Knight');
  await getEntryNameField(page, 1).fill('Knight');

  await getButton(page, 'Export .mcpack').tap();
  await expect(getEntryRow(page, 1).getByRole('alert')).toHaveText(
    'Another skin already has this name',
  );

  await getEntryNameField(page, 1).press('Home');
  await page.keyboard.type('Red ');
  await expect(getEntryRow(page, 1).getByRole('alert')).toBeHidden();
  const { manifest, skins } = await exportPack(page);
  expect(skins.map((skin) => skin.name)).toEqual(['Knight', 'Red Knight']);
  expect(manifest.header.version).toEqual([1, 0, 0]);
  expect(downloads).toHaveLength(1);
});

test('after a reload, the next export has the same text and UUIDs and a higher version', async ({
  page,
}) => {
  await createPack(page, FILES.slice(0, 1));
  await page.getByRole('textbox', { name: 'Description' }).fill('城の守り 🐉');
  const { header, modules } = (await exportPack(page)).manifest;
  expect(header).toMatchObject({
    name: 'Castle Guard',
    description: '城の守り 🐉',
    version: [1, 0, 0],
  });

  await page.reload();
  const { manifest, file } = await exportPack(page);
  expect(manifest.header).toEqual({ ...header, version: [1, 0, 1] });
  expect(manifest.modules).toEqual([{ ...modules[0], version: [1, 0, 1] }]);
  expect(file.name).toBe('castle_guard.mcpack');
  expect((await downloadFile(getButton(page, 'Save to device'))).buffer.equals(file.buffer)).toBe(
    true,
  );
});

test('a double tap exports once', async ({ page }) => {
  await createPack(page, FILES.slice(0, 1));

  await Promise.all([page.waitForEvent('download'), doubleTap(getButton(page, 'Export .mcpack'))]);

  expect((await exportPack(page)).manifest.header.version).toEqual([1, 0, 1]);
});

test('a bad file is named, and a swipe removes an entry until Undo', async ({ page }) => {
  await createPack(page, [
    ...FILES,
    { name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('text') },
  ]);
  await expect(page.getByRole('dialog')).toContainText('notes.png');
  await getSheetButton(page, 'Done').tap();

  await (await startDrag(getEntryRow(page, 0), -180, 0)).endTouch();
  await expectEntryNames(page, ['B', 'C']);
  await getButton(page, 'Undo').tap();
  await expectEntryNames(page, ['A', 'B', 'C']);
  await expect(getEntryRow(page, 0)).toBeInViewport({ ratio: 0.99 });

  await (await startDrag(getEntryNameField(page, 1), -180, 0)).endTouch();
  await expectEntryNames(page, ['A', 'C']);
  expect((await exportPack(page)).skins.map((skin) => skin.name)).toEqual(['A', 'C']);
});

test('a wrongly detected model can be corrected without losing a pixel', async ({ page }) => {
  const { pixels } = createSkinFixture('classic');
  for (const pixelIndex of CLASSIC_ONLY_BASE_PIXEL_INDICES)
    setPixelColor(pixels, pixelIndex, BLACK);
  const classicOption = page.getByRole('radio', { name: 'Classic' });
  const slimOption = page.getByRole('radio', { name: 'Slim' });
  await createPack(page, [createPngFile('Striped.png', pixels)]);
  await expect(slimOption).toBeChecked();

  await classicOption.tap();
  await expect(classicOption).toBeChecked();
  expect(listChangedPixelIndices(pixels, (await exportPack(page)).skins[0].pixels)).not.toEqual([]);

  await page.reload();
  await slimOption.tap();
  await expect(slimOption).toBeChecked();
  await classicOption.tap();
  await getButton(page, 'Keep pixels').tap();
  const [skin] = (await exportPack(page)).skins;
  expect(skin.geometry).toBe(CLASSIC_GEOMETRY);
  expect(listChangedPixelIndices(pixels, skin.pixels)).toEqual([]);
});

test('unpainted pixels are counted and can be filled', async ({ page }) => {
  const pixelIndex = 8;
  const { pixels } = createSkinFixture();
  setPixelColor(pixels, pixelIndex, 0);
  await createPack(page, [createPngFile('Sketch.png', pixels)]);
  await expect(getEntryRow(page, 0)).toContainText('1 unpainted pixel');
  expect(getPixelColor((await exportPack(page)).skins[0].pixels, pixelIndex)).toBe(BLACK);

  await getButton(page, 'Fill').tap();
  await expect(page.getByTestId('export-result')).toBeHidden();
  await expect(getEntryRow(page, 0)).not.toContainText('unpainted');
  expect(getPixelColor((await exportPack(page)).skins[0].pixels, pixelIndex)).not.toBe(BLACK);
});

test('a pack of 200 entries scrolls during a drag and to its first error', async ({ page }) => {
  const names = Array.from({ length: 200 }, (_, index) => `Guard ${index}`);
  await importPack(page, await buildMcpack(createMcpackFixture(names)));
  await getEntryNameField(page, 1).fill('Guard 150');

  const touchDriver = await startDrag(
    page.getByRole('img', { name: 'Drag to move Guard 0' }),
    0,
    350,
  );
  await expect(
    page.getByRole('textbox', { name: /^Name of skin ([3-9]\d|\d{3})$/ }).first(),
  ).toBeAttached();
  await touchDriver.endTouch();
  await expect(page.getByTestId('lifted-row')).toBeHidden();
  expect(await page.getByTestId('pack-entry').count()).toBeLessThan(30);

  await getButton(page, 'Export .mcpack').tap();
  const invalidRow = page.getByTestId('pack-entry').filter({ has: page.getByRole('alert') });
  await expect(invalidRow.getByRole('alert')).toBeInViewport();
  await invalidRow.getByRole('textbox').fill('Captain');

  const exportedNames = (await exportPack(page)).skins.map((skin) => skin.name);
  expect(exportedNames.indexOf('Guard 0')).toBeGreaterThan(20);
  expect(exportedNames.filter((name) => name !== 'Guard 0')).toEqual(
    names.with(1, 'Guard 150').with(150, 'Captain').slice(1),
  );
});
