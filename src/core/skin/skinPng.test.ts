import { listUnpaintedPixelIndices } from './exportedPixels';
import {
  createBlankPixels,
  getPixelAlpha,
  getPixelColor,
  getPixelIndex,
  setPixelColor,
} from './pixels';
import { decodeSkinPng, encodeSkinPng } from './skinPng';
import { SKIN_MODELS } from './types';
import {
  CLASSIC_ONLY_BASE_PIXEL_INDICES,
  listBodyPartPixelIndices,
  listLayerPixelIndices,
} from './uvLayout';
import { parsePixelGrid, readPixelGrid, writePixelGrid } from '../../../test/pixelGrid';
import { createSkinFixture } from '../../../test/skinFixtures';
import { decodePng, encodePng } from '../png/pngCodec';

const HAT_INDEX = getPixelIndex(40, 8);
const FACE_INDEX = getPixelIndex(8, 8);

function importPixels(pixels, height = 64) {
  return decodeSkinPng(encodePng({ width: 64, height, pixels: pixels.subarray(0, height * 256) }));
}

function paintPixels(pixels, pixelIndices, color) {
  pixelIndices.forEach((pixelIndex) => setPixelColor(pixels, pixelIndex, color));
  return pixels;
}

test.each(SKIN_MODELS)('an exported %s skin imports unchanged', (model) => {
  const { pixels } = createSkinFixture(model);
  expect(decodeSkinPng(encodeSkinPng(pixels, model))).toEqual({
    pixels,
    model,
    appliedNormalizations: [],
  });
});

test('another size is rejected with its dimensions', () => {
  const png = encodePng({ width: 32, height: 64, pixels: new Uint8Array(32 * 64 * 4) });
  expect(() => decodeSkinPng(png)).toThrow(
    expect.objectContaining({ code: 'INVALID_DIMENSIONS', width: 32, height: 64 }),
  );
});

test('a legacy skin gets its left limbs face by face', () => {
  const legacyPixels = createBlankPixels();
  writePixelGrid(legacyPixels, { x: 0, y: 19 }, '....R...G....... R...G...B...W...');
  const { pixels, model, appliedNormalizations } = importPixels(legacyPixels, 32);

  expect(readPixelGrid(pixels, { x: 16, y: 51, width: 16, height: 2 })).toEqual(
    parsePixelGrid(`
      .......R...G....
      ...B...G...R...W`),
  );
  expect([model, appliedNormalizations]).toEqual(['classic', ['legacyLayout']]);
});

test.each([32, 64])('an opaque background clears Outer at height %i', (height) => {
  const { pixels, appliedNormalizations } = importPixels(createBlankPixels().fill(255), height);
  expect([getPixelAlpha(pixels, HAT_INDEX), getPixelAlpha(pixels, FACE_INDEX)]).toEqual([0, 255]);
  expect(appliedNormalizations).toContain('opaqueBackground');
});

test('a legacy full helmet on a transparent background is kept', () => {
  const helmetPixels = paintPixels(
    createBlankPixels(),
    listBodyPartPixelIndices('classic', 'outer', 'head'),
    0x808080ff,
  );
  expect(getPixelColor(importPixels(helmetPixels, 32).pixels, HAT_INDEX)).toBe(0x808080ff);
});

test.each([0x000000ff, 0xffffffff])(
  'padding of color %i reads as Slim, and sleeves of it as Classic',
  (color) => {
    const { pixels } = createSkinFixture('slim');
    expect(importPixels(paintPixels(pixels, CLASSIC_ONLY_BASE_PIXEL_INDICES, color)).model).toBe(
      'slim',
    );
    expect(
      importPixels(paintPixels(pixels, listLayerPixelIndices('classic', 'base'), color)).model,
    ).toBe('classic');
  },
);

test.each([
  [HAT_INDEX, 0x1020307f, 0x10203000],
  [HAT_INDEX, 0x10203080, 0x102030ff],
  [FACE_INDEX, 0x10203001, 0x102030ff],
  [FACE_INDEX, 0x10203000, 0x10203000],
])('pixel %i with color %i imports as %i', (pixelIndex, color, expected) => {
  const { pixels } = importPixels(paintPixels(createBlankPixels(), [pixelIndex], color));
  expect(getPixelColor(pixels, pixelIndex)).toBe(expected);
});

test('a Slim export is opaque on its own Base faces and transparent on the Classic-only pixels', () => {
  const source = paintPixels(createBlankPixels(), CLASSIC_ONLY_BASE_PIXEL_INDICES, 0xff0000ff);
  const { pixels } = decodePng(encodeSkinPng(source, 'slim'));

  expect(listUnpaintedPixelIndices({ pixels, model: 'classic' })).toEqual(
    CLASSIC_ONLY_BASE_PIXEL_INDICES,
  );
  expect(listUnpaintedPixelIndices({ pixels: source, model: 'slim' })).toHaveLength(1568);
});
