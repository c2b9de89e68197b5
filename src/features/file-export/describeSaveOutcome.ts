import type { SaveOutcome } from '../../platform/types';
import type { SnackbarMessage } from '../../ui/Snackbar';

const TITLES: Partial<Record<SaveOutcome, string>> = {
  photos: 'Saved to Photos',
  files: 'Saved to your files',
  download: 'Downloaded',
};

/** Returns null for an outcome that does not confirm a saved file. */
export function describeSaveOutcome(outcome: SaveOutcome): SnackbarMessage | null {
  const title = TITLES[outcome];
  return title ? { title } : null;
}
