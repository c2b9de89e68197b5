import { TEXTURE_BYTE_LENGTH } from './pixels';
import { decodeSkinPng } from './skinPng';
import {
  assertParserIsTotal,
  createMutatedBytesArbitrary,
  FUZZ_TIMEOUT_MS,
} from '../../../test/fuzzing';
import { assemblePng, createPngChunk, createPngHeader } from '../../../test/pngFixtures';

const PALETTE_HEADER = createPngHeader({ height: 32, colorType: 3 });
const assemblePalettePng = (header) =>
  assemblePng(header, new Uint8Array(32 * 65), [
    createPngChunk('PLTE', [1, 2, 3]),
    createPngChunk('tEXt', [97, 0, 98]),
  ]);

test.each([
  [
    'file',
    createMutatedBytesArbitrary([
      assemblePng(createPngHeader(), new Uint8Array(64 * 257)),
      assemblePalettePng(PALETTE_HEADER),
    ]),
  ],
  [
    'header with a valid checksum',
    createMutatedBytesArbitrary([PALETTE_HEADER]).map(assemblePalettePng),
  ],
])(
  'a mutated %s gives a skin or a typed error',
  (_, arbitrary) =>
    assertParserIsTotal(arbitrary, ['INVALID_PNG', 'INVALID_DIMENSIONS'], (bytes) => {
      expect(decodeSkinPng(bytes).pixels).toHaveLength(TEXTURE_BYTE_LENGTH);
    }),
  FUZZ_TIMEOUT_MS,
);
