import { createSafeFileName } from '../createSafeFileName';
import { getMimeType } from '../getMimeType';
import type { OutputFile, SaveOutcome } from '../types';

/** Safari reads the URL only after the user has confirmed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export async function downloadFile({ name, bytes }: OutputFile): Promise<SaveOutcome> {
  const link = document.createElement('a');
  link.download = createSafeFileName(name);
  link.href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: getMimeType(name) }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  return 'download';
}
