import { renderThumbnailPng, THUMBNAIL_ASPECT_RATIO } from './renderThumbnailPng';
import { createSkinFixture } from '../../../test/skinFixtures';
import { decodePng } from '../png/pngCodec';
import { createBlankPixels, getPixelColor, setPixelColor } from '../skin/pixels';
import { SKIN_MODELS } from '../skin/types';
import { getFace } from '../skin/uvLayout';

const RED = 0xff0000ff;
const isRed = (color) => (color & 0xffffff) === 0xff && color >>> 24 > 128;
const isOpaque = (color) => (color & 0xff) === 0xff;

function renderImage(pixels, model = 'classic') {
  return decodePng(renderThumbnailPng({ pixels, model }));
}

function paintPixels(pixelIndices, color = RED, pixels = createBlankPixels()) {
  for (const pixelIndex of pixelIndices) setPixelColor(pixels, pixelIndex, color);
  return pixels;
}

function measureRegion({ pixels, width, height }, isMatch) {
  const region = { area: 0, left: width, right: 0, top: height, bottom: 0 };
  for (let index = 0; index < width * height; index++) {
    if (!isMatch(getPixelColor(pixels, index))) continue;
    const x = index % width;
    const y = (index - x) / width;
    region.area++;
    if (x < region.left) region.left = x;
    if (x > region.right) region.right = x;
    if (y < region.top) region.top = y;
    region.bottom = y;
  }
  return region;
}

test('a blank skin is a checkered figure on a transparent background', () => {
  const image = renderImage(createBlankPixels());
  expect(image.width / image.height).toBe(THUMBNAIL_ASPECT_RATIO);
  expect(getPixelColor(image.pixels, 0)).toBe(0);
  expect(measureRegion(image, (color) => color === 0xf2f2f2ff).area).toBeGreaterThan(20_000);
  expect(measureRegion(image, (color) => color === 0xa4abb4ff).area).toBeGreaterThan(20_000);
});

test.each(SKIN_MODELS)('a %s figure with a full Outer layer is not clipped', (model) => {
  const image = renderImage(createBlankPixels().fill(255), model);
  const { left, right, top, bottom } = measureRegion(image, isOpaque);
  expect(Math.min(left, top, image.width - 1 - right, image.height - 1 - bottom)).toBeGreaterThan(
    0,
  );
  expect(bottom - top).toBeGreaterThan(480);
});

test('Slim arms make the figure narrower', () => {
  const classic = measureRegion(renderImage(createBlankPixels(), 'classic'), isOpaque);
  const slim = measureRegion(renderImage(createBlankPixels(), 'slim'), isOpaque);
  expect(slim.left).toBeGreaterThan(classic.left);
  expect(slim.right).toBeLessThan(classic.right);
});

test.each(['front', 'right', 'top'])('the %s face is neither mirrored nor flipped', (side) => {
  const { pixelIndices } = getFace('classic', 'base', 'head', side);
  const [first, lastColumn, lastRow] = [0, 7, 56].map((texelIndex) =>
    measureRegion(renderImage(paintPixels([pixelIndices[texelIndex]])), isRed),
  );
  expect(Math.min(first.area, lastColumn.area, lastRow.area)).toBeGreaterThan(0);
  expect(lastColumn.left).toBeGreaterThan(first.right);
  expect(lastRow.top).toBeGreaterThan(first.bottom);
});

test("the character's right arm is on the left of the image", () => {
  const image = renderImage(
    paintPixels(getFace('classic', 'base', 'rightArm', 'front').pixelIndices),
  );
  const { area, right } = measureRegion(image, isRed);
  expect(area).toBeGreaterThan(0);
  expect(right).toBeLessThan(image.width / 2);
});

test('Outer covers Base only where it is painted', () => {
  const pixels = paintPixels([getFace('classic', 'base', 'head', 'front').pixelIndices[27]]);
  expect(measureRegion(renderImage(pixels), (color) => color === RED).area).toBeGreaterThan(100);
  paintPixels(getFace('classic', 'outer', 'head', 'front').pixelIndices, 0x0000ffff, pixels);
  expect(measureRegion(renderImage(pixels), isRed).area).toBe(0);
});

test('a skin with more colors than a palette holds has no holes and stays small', () => {
  const texture = createSkinFixture();
  const singleColorPixels = texture.pixels.map((byte, offset) => (offset % 4 === 3 ? byte : 0));
  expect(measureRegion(renderImage(texture.pixels), isOpaque)).toEqual(
    measureRegion(renderImage(singleColorPixels), isOpaque),
  );
  expect(renderThumbnailPng(texture).length).toBeLessThan(32 * 1024);
});
