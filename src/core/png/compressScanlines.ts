// Constants and code tables are those of RFC 1950 (zlib) and RFC 1951 (deflate).
const ZLIB_HEADER = 0x0178;
const FINAL_FIXED_BLOCK_HEADER = 0b011;
const END_OF_BLOCK_SYMBOL = 256;
const MIN_MATCH_LENGTH = 3;
const MAX_MATCH_LENGTH = 258;
const MAX_MATCH_DISTANCE = 32768;
const ADLER_MODULUS = 65521;

/** `bits` is in stream order: least significant bit first. */
interface BitField {
  bits: number;
  bitCount: number;
}

function createHuffmanCode(code: number, bitCount: number): BitField {
  let bits = 0;
  for (let shift = 0; shift < bitCount; shift++) bits = (bits << 1) | ((code >> shift) & 1);
  return { bits, bitCount };
}

function appendExtraBits(code: BitField, value: number, extraBitCount: number): BitField {
  return {
    bits: code.bits | ((value & ((1 << extraBitCount) - 1)) << code.bitCount),
    bitCount: code.bitCount + extraBitCount,
  };
}

function encodeSymbol(symbol: number): BitField {
  if (symbol < 144) return createHuffmanCode(0x30 + symbol, 8);
  if (symbol < 256) return createHuffmanCode(0x190 + symbol - 144, 9);
  if (symbol < 280) return createHuffmanCode(symbol - 256, 7);
  return createHuffmanCode(0xc0 + symbol - 280, 8);
}

function encodeMatchLength(length: number): BitField {
  if (length === MAX_MATCH_LENGTH) return encodeSymbol(285);
  const value = length - MIN_MATCH_LENGTH;
  const extraBitCount = Math.max(0, 29 - Math.clz32(value));
  const code = encodeSymbol(257 + 4 * extraBitCount + (value >> extraBitCount));
  return appendExtraBits(code, value, extraBitCount);
}

function encodeMatchDistance(distance: number): BitField {
  const value = distance - 1;
  const extraBitCount = Math.max(0, 30 - Math.clz32(value));
  const code = createHuffmanCode(2 * extraBitCount + (value >> extraBitCount), 5);
  return appendExtraBits(code, value, extraBitCount);
}

const LITERAL_CODES = Array.from({ length: 256 }, (_, byte) => encodeSymbol(byte));
const LENGTH_CODES = Array.from({ length: MAX_MATCH_LENGTH - MIN_MATCH_LENGTH + 1 }, (_, index) =>
  encodeMatchLength(index + MIN_MATCH_LENGTH),
);

/** The sums stay exact without intermediate reduction for up to 8 MB. */
function computeAdler32(bytes: Uint8Array): number {
  let byteSum = 1;
  let prefixSum = 0;
  for (let offset = 0, byteLength = bytes.length; offset < byteLength; offset++) {
    byteSum += bytes[offset];
    prefixSum += byteSum;
  }
  return (prefixSum % ADLER_MODULUS) * 0x10000 + (byteSum % ADLER_MODULUS);
}

/**
 * Returns a zlib stream whose only matches repeat the previous pixel or the row `stride` bytes
 * earlier. That suits pixel art, and avoids the per-byte hashing that makes a general
 * compressor too slow on Hermes.
 */
export function compressScanlines(
  scanlines: Uint8Array,
  stride: number,
  bytesPerPixel: number,
): Uint8Array {
  const inputLength = scanlines.length;
  const output = new Uint8Array(Math.ceil((inputLength * 9) / 8) + 16);
  const runDistanceCode = encodeMatchDistance(bytesPerPixel);
  const rowDistanceCode = encodeMatchDistance(stride);
  const firstRowMatchOffset = stride <= MAX_MATCH_DISTANCE ? stride : inputLength;
  let outputLength = 0;
  let pendingBits = 0;
  let pendingBitCount = 0;

  function writeBits({ bits, bitCount }: BitField): void {
    pendingBits |= bits << pendingBitCount;
    for (pendingBitCount += bitCount; pendingBitCount >= 8; pendingBitCount -= 8) {
      output[outputLength++] = pendingBits;
      pendingBits >>>= 8;
    }
  }

  writeBits({ bits: ZLIB_HEADER, bitCount: 16 });
  writeBits({ bits: FINAL_FIXED_BLOCK_HEADER, bitCount: 3 });
  for (let offset = 0; offset < inputLength;) {
    const limit = Math.min(inputLength, offset + MAX_MATCH_LENGTH);
    let runEnd = offset;
    if (offset >= bytesPerPixel) {
      while (runEnd < limit && scanlines[runEnd] === scanlines[runEnd - bytesPerPixel]) runEnd++;
    }
    let rowEnd = offset;
    if (offset >= firstRowMatchOffset && runEnd < limit) {
      while (rowEnd < limit && scanlines[rowEnd] === scanlines[rowEnd - stride]) rowEnd++;
    }
    const isRun = runEnd >= rowEnd;
    const matchLength = (isRun ? runEnd : rowEnd) - offset;
    if (matchLength < MIN_MATCH_LENGTH) {
      writeBits(LITERAL_CODES[scanlines[offset++]]);
    } else {
      writeBits(LENGTH_CODES[matchLength - MIN_MATCH_LENGTH]);
      writeBits(isRun ? runDistanceCode : rowDistanceCode);
      offset += matchLength;
    }
  }
  writeBits(encodeSymbol(END_OF_BLOCK_SYMBOL));
  writeBits({ bits: 0, bitCount: (8 - pendingBitCount) % 8 });
  new DataView(output.buffer).setUint32(outputLength, computeAdler32(scanlines));
  return output.subarray(0, outputLength + 4);
}
