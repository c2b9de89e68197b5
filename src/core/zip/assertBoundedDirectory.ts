import { InvalidZipError } from './InvalidZipError';

const SIGNATURE_FIRST_BYTE = 0x50;
const SIGNATURES = { fileHeader: 0x504b0102, endRecord: 0x504b0506, zip64EndRecord: 0x504b0606 };
const END_RECORD_BYTES = 22;
/** The size field of a ZIP64 end record that has no extensible data. */
const ZIP64_END_RECORD_SIZE = 44;
/** The offsets of the end record's count and position fields. All bits set selects ZIP64. */
const ZIP64_MARKER_OFFSETS = [4, 6, 8, 10, 14, 18];

/**
 * Rejects a central directory that JSZip cannot load in bounded memory and time: it allocates
 * objects for every file header, and can loop forever on the extensible data of a ZIP64 end record.
 * Records are found by signature, because the counts that an archive declares may be false.
 */
export function assertBoundedDirectory(bytes: Uint8Array, maxFileCount: number): void {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let fileCount = 0;
  let isZip64 = false;
  let hasExtensibleData = false;
  let offset = bytes.indexOf(SIGNATURE_FIRST_BYTE);
  while (offset >= 0 && offset + END_RECORD_BYTES <= bytes.length) {
    const signature = view.getUint32(offset);
    if (signature === SIGNATURES.fileHeader && ++fileCount > maxFileCount) {
      throw new InvalidZipError(`fileCount must be at most ${maxFileCount}`);
    } else if (signature === SIGNATURES.endRecord) {
      isZip64 = ZIP64_MARKER_OFFSETS.some((field) => view.getUint16(offset + field) === 0xffff);
    } else if (signature === SIGNATURES.zip64EndRecord) {
      hasExtensibleData = view.getUint32(offset + 4, true) !== ZIP64_END_RECORD_SIZE;
    }
    offset = bytes.indexOf(SIGNATURE_FIRST_BYTE, offset + 1);
  }
  if (isZip64 && hasExtensibleData) {
    throw new InvalidZipError('the ZIP64 end record must have no extensible data');
  }
}
