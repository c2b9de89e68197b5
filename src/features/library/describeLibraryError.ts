import { hasErrorCode } from '../../core/CodedError';
import { isConnectionError } from '../../sources/isConnectionError';
import { SourceError } from '../../sources/SourceError';
import { describeError, type ErrorDescription } from '../../ui/describeError';

/** Returns the user's text for a failure to load the index. */
export function describeLibraryError(error: unknown): ErrorDescription {
  if (isConnectionError(error)) {
    return { title: 'Library needs internet', detail: 'My Skins and Packs work without it.' };
  }
  return {
    title: 'Library unavailable',
    detail: hasErrorCode(error, 'LIMIT_EXCEEDED')
      ? describeError(error).detail
      : 'Try again later. My Skins and Packs still work.',
  };
}

export function describeLibrarySkinError(error: unknown): ErrorDescription {
  if (hasErrorCode(error, 'NOT_FOUND')) {
    return { title: 'Not in the library', detail: 'This skin may have been removed.' };
  }
  return error instanceof SourceError ? describeLibraryError(error) : describeError(error);
}
