import { crc32, deflateSync } from 'node:zlib';

export function createPngChunk(type: string, data: ArrayLike<number>) {
  const chunk = Buffer.concat([
    Buffer.alloc(4),
    Buffer.from(type),
    Buffer.from(data),
    Buffer.alloc(4),
  ]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

export function createPngHeader({
  width = 64,
  height = 64,
  bitDepth = 8,
  colorType = 6,
  interlace = 0,
} = {}) {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, bitDepth, colorType, 0, 0, interlace]);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  return header;
}

/** Assembles a PNG with valid checksums. Each row of `scanlines` starts with its filter byte. */
export function assemblePng(
  header: Uint8Array,
  scanlines: ArrayLike<number>,
  extraChunks: Uint8Array[] = [],
) {
  return new Uint8Array(
    Buffer.concat([
      Buffer.from([137, 80, 78, 71, 13, 10, 26, 10]),
      createPngChunk('IHDR', header),
      ...extraChunks,
      createPngChunk('IDAT', deflateSync(Buffer.from(scanlines))),
      createPngChunk('IEND', []),
    ]),
  );
}
