import { inflateSync } from 'node:zlib';

import fc from 'fast-check';

import { compressScanlines } from './compressScanlines';

test('zlib restores any sequence of runs at any stride and pixel size', () => {
  const runs = fc.array(fc.tuple(fc.nat(255), fc.oneof(fc.nat(4), fc.nat(600))), { maxLength: 60 });
  fc.assert(
    fc.property(
      runs,
      fc.integer({ min: 1, max: 2000 }),
      fc.constantFrom(1, 4),
      (byteRuns, stride, bytesPerPixel) => {
        const expected = Buffer.concat(
          byteRuns.map(([byte, length]) => Buffer.alloc(length, byte)),
        );
        expect(
          inflateSync(compressScanlines(expected, stride, bytesPerPixel)).equals(expected),
        ).toBe(true);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('zlib restores a match of every length', () => {
  for (let length = 0; length <= 262; length++) {
    const expected = Buffer.alloc(length, 200);
    expect(inflateSync(compressScanlines(expected, 16, 1)).equals(expected)).toBe(true);
  }
});

test('a repeated row is stored once', () => {
  const expected = Buffer.from(Array.from({ length: 200 * 100 }, (_, offset) => offset % 200));
  const compressed = compressScanlines(expected, 200, 1);
  expect(inflateSync(compressed).equals(expected)).toBe(true);
  expect(compressed.length).toBeLessThan(500);
});

test('rows that are longer than the deflate window stay valid', () => {
  const expected = Buffer.from(Array.from({ length: 2 * 40_000 }, (_, offset) => offset % 200));
  expect(inflateSync(compressScanlines(expected, 40_000, 4)).equals(expected)).toBe(true);
});
