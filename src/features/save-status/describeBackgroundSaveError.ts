import { describeError, type ErrorDescription } from '../../ui/describeError';

/** Returns the user's text for a save that first fails after its screen has closed. */
export function describeBackgroundSaveError(error: unknown): ErrorDescription {
  return {
    title: describeError(error).title,
    detail: 'Your last changes are not saved yet. Keep the app open while it tries again.',
  };
}
