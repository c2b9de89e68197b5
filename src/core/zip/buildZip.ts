import { Buffer } from 'buffer';

import JSZip from 'jszip';

export interface ZipFile {
  path: string;
  /** A string is written as UTF-8 without a BOM. */
  content: string | Uint8Array;
}

/**
 * Writes `files` without directory records or compression. PNGs are already compressed: deflating
 * them again takes 20 times as long and saves 2%.
 */
export function buildZip(files: ZipFile[]): Promise<Uint8Array> {
  const archive = new JSZip();
  for (const { path, content } of files) {
    // JSZip encodes a string in blocks, which corrupts a surrogate pair on a block boundary.
    const bytes = typeof content === 'string' ? new Uint8Array(Buffer.from(content)) : content;
    archive.file(path, bytes, { createFolders: false });
  }
  return archive.generateAsync({ type: 'uint8array', compression: 'STORE' });
}
