import { CodedError } from '../../core/CodedError';
import type { ProgressListener } from '../../core/progress';
import { type DecodedSkin, decodeSkinPng } from '../../core/skin/skinPng';
import type { InputFile } from '../../platform/types';

export interface SkinFileResults {
  /** `name` is the file name without its extension. */
  skins: (DecodedSkin & { name: string })[];
  failures: { fileName: string; error: unknown }[];
}

export function hasArchiveExtension(file: InputFile): boolean {
  return /\.(mcpack|zip)$/i.test(file.name);
}

/** Decodes each file on its own, so that a bad file does not stop the others. */
export async function readSkinFiles(
  files: InputFile[],
  onProgress: ProgressListener,
): Promise<SkinFileResults> {
  const results: SkinFileResults = { skins: [], failures: [] };
  for (const [index, file] of files.entries()) {
    try {
      const skin = decodeSkinPng(await file.readBytes('pngFileBytes'));
      results.skins.push({ ...skin, name: file.name.replace(/(\.(png|jpe?g))+$/i, '') });
    } catch (cause) {
      const error = hasArchiveExtension(file)
        ? new CodedError('UNEXPECTED_ARCHIVE', `file must be a PNG, received ${file.name}`, {
            cause,
          })
        : cause;
      results.failures.push({ fileName: file.name, error });
    }
    await onProgress({ completedCount: index + 1, totalCount: files.length });
  }
  return results;
}
