import { PNG } from 'pngjs';

import { doubleTap } from './support/doubleTap';
import { downloadFile } from './support/files';
import {
  countRenderedFrames,
  installGlInstrumentation,
  waitUntilGlIdle,
} from './support/glInstrumentation';
import { getButton, getSheetButton } from './support/locators';
import { readMediaPixels } from './support/mediaFiles';
import { chooseSkinAction, expectSkinNames, exportEditorPixels } from './support/skins';
import { expect, test } from './support/test';
import { getPixelColor } from '../src/core/skin/pixels';
import { getMirrorPixelIndex } from '../src/core/skin/symmetry';
import { listBodyPartPixelIndices } from '../src/core/skin/uvLayout';
import { convertArms } from '../src/core/skinEdits/convertArms';
import { listChangedPixelIndices } from '../test/skinFixtures';

const KNIGHT_URL = '/preview?source=library&id=ember-knight';
const KNIGHT_PIXELS = new Uint8Array(readMediaPixels('library/skins/ember-knight.png'));

async function exportPreviewPixels(page) {
  await getButton(page, 'Save PNG').tap();
  const { buffer } = await downloadFile(getSheetButton(page, 'Save to device'));
  return new Uint8Array(PNG.sync.read(buffer).data);
}

test('Save PNG follows the model toggle and Keep pixels', async ({ page }) => {
  await page.goto(KNIGHT_URL);

  await page.getByRole('radio', { name: 'Slim' }).tap();
  const expectedPixels = convertArms({ pixels: KNIGHT_PIXELS, model: 'classic' }, 'slim').pixels;
  expect(listChangedPixelIndices(expectedPixels, await exportPreviewPixels(page))).toEqual([]);

  await page.getByRole('checkbox', { name: 'Keep pixels' }).tap();
  // A Slim export clears the 64 pixels that only Classic uses.
  expect(listChangedPixelIndices(KNIGHT_PIXELS, await exportPreviewPixels(page))).toHaveLength(64);

  await page.getByRole('radio', { name: 'Classic' }).tap();
  expect(listChangedPixelIndices(KNIGHT_PIXELS, await exportPreviewPixels(page))).toEqual([]);
});

test('the outer-layer toggle changes the image, and only an animation renders frames', async ({
  page,
}) => {
  const captureCanvas = async () => {
    await waitUntilGlIdle(page);
    return page.getByTestId('preview-canvas').screenshot();
  };
  await installGlInstrumentation(page);
  await page.goto(KNIGHT_URL);
  const initialImage = await captureCanvas();

  await page.getByRole('switch', { name: 'Outer layer' }).tap();
  expect((await captureCanvas()).equals(initialImage)).toBe(false);
  await page.getByRole('switch', { name: 'Outer layer' }).tap();
  expect((await captureCanvas()).equals(initialImage)).toBe(true);

  await page.getByRole('radio', { name: 'Walk' }).tap();
  expect(await countRenderedFrames(page)).toBeGreaterThan(5);
  await page.getByRole('radio', { name: 'Sit' }).tap();
  await expect.poll(() => countRenderedFrames(page)).toBe(0);
});

test('double taps open one preview and store one copy', async ({ page }) => {
  await page.goto('/library');
  await doubleTap(getButton(page, 'Ember Knight, Classic'));
  await doubleTap(getButton(page, 'Edit copy'));
  expect(listChangedPixelIndices(KNIGHT_PIXELS, await exportEditorPixels(page))).toEqual([]);

  await getButton(page, 'Back').tap();
  await expect(page).toHaveURL('/library');
  await page.getByRole('tab', { name: 'My Skins' }).tap();
  await expectSkinNames(page, ['Ember Knight']);
});

test('Add to pack starts a pack and adds to an existing one, once per double tap', async ({
  page,
}) => {
  await page.goto(KNIGHT_URL);
  await getButton(page, 'Add to pack').tap();
  await doubleTap(getSheetButton(page, 'New pack'));
  await expect(getButton(page, 'Export .mcpack')).toBeVisible();

  await page.goto('/preview?source=library&id=moon-witch');
  await getButton(page, 'Add to pack').tap();
  await doubleTap(page.getByRole('dialog').getByText('1 skin'));
  await getButton(page, 'Open').tap();

  await expect(getButton(page, 'Export .mcpack')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveText(['Classic', 'Slim']);
});

test('a picture shows the skin and becomes its thumbnail', async ({ page }) => {
  await page.goto(KNIGHT_URL);
  await getButton(page, 'Edit copy').tap();
  await expect(page.getByTestId('editor-canvas')).toBeVisible();
  await getButton(page, 'Back').tap();
  await chooseSkinAction(page, 'Ember Knight', 'Preview');

  await getButton(page, 'Take picture').tap();
  const { name, buffer } = await downloadFile(getSheetButton(page, 'Share'));
  const colors = new Set(new Uint32Array(new Uint8Array(PNG.sync.read(buffer).data).buffer));
  expect(name).toBe('Ember Knight picture.png');
  expect(colors.size).toBeGreaterThan(20);

  await getButton(page, 'Take picture').tap();
  const pictureUri = await page.getByRole('dialog').locator('img').getAttribute('src');
  await getSheetButton(page, 'Use as thumbnail').tap();
  await getButton(page, 'Back').tap();
  await expect(page.getByTestId('skin-card').locator('img')).toHaveAttribute('src', pictureUri);
});

test('a lookup reports an unknown name, and its result survives a reload', async ({ page }) => {
  await page.goto('/skins');
  await getButton(page, 'Player Lookup').tap();
  const field = page.getByRole('textbox', { name: 'Player name or UUID' });
  await field.fill('Nobody_Here');
  await getButton(page, 'Look up').tap();
  await expect(page.getByText('Player not found')).toBeVisible();

  await field.fill(' willow_WREN ');
  await field.press('Enter');
  await expect(page).toHaveURL(/source=player/);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Willow_Wren' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Slim' })).toBeChecked();
});

test('an example with a legacy texture opens once and is saved as 64×64', async ({ page }) => {
  const legacyPixels = readMediaPixels('players/legacy.png');
  await page.goto('/player-lookup');
  await doubleTap(getButton(page, 'OldMiner2011'));

  const pixels = await exportPreviewPixels(page);
  const pixelIndices = listBodyPartPixelIndices('classic', 'base', 'leftArm');
  expect(pixelIndices.map((index) => getPixelColor(pixels, index))).toEqual(
    pixelIndices.map((index) => getPixelColor(legacyPixels, getMirrorPixelIndex(index, 'classic'))),
  );

  await getButton(page, 'Back').tap();
  await expect(page).toHaveURL('/player-lookup');
});
