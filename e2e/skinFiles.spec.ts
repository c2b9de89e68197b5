import { PNG } from 'pngjs';

import { createPngFile, downloadFile } from './support/files';
import { getButton, getSheetButton } from './support/locators';
import { expectEntryNames } from './support/packs';
import {
  chooseSkinAction,
  createBlankSkin,
  expectSkinNames,
  exportEditorPixels,
  importSkins,
} from './support/skins';
import { expect, test } from './support/test';
import {
  getPixelColor,
  getPixelIndex,
  setPixelColor,
  TEXTURE_BYTE_LENGTH,
  TRANSPARENT,
} from '../src/core/skin/pixels';
import { buildBackupBytes, createLocalSkin } from '../test/backupFixtures';
import { createPackFiles, zipFiles } from '../test/packFixtures';
import { createSkinFixture, listChangedPixelIndices } from '../test/skinFixtures';

const OPAQUE_BLACK = 0x000000ff;
const LEGACY_PIXELS = createSkinFixture().pixels.slice(0, TEXTURE_BYTE_LENGTH / 2);
const LEGACY_FILE = createPngFile('Legacy.png', LEGACY_PIXELS);
const SLIM_FILE = createPngFile('Fox.png', createSkinFixture('slim').pixels);
const WRONG_SIZE_FILE = createPngFile('Large.png', new Uint8Array(100 * 100 * 4), 100);
const TEXT_FILE = { name: 'Notes.png', mimeType: 'image/png', buffer: Buffer.from('text') };

async function dropFiles(page, files) {
  const dataTransfer = await page.evaluateHandle(
    (payloads) => {
      const transfer = new DataTransfer();
      for (const { name, bytes } of payloads)
        transfer.items.add(new File([new Uint8Array(bytes)], name));
      return transfer;
    },
    files.map(({ name, buffer }) => ({ name, bytes: [...buffer] })),
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

test('a 64×32 file becomes a 64×64 skin with both arms and legs', async ({ page }) => {
  await page.goto('/skins');
  await importSkins(page, [LEGACY_FILE]);
  await expect(page.getByTestId('editor-canvas')).toBeVisible();
  await expect(page.getByTestId('snackbar')).toContainText('Converted from 64×32');

  const pixels = await exportEditorPixels(page);
  expect(pixels).toHaveLength(TEXTURE_BYTE_LENGTH);
  const readFace = (source, columns, top) =>
    Array.from({ length: 12 }, (_, row) =>
      columns.map((x) => getPixelColor(source, getPixelIndex(x, top + row))),
    );
  // The front faces of the left leg and arm mirror those of the right ones.
  expect(readFace(pixels, [20, 21, 22, 23], 52)).toEqual(readFace(LEGACY_PIXELS, [7, 6, 5, 4], 20));
  expect(readFace(pixels, [36, 37, 38, 39], 52)).toEqual(
    readFace(LEGACY_PIXELS, [47, 46, 45, 44], 20),
  );

  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Legacy')).toContainText('Classic');
  await expect(getButton(page, 'Legacy').getByTestId('thumbnail')).toBeVisible();
});

test('a 100×100 file is refused and creates no record', async ({ page }) => {
  await page.goto('/skins');
  await importSkins(page, [WRONG_SIZE_FILE]);
  await expect(page.getByText('Must be 64×64 or 64×32', { exact: true })).toBeVisible();
  await expect(page.getByText('This file is 100×100.')).toBeVisible();
  await importSkins(page, [TEXT_FILE]);
  await expect(page.getByText('Not a valid PNG', { exact: true })).toBeVisible();

  await page.reload();
  await expect(page.getByText('No skins yet')).toBeVisible();
});

test('an import of several files adds the valid ones and names each invalid one', async ({
  page,
}) => {
  await page.goto('/skins');
  await importSkins(page, [TEXT_FILE, LEGACY_FILE, WRONG_SIZE_FILE, SLIM_FILE]);

  const report = page.getByRole('dialog', { name: 'Imported 2 skins' });
  await expect(report).toContainText('Converted from 64×32 (1 skin)');
  await expect(report.getByRole('listitem')).toHaveText([
    /Notes\.png.*Not a valid PNG/,
    /Large\.png.*Must be 64×64 or 64×32.*100×100/,
  ]);
  await getSheetButton(page, 'Done').tap();
  await expectSkinNames(page, ['Fox', 'Legacy']);
  await expect(getButton(page, 'Fox')).toContainText('Slim');
});

test('files dropped on another tab appear in My Skins', async ({ page }) => {
  await page.goto('/packs');
  await expect(page.getByRole('heading', { name: 'Packs', exact: true })).toBeVisible();
  await dropFiles(page, [LEGACY_FILE, SLIM_FILE]);

  await expect(page).toHaveURL('/skins');
  await expectSkinNames(page, ['Fox', 'Legacy']);
});

test('a dropped pack opens, and any other dropped archive says where it goes', async ({ page }) => {
  const packFile = { name: 'Castle.MCPACK', buffer: await zipFiles(createPackFiles()) };
  const backupBytes = await buildBackupBytes({ skins: [createLocalSkin(1)] });
  await page.goto('/skins');
  await expect(page.getByText('No skins yet')).toBeVisible();

  await dropFiles(page, [{ name: 'backup.zip', buffer: backupBytes }]);
  await expect(page.getByTestId('snackbar')).toContainText('This is a backup');

  await dropFiles(page, [packFile, SLIM_FILE]);
  await expect(page.getByRole('dialog')).toContainText('Open a pack from Packs');
  await getSheetButton(page, 'Done').tap();
  await expect(page.getByRole('dialog')).toBeHidden();

  await dropFiles(page, [packFile]);
  await getSheetButton(page, 'Import pack').tap();
  await expectEntryNames(page, ['Knight', 'Archer']);
});

test('a file dropped on the editor opens, and the previous skin keeps its edit', async ({
  page,
}) => {
  await page.goto('/skins');
  await createBlankSkin(page);
  await expect(async () => {
    await page.getByTestId('editor-canvas').tap();
    expect(await getButton(page, 'Undo').isEnabled()).toBe(true);
  }).toPass();
  await dropFiles(page, [SLIM_FILE]);

  await expect(page.getByRole('heading', { name: 'Fox' })).toBeVisible();
  expect(
    listChangedPixelIndices(createSkinFixture('slim').pixels, await exportEditorPixels(page)),
  ).toEqual([]);
  await getButton(page, 'Back').tap();
  await chooseSkinAction(page, 'New skin', 'Export PNG');
  await expect(page.getByText('1,631 unpainted pixels')).toBeVisible();
});

test('unpainted pixels export as black unless they are filled', async ({ page }) => {
  const { pixels } = createSkinFixture();
  const unpaintedIndex = getPixelIndex(10, 10);
  setPixelColor(pixels, unpaintedIndex, TRANSPARENT);
  await page.goto('/skins');
  await importSkins(page, [createPngFile('Owl.png', pixels), SLIM_FILE]);
  const exportUnpaintedColor = async (buttonName) => {
    const { name, buffer } = await downloadFile(getSheetButton(page, buttonName));
    const { data } = PNG.sync.read(buffer);
    expect(name).toBe('Owl.png');
    expect(listChangedPixelIndices(pixels, data)).toEqual([unpaintedIndex]);
    return getPixelColor(data, unpaintedIndex);
  };

  await chooseSkinAction(page, 'Owl', 'Export PNG');
  await getSheetButton(page, 'Fill').tap();
  await expect(page.getByText('1 unpainted pixel')).toBeHidden();
  expect(await exportUnpaintedColor('Share')).not.toBe(OPAQUE_BLACK);

  await chooseSkinAction(page, 'Owl', 'Export PNG');
  await expect(page.getByText('1 unpainted pixel')).toBeVisible();
  expect(await exportUnpaintedColor('Save to device')).toBe(OPAQUE_BLACK);
});
