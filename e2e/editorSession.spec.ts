import {
  drawStroke,
  getRadio,
  getSwitch,
  openEditor,
  tapRadios,
  waitUntilSaved,
} from './support/editor';
import { getButton, getSheetButton } from './support/locators';
import { exportEditorPixels } from './support/skins';
import { expect, test } from './support/test';
import { createExportedPixels } from '../src/core/skin/exportedPixels';
import { getPixelIndex } from '../src/core/skin/pixels';
import { convertArms } from '../src/core/skinEdits/convertArms';
import { createSkinFixture, listChangedPixelIndices } from '../test/skinFixtures';

const ORIGINAL = createSkinFixture();

async function exportChangedIndices(page, expectedPixels = ORIGINAL.pixels) {
  return listChangedPixelIndices(expectedPixels, await exportEditorPixels(page));
}

async function switchModel(page, name) {
  await getButton(page, 'More').tap();
  await tapRadios(page, name);
  await expect(getButton(page, 'Keep pixels')).toBeVisible();
}

test.beforeEach(({ page }) => openEditor(page, ORIGINAL.pixels));

test('strokes, history and settings survive a reload once the header says Saved', async ({
  page,
}) => {
  const radioNames = ['Line', '#3578E5'];
  const switchNames = ['Symmetry', 'Pixel grid', 'Show outer layer'];
  await tapRadios(page, ...radioNames);
  await expect(page.getByText('Outer hidden')).toBeVisible();
  for (const name of switchNames) await getSwitch(page, name).tap();
  await expect(page.getByText('Outer hidden')).toBeHidden();
  await tapRadios(page, '2D');
  await drawStroke(page, '2d', [9, 9], [10, 9]);
  await expect(getButton(page, 'Undo')).toBeEnabled();
  await waitUntilSaved(page);
  await page.reload();

  for (const name of ['2D', ...radioNames]) await expect(getRadio(page, name)).toBeChecked();
  await tapRadios(page, '3D');
  for (const name of switchNames) await expect(getSwitch(page, name)).toBeChecked();
  expect(await exportChangedIndices(page)).toEqual([9, 10, 13, 14].map((x) => getPixelIndex(x, 9)));

  await getButton(page, 'Undo').tap();
  await expect(getButton(page, 'Undo')).toBeDisabled();
  await waitUntilSaved(page);
  await page.reload();
  await expect(getButton(page, 'Redo')).toBeEnabled();
  expect(await exportChangedIndices(page)).toEqual([]);
});

test('the page asks before unloading only while an edit is unsaved', async ({ page }) => {
  await drawStroke(page, '3d', [12, 12]);
  await expect(getButton(page, 'Undo')).toBeEnabled();
  await waitUntilSaved(page);

  // One task dispatches every event, so the undo cannot be saved in between.
  const isUnloadPrevented = await page.evaluate(() => {
    const attemptUnload = () => dispatchEvent(new Event('beforeunload', { cancelable: true }));
    const whileSaved = !attemptUnload();
    dispatchEvent(new KeyboardEvent('keydown', { key: 'z', ctrlKey: true }));
    return { whileSaved, whileUnsaved: !attemptUnload() };
  });
  expect(isUnloadPrevented).toEqual({ whileSaved: false, whileUnsaved: true });
});

test('the model switch converts the arms, restores them, or keeps the pixels', async ({ page }) => {
  await switchModel(page, 'Slim');
  expect(await exportChangedIndices(page, convertArms(ORIGINAL, 'slim').pixels)).toEqual([]);

  await waitUntilSaved(page);
  await page.reload();
  await switchModel(page, 'Classic');
  await switchModel(page, 'Slim');
  await getButton(page, 'Keep pixels').tap();
  const keptPixels = createExportedPixels({ pixels: ORIGINAL.pixels, model: 'slim' });
  expect(await exportChangedIndices(page, keptPixels)).toEqual([]);

  await getButton(page, 'Undo').tap();
  expect(await exportChangedIndices(page)).toEqual([]);

  await switchModel(page, 'Slim');
  await getButton(page, 'More').tap();
  await expect(page.getByTestId('snackbar')).toBeHidden();
  await getSheetButton(page, 'Keep pixels').tap();
  expect(await exportChangedIndices(page, keptPixels)).toEqual([]);
});

test('keyboard shortcuts act on the editor, but not while a sheet is open', async ({ page }) => {
  await drawStroke(page, '3d', [12, 12]);
  await expect(getButton(page, 'Undo')).toBeEnabled();
  for (const [key, enabledName] of [
    ['Control+z', 'Redo'],
    ['Control+y', 'Undo'],
    ['Meta+z', 'Redo'],
    ['Meta+Shift+Z', 'Undo'],
  ]) {
    await page.keyboard.press(key);
    await expect(getButton(page, enabledName)).toBeEnabled();
  }
  for (const [key, name] of [
    ['g', 'Fill'],
    ['i', 'Color picker'],
    ['l', 'Line'],
    ['3', 'Size 3'],
    ['[', 'Size 2'],
    ['v', '2D'],
  ]) {
    await page.keyboard.press(key);
    await expect(getRadio(page, name)).toBeChecked();
  }
  await page.keyboard.press('m');
  await expect(getSwitch(page, 'Symmetry')).toBeChecked();

  await getButton(page, /^Current color/).tap();
  const hexField = page.getByLabel('Hex color');
  await hexField.tap();
  await expect(hexField).toHaveJSProperty('selectionStart', 0);
  await expect(hexField).toHaveJSProperty('selectionEnd', 7);
  await page.keyboard.type('be4');
  await getSheetButton(page, 'Close').tap();
  await expect(getButton(page, 'Current color #BBEE44')).toBeVisible();
  await expect(getRadio(page, 'Line')).toBeChecked();
  await expect(getRadio(page, 'Size 2')).toBeChecked();
});

test('at each size the canvas keeps 55% of the height, and the controls are in view', async ({
  page,
}) => {
  await tapRadios(page, 'Noise');
  for (const [width, height] of [
    [390, 844],
    [320, 568],
    [844, 390],
  ]) {
    await page.setViewportSize({ width, height });
    for (const name of ['3D', 'Outer', 'Size 4', 'Rough', 'Brush', 'Line']) {
      await expect(getRadio(page, name)).toBeInViewport({ ratio: 1 });
    }
    await expect(getSwitch(page, 'Symmetry')).toBeInViewport({ ratio: 1 });
    await expect
      .poll(async () => (await page.getByTestId('editor-canvas').boundingBox()).height)
      .toBeGreaterThanOrEqual(0.55 * height);
  }
});
