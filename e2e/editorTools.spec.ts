import { PNG } from 'pngjs';

import { drawStroke, getRadio, getSwitch, openEditor, tapRadios } from './support/editor';
import { downloadFile } from './support/files';
import { getButton, getSheetButton } from './support/locators';
import { createBlankSkin, exportEditorPixels } from './support/skins';
import { expect, test } from './support/test';
import { getPixelColor, getPixelIndex } from '../src/core/skin/pixels';
import {
  listBodyPartPixelIndices,
  listLayerPixelIndices,
  listRectPixelIndices,
} from '../src/core/skin/uvLayout';
import { writePixelGrid } from '../test/pixelGrid';
import { createSkinFixture, listChangedPixelIndices } from '../test/skinFixtures';

const { pixels: ORIGINAL_PIXELS } = createSkinFixture();
const BLUE = { name: '#3578E5', color: 0x3578e5ff };
const OPAQUE_BLACK = 0x000000ff;

const listRect = (x, y, width, height) => listRectPixelIndices({ x, y, width, height });

function collectColors(pixels, pixelIndices) {
  return new Set(pixelIndices.map((pixelIndex) => getPixelColor(pixels, pixelIndex)));
}

async function exportChangedIndices(page) {
  return listChangedPixelIndices(ORIGINAL_PIXELS, await exportEditorPixels(page));
}

test('symmetry paints both arms, and Undo and Redo act on both', async ({ page }) => {
  const expectedIndices = [getPixelIndex(45, 24), getPixelIndex(38, 56)];
  await openEditor(page, ORIGINAL_PIXELS);
  await getSwitch(page, 'Symmetry').tap();
  await drawStroke(page, '3d', [45, 24]);
  expect(await exportChangedIndices(page)).toEqual(expectedIndices);

  await getButton(page, 'Undo').tap();
  expect(await exportChangedIndices(page)).toEqual([]);
  await getButton(page, 'Redo').tap();
  expect(await exportChangedIndices(page)).toEqual(expectedIndices);
});

test('with Outer selected, painting over a Base region in 2D changes nothing', async ({ page }) => {
  await openEditor(page, ORIGINAL_PIXELS);
  await tapRadios(page, '2D', 'Outer');
  // This Outer pixel shows that touches reach the canvas.
  await drawStroke(page, '2d', [44, 12]);
  await tapRadios(page, 'Size 4');
  await drawStroke(page, '2d', [31, 12]);
  await drawStroke(page, '2d', [22, 12], [31, 12]);

  expect(await exportChangedIndices(page)).toEqual([getPixelIndex(44, 12)]);
});

test('one tap with size 3 paints a 3×3 block as one undo step', async ({ page }) => {
  await openEditor(page, ORIGINAL_PIXELS);
  await tapRadios(page, 'Size 3');
  await drawStroke(page, '3d', [12, 12]);
  expect(await exportChangedIndices(page)).toEqual(listRect(11, 11, 3, 3));

  await getButton(page, 'Undo').tap();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('an edited skin exports as 64×64 RGBA with opaque Base, and Fill is undoable', async ({
  page,
}) => {
  const baseIndices = listLayerPixelIndices('classic', 'base');
  await page.goto('/skins');
  await createBlankSkin(page);
  await tapRadios(page, BLUE.name);
  await drawStroke(page, '3d', [12, 12]);

  await getButton(page, 'Export PNG').tap();
  await getSheetButton(page, 'Fill').tap();
  const { buffer } = await downloadFile(getSheetButton(page, 'Save to device'));
  const { data, ...header } = PNG.sync.read(buffer);
  expect(header).toMatchObject({ width: 64, height: 64, depth: 8, colorType: 6 });
  expect(collectColors(data, baseIndices)).toEqual(new Set([BLUE.color]));

  await getButton(page, 'Undo').tap();
  expect(collectColors(await exportEditorPixels(page), baseIndices)).toEqual(
    new Set([BLUE.color, OPAQUE_BLACK]),
  );
});

for (const mode of ['3d', '2d'] as const) {
  test(`each drawing tool works by touch in ${mode}`, async ({ page }) => {
    const originalPixels = ORIGINAL_PIXELS.slice();
    writePixelGrid(originalPixels, { x: 9, y: 9 }, 'WWW KKK KKB');
    await openEditor(page, originalPixels);

    await tapRadios(page, mode.toUpperCase(), 'Color picker');
    await drawStroke(page, mode, [11, 11]);
    await expect(getRadio(page, 'Brush')).toBeChecked();
    await drawStroke(page, mode, [9, 13], [14, 13]);
    await tapRadios(page, 'Line');
    await drawStroke(page, mode, [22, 22], [24, 29], [26, 22]);
    await tapRadios(page, 'Eraser');
    await drawStroke(page, mode, [14, 9]);
    await tapRadios(page, 'Shade');
    await drawStroke(page, mode, [9, 9], [11, 9], [9, 9]);
    await tapRadios(page, 'Lighten');
    await drawStroke(page, mode, [9, 10]);
    await tapRadios(page, 'Noise', 'Rough', 'Size 4');
    await drawStroke(page, mode, [23, 25], [23, 29]);

    const pixels = await exportEditorPixels(page);
    const regions = {
      brushAndLine: [...listRect(9, 13, 6, 1), ...listRect(22, 22, 5, 1)],
      eraser: listRect(14, 9, 1, 1),
      darken: listRect(9, 9, 3, 1),
      lighten: listRect(9, 10, 1, 1),
      noise: listRect(22, 24, 4, 8),
    };
    expect(new Set(listChangedPixelIndices(originalPixels, pixels))).toEqual(
      new Set(Object.values(regions).flat()),
    );
    expect(collectColors(pixels, regions.brushAndLine)).toEqual(new Set([0x0000ffff]));
    expect(collectColors(pixels, regions.eraser)).toEqual(new Set([OPAQUE_BLACK]));
    expect(collectColors(pixels, regions.darken)).toEqual(new Set([0xf0f0f0ff]));
    expect(collectColors(pixels, regions.lighten)).toEqual(new Set([0x0f0f0fff]));
    expect(collectColors(pixels, regions.noise).size).toBeGreaterThan(1);
  });

  test(`each fill scope works by touch in ${mode}`, async ({ page }) => {
    const originalPixels = ORIGINAL_PIXELS.slice();
    writePixelGrid(originalPixels, { x: 9, y: 9 }, 'GGKGKW');
    writePixelGrid(originalPixels, { x: 34, y: 24 }, 'W');
    await openEditor(page, originalPixels);

    await tapRadios(page, mode.toUpperCase(), 'Fill', BLUE.name);
    await drawStroke(page, mode, [9, 9]);
    await tapRadios(page, 'Same color everywhere');
    await drawStroke(page, mode, [14, 9]);
    await tapRadios(page, 'Whole side');
    await drawStroke(page, mode, [24, 26]);
    await tapRadios(page, 'Whole body part');
    await drawStroke(page, mode, [45, 26]);

    const pixels = await exportEditorPixels(page);
    const expectedIndices = [
      ...listRect(9, 9, 2, 1),
      getPixelIndex(14, 9),
      getPixelIndex(34, 24),
      ...listRect(20, 20, 8, 12),
      ...listBodyPartPixelIndices('classic', 'base', 'rightArm'),
    ];
    expect(new Set(listChangedPixelIndices(originalPixels, pixels))).toEqual(
      new Set(expectedIndices),
    );
    expect(collectColors(pixels, expectedIndices)).toEqual(new Set([BLUE.color]));
  });
}
