import { CodedError } from '../CodedError';

export const PNG_SIGNATURE = [137, 80, 78, 71, 13, 10, 26, 10];
/** The signature, then the length and type of the IHDR chunk, which is always first. */
const FILE_PREFIX = [...PNG_SIGNATURE, 0, 0, 0, 13, 73, 72, 68, 82];
const HEADER_END_OFFSET = 33;
/** The length, type and CRC fields. */
const CHUNK_OVERHEAD_BYTES = 12;
const CHUNK_TYPES = { IHDR: 0x49484452, IDAT: 0x49444154, IEND: 0x49454e44 };

export class InvalidPngError extends CodedError<'INVALID_PNG'> {
  /** An upper bound on the data that was inflated before the failure. */
  readonly maxInflatedByteLength: number;

  constructor(message: string, options?: ErrorOptions & { maxInflatedByteLength: number }) {
    super('INVALID_PNG', message, options);
    this.maxInflatedByteLength = options?.maxInflatedByteLength ?? 0;
  }
}

export interface ImageSize {
  width: number;
  height: number;
}

interface ChunkSummary {
  /** Total length of the IDAT chunks. */
  compressedByteLength: number;
  /** Offset of the first byte after the IEND chunk. */
  endOffset: number;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Reads the dimensions from the header without inflating anything. */
export function readPngDimensions(bytes: Uint8Array): ImageSize {
  if (
    bytes.length < HEADER_END_OFFSET ||
    FILE_PREFIX.some((value, index) => bytes[index] !== value)
  ) {
    throw new InvalidPngError('bytes must start with the PNG signature and an IHDR chunk');
  }
  const view = createView(bytes);
  const width = view.getUint32(FILE_PREFIX.length);
  const height = view.getUint32(FILE_PREFIX.length + 4);
  if (width === 0 || height === 0) {
    throw new InvalidPngError(`dimensions must be positive, received ${width}x${height}`);
  }
  return { width, height };
}

/** Scans the chunk headers that follow IHDR. */
export function scanPngChunks(bytes: Uint8Array): ChunkSummary {
  const view = createView(bytes);
  let compressedByteLength = 0;
  let offset = HEADER_END_OFFSET;
  while (offset + CHUNK_OVERHEAD_BYTES <= bytes.length) {
    const dataLength = view.getUint32(offset);
    const type = view.getUint32(offset + 4);
    // The decoder would take its dimensions from a second header, bypassing the checks on the first.
    if (type === CHUNK_TYPES.IHDR) throw new InvalidPngError(`duplicate IHDR at offset ${offset}`);
    offset += CHUNK_OVERHEAD_BYTES + dataLength;
    if (type === CHUNK_TYPES.IDAT) compressedByteLength += dataLength;
    if (type === CHUNK_TYPES.IEND) return { compressedByteLength, endOffset: offset };
  }
  throw new InvalidPngError(`no IEND chunk in ${bytes.length} bytes`);
}
