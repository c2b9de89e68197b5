import { tapPixel } from './support/canvas';
import { chooseFiles, createPngFile } from './support/files';
import { installGlInstrumentation, waitUntilGlIdle } from './support/glInstrumentation';
import { getButton, getSheetButton } from './support/locators';
import { createBlankSkin, exportEditorPixels, importSkins } from './support/skins';
import { expect, test } from './support/test';
import { createTouchDriver } from '../scripts/touchDriver';
import { createBlankPixels, getPixelColor, getPixelIndex } from '../src/core/skin/pixels';
import {
  clearBodyParts,
  copyLimbMirrored,
  takeBodyParts,
} from '../src/core/skinEdits/bodyPartEdits';
import { createSkinFixture, listChangedPixelIndices } from '../test/skinFixtures';

const getRadio = (page, name) => page.getByRole('dialog').getByRole('radio', { name, exact: true });

test.beforeEach(async ({ page }) => {
  await installGlInstrumentation(page);
  await page.goto('/skins');
});

test('the hex field, the HSV picker and the presets each set the paint color', async ({ page }) => {
  await createBlankSkin(page);
  const colorChoices = [
    async () => {
      await page.getByLabel('Hex color').fill('12');
      await page.keyboard.press('Enter');
      await expect(page.getByText('Use 3 or 6 digits')).toBeVisible();
      await page.getByLabel('Hex color').fill(' 00f ');
      await page.keyboard.press('Enter');
    },
    async () => {
      await page.getByLabel('Saturation and brightness').tap();
      await getSheetButton(page, 'Close').tap();
    },
    async () => {
      await getRadio(page, 'Presets').tap();
      await getRadio(page, '#FFE0C8').tap();
    },
    async () => {
      await expect(getRadio(page, 'Presets')).toBeChecked();
      await getRadio(page, 'My colors').tap();
      await page.getByLabel('In this skin').getByLabel('#0000FF').tap();
    },
  ];
  for (const [index, chooseColor] of colorChoices.entries()) {
    await getButton(page, /^Current color/).tap();
    await chooseColor();
    await expect(page.getByRole('dialog')).toBeHidden();
    await waitUntilGlIdle(page);
    await tapPixel(page, { mode: '3d', x: 9 + index, y: 12 });
  }

  const pixels = await exportEditorPixels(page);
  const [typed, mixed, preset, reused] = [9, 10, 11, 12].map((x) =>
    getPixelColor(pixels, getPixelIndex(x, 12)),
  );
  expect([typed, preset, reused]).toEqual([0x0000ffff, 0xffe0c8ff, 0x0000ffff]);
  // The panel's center is blue at half saturation and half brightness.
  expect(mixed >>> 24).toBeCloseTo(64, -1);
  expect((mixed >>> 8) & 0xff).toBeCloseTo(128, -1);
});

test('a large JPEG reference can be moved and sampled, and takes the touches over the model', async ({
  page,
}) => {
  await createBlankSkin(page);
  const jpegBase64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.fillStyle = 'white';
    context.fillRect(2000, 0, 2000, 3000);
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  await getButton(page, /^Current color/).tap();
  await getSheetButton(page, 'Reference').tap();
  await chooseFiles(getSheetButton(page, 'From files'), [
    { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(jpegBase64, 'base64') },
  ]);

  const handle = getButton(page, 'Move reference');
  const { x, y } = await handle.boundingBox();
  const touch = await createTouchDriver(page);
  await touch.dragFinger(
    [0, 10, 50, 100].map((offset) => ({ x: x + 20 - offset, y: y + 20 + offset })),
  );
  await expect.poll(async () => (await handle.boundingBox()).x).toBeLessThan(x - 70);

  await page.getByLabel('Reference picture').tap({ position: { x: 100, y: 50 } });
  await expect(getButton(page, /^Current color.*#FFFFFF/)).toBeVisible();
  await page.getByLabel('Reference picture').tap({ position: { x: 30, y: 50 } });
  await expect(getButton(page, /^Current color.*#000000/)).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('an isolated arm exposes its inner face, and symmetry paints the hidden arm', async ({
  page,
}) => {
  await createBlankSkin(page);
  await page.getByRole('switch', { name: 'Symmetry' }).tap();
  await getButton(page, 'Body parts').tap();
  const diagram = await page.getByLabel('Visible body parts').boundingBox();
  const viewport = await page.getByTestId('editor-viewport').boundingBox();
  expect(viewport.x).toBeGreaterThan(diagram.x + diagram.width);
  await page.getByRole('checkbox', { name: 'Right arm' }).tap();
  await getButton(page, 'Turn view').tap();
  await getButton(page, 'Inside view').tap();
  await waitUntilGlIdle(page);
  await tapPixel(page, { mode: '3d', x: 49, y: 25, isolatedPart: 'rightArm', side: 'left' });

  expect(
    listChangedPixelIndices(
      createBlankPixels(),
      (await exportEditorPixels(page)).map((value, offset) => (offset % 4 === 3 ? 0 : value)),
    ),
  ).toEqual([getPixelIndex(49, 25), getPixelIndex(34, 57)]);
});

test('each whole-skin edit is one undo step', async ({ page }) => {
  const [original, other] = [createSkinFixture('classic', 1), createSkinFixture('slim', 2)];
  await importSkins(page, [
    createPngFile('Original.png', original.pixels),
    createPngFile('Other.png', other.pixels),
  ]);
  await getButton(page, 'Original').tap();
  const openEdit = async (name) => {
    await getButton(page, 'More').tap();
    await getSheetButton(page, name).tap();
  };

  await openEdit('Take parts from another skin');
  await getSheetButton(page, 'Other').tap();
  await page.getByRole('checkbox', { name: 'Right arm' }).tap();
  await getSheetButton(page, 'Take parts').tap();
  await openEdit('Copy an arm or a leg');
  await getRadio(page, 'Left leg to right').tap();
  await getSheetButton(page, 'Copy').tap();
  await openEdit('Clear a part');
  await page.getByRole('checkbox', { name: 'Body' }).tap();
  await getRadio(page, 'Outer').tap();
  await getSheetButton(page, 'Clear').tap();

  const withTakenParts = takeBodyParts(original, other, ['head', 'rightArm']);
  const expected = clearBodyParts(copyLimbMirrored(withTakenParts, 'leftLeg'), ['body'], 'outer');
  expect(listChangedPixelIndices(expected.pixels, await exportEditorPixels(page))).toEqual([]);
  for (let step = 0; step < 3; step++) await getButton(page, 'Undo').tap();
  expect(listChangedPixelIndices(original.pixels, await exportEditorPixels(page))).toEqual([]);
});
