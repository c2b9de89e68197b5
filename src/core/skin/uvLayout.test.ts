import { FACE_SIDES, LAYERS } from './types';
import {
  CLASSIC_ONLY_BASE_PIXEL_INDICES,
  getFace,
  getFaceAtPixel,
  listLayerPixelIndices,
} from './uvLayout';

test.each([
  ['classic', 'base', 'head', '8,0,8,8 16,0,8,8 0,8,8,8 8,8,8,8 16,8,8,8 24,8,8,8'],
  ['classic', 'outer', 'body', '20,32,8,4 28,32,8,4 16,36,4,12 20,36,8,12 28,36,4,12 32,36,8,12'],
  ['classic', 'outer', 'leftLeg', '4,48,4,4 8,48,4,4 0,52,4,12 4,52,4,12 8,52,4,12 12,52,4,12'],
  [
    'classic',
    'base',
    'rightArm',
    '44,16,4,4 48,16,4,4 40,20,4,12 44,20,4,12 48,20,4,12 52,20,4,12',
  ],
  ['slim', 'outer', 'leftArm', '52,48,3,4 55,48,3,4 48,52,4,12 52,52,3,12 55,52,4,12 59,52,3,12'],
])('%s %s %s has the standard rectangles', (model, layer, bodyPart, expected) => {
  const uvRects = FACE_SIDES.map((side) =>
    Object.values(getFace(model, layer, bodyPart, side).uvRect),
  );
  expect(uvRects.join(' ')).toBe(expected);
});

test.each([
  ['classic', 1632],
  ['slim', 1568],
])('%s maps %i distinct pixels per layer', (model, pixelCount) => {
  const pixelIndices = LAYERS.flatMap((layer) => listLayerPixelIndices(model, layer));
  expect(pixelIndices).toHaveLength(2 * pixelCount);
  expect(new Set(pixelIndices).size).toBe(2 * pixelCount);
});

test('an unmapped pixel has no face, and 64 Base pixels are Classic-only', () => {
  expect(getFaceAtPixel(0, 'classic')).toBeNull();
  expect(CLASSIC_ONLY_BASE_PIXEL_INDICES).toHaveLength(64);
});
