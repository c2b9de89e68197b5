import { getPixelIndex, PIXEL_COUNT } from './pixels';
import { getMirrorPixelIndex } from './symmetry';
import { SKIN_MODELS } from './types';
import { getFaceAtPixel } from './uvLayout';

test.each([
  ['classic', [8, 8], [15, 8]],
  ['classic', [0, 8], [23, 8]],
  ['classic', [24, 8], [31, 8]],
  ['classic', [44, 20], [39, 52]],
  ['classic', [40, 20], [43, 52]],
  ['slim', [44, 20], [38, 52]],
  ['slim', [40, 20], [42, 52]],
])('%s mirrors %j to %j', (model, source, expected) => {
  expect(getMirrorPixelIndex(getPixelIndex(...source), model)).toBe(getPixelIndex(...expected));
});

test.each(SKIN_MODELS)(
  'mirroring keeps the layer, and twice is the identity, for every %s pixel',
  (model) => {
    const pixelIndices = Array.from({ length: PIXEL_COUNT }, (_, index) => index);
    const mirrorIndices = pixelIndices.map((index) => getMirrorPixelIndex(index, model));
    const getLayer = (index) => getFaceAtPixel(index, model)?.layer;

    expect(mirrorIndices.map(getLayer)).toEqual(pixelIndices.map(getLayer));
    expect(mirrorIndices.map((index) => getMirrorPixelIndex(index, model))).toEqual(pixelIndices);
  },
);
