import type { SnackbarMessage } from './Snackbar';

const TITLES: Record<string, string | undefined> = {
  photos: 'Saved to Photos',
  files: 'Saved to your files',
  download: 'Downloaded',
};

/** Returns null for a `SaveOutcome` that does not confirm a saved file. */
export function describeSaveOutcome(outcome: string): SnackbarMessage | null {
  const title = TITLES[outcome];
  return title ? { title } : null;
}
