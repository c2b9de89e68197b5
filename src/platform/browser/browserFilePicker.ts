import { createInputFile } from '../createInputFile';
import { DOCUMENT_TYPES, pickDocuments } from '../pickDocuments';
import { scaleImage } from '../scaleImage';
import type { FilePicker, InputFile } from '../types';

async function pickFiles(type: string[], multiple: boolean): Promise<InputFile[]> {
  const assets = await pickDocuments({ type, multiple });
  assets.forEach(({ uri }) => URL.revokeObjectURL(uri));
  return assets.flatMap(({ name, file }) => (file ? createInputFile(name, file) : []));
}

async function readObjectUrl(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  return new Uint8Array(await response.arrayBuffer());
}

/** Ignores `origin`: a mobile browser's own picker offers both Photos and files. */
export const browserFilePicker: FilePicker = {
  pickPngFiles: () => pickFiles(DOCUMENT_TYPES.png, true),

  async pickArchive() {
    const [file = null] = await pickFiles(DOCUMENT_TYPES.archive, false);
    return file;
  },

  async pickScaledImage(_origin, maxSidePx) {
    const [asset] = await pickDocuments({ type: DOCUMENT_TYPES.image });
    if (!asset) return null;
    const url = await scaleImage(asset.uri, maxSidePx).finally(() =>
      URL.revokeObjectURL(asset.uri),
    );
    return readObjectUrl(url).finally(() => URL.revokeObjectURL(url));
  },
};
