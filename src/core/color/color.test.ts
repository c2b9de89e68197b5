import { formatHexColor, parseHexColor } from './hexColor';
import { listSkinColors } from './listSkinColors';
import { sampleImageColor } from './sampleImageColor';
import { shadeColor } from './shadeColor';
import { GRID_COLORS, writePixelGrid } from '../../../test/pixelGrid';
import { createBlankPixels } from '../skin/pixels';

test.each(['#00FFAA', '00ffaa', ' #0fA ', '0fa\n', '＃００ｆｆａａ'])(
  'parseHexColor reads %j',
  (text) => {
    expect(parseHexColor(text)).toBe(0x00ffaaff);
  },
);

test.each(['', '#', '12', '1234', '#12345g', '1234567'])('parseHexColor rejects %j', (text) => {
  expect(parseHexColor(text)).toBeNull();
});

test('formatHexColor keeps leading zeros', () => {
  expect(formatHexColor(0x000a0bff)).toBe('#000A0B');
});

test('listSkinColors keeps the most used mapped colors, grays first and then by hue', () => {
  const pixels = createBlankPixels();
  writePixelGrid(pixels, { x: 0, y: 0 }, 'KKKKKKKKBBBBRRRWWG');
  const { W, R, B } = GRID_COLORS;
  expect(listSkinColors({ pixels, model: 'classic' }, 3)).toEqual([W, R, B]);
});

test.each([0xfbdcc2ff, 0xf7c531ff, 0x7cc8f5ff])(
  'shadeColor darkens every channel of the bright color %i',
  (color) => {
    const shadow = shadeColor(color, -6);
    for (const shift of [24, 16, 8]) {
      expect((shadow >>> shift) & 0xff).toBeLessThan(((color >>> shift) & 0xff) - 8);
    }
  },
);

test('sampleImageColor is opaque, and null on a transparent pixel or outside the image', () => {
  const image = { width: 1, height: 2, pixels: new Uint8Array([9, 9, 9, 0, 200, 2, 3, 50]) };
  expect([0.2, 0.7, 1].map((v) => sampleImageColor(image, 0.5, v))).toEqual([
    null,
    0xc80203ff,
    null,
  ]);
});
