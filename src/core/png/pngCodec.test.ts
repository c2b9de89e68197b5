import { randomBytes } from 'node:crypto';

import fc from 'fast-check';
import { PNG } from 'pngjs';

import { decodePng, encodePng } from './pngCodec';
import { assemblePng, createPngChunk, createPngHeader } from '../../../test/pngFixtures';

const BLANK_SCANLINES = new Uint8Array(64 * 257);
const VALID_PNG = assemblePng(createPngHeader(), BLANK_SCANLINES);

test('encoding round-trips, also through an independent inflater', () => {
  const side = fc.integer({ min: 1, max: 24 });
  const imageArbitrary = fc
    .tuple(side, side)
    .chain(([width, height]) =>
      fc
        .uint8Array({ minLength: width * height * 4, maxLength: width * height * 4 })
        .map((pixels) => ({ width, height, pixels })),
    );
  fc.assert(
    fc.property(imageArbitrary, (image) => {
      const png = encodePng(image);
      expect(decodePng(png)).toEqual(image);
      expect(PNG.sync.read(Buffer.from(png)).data.equals(image.pixels)).toBe(true);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test.each([
  [
    '1-bit gray',
    { bitDepth: 1, colorType: 0 },
    [0, 0b10000000],
    [],
    [255, 255, 255, 255, 0, 0, 0, 255],
  ],
  ['gray with alpha', { colorType: 4 }, [0, 9, 0, 7, 255], [], [9, 9, 9, 0, 7, 7, 7, 255]],
  [
    '16-bit gray',
    { bitDepth: 16, colorType: 0 },
    [0, 9, 9, 7, 7],
    [],
    [9, 9, 9, 255, 7, 7, 7, 255],
  ],
  [
    'interlaced RGB',
    { colorType: 2, interlace: 1 },
    [0, 1, 2, 3, 0, 4, 5, 6],
    [],
    [1, 2, 3, 255, 4, 5, 6, 255],
  ],
  [
    'RGB with gamma',
    { colorType: 2 },
    [0, 1, 2, 3, 4, 5, 6],
    [createPngChunk('gAMA', [0, 0, 99, 0])],
    [1, 2, 3, 255, 4, 5, 6, 255],
  ],
  [
    'a palette with transparency',
    { colorType: 3 },
    [0, 1, 0],
    [createPngChunk('PLTE', [1, 2, 3, 4, 5, 6]), createPngChunk('tRNS', [0])],
    [4, 5, 6, 255, 1, 2, 3, 0],
  ],
])('decodes %s', (_, format, scanlines, chunks, expected) => {
  const png = assemblePng(createPngHeader({ width: 2, height: 1, ...format }), scanlines, chunks);
  expect([...decodePng(png).pixels]).toEqual(expected);
});

test('ignores bytes after IEND', () => {
  expect(decodePng(new Uint8Array([...VALID_PNG, 10, 0])).width).toBe(64);
});

test.each([
  ['an empty file', new Uint8Array()],
  ['a JPEG', new Uint8Array([0xff, 0xd8, 0xff, 0xe0, ...new Uint8Array(64)])],
  ['a truncated file', VALID_PNG.subarray(0, -20)],
  ['missing rows', assemblePng(createPngHeader(), BLANK_SCANLINES.subarray(257))],
  [
    'over 64 KB of compressed data',
    assemblePng(createPngHeader(), [...BLANK_SCANLINES, ...randomBytes(66_000)]),
  ],
  ['huge dimensions', assemblePng(createPngHeader({ width: 30_000, height: 30_000 }), [])],
  [
    'a second header',
    assemblePng(
      createPngHeader(),
      [0, 0, 0, 0, 0],
      [createPngChunk('IHDR', createPngHeader({ width: 1, height: 1 }))],
    ),
  ],
])('rejects %s', (_, bytes) => {
  expect(() => decodePng(bytes)).toThrow(expect.objectContaining({ code: 'INVALID_PNG' }));
});
