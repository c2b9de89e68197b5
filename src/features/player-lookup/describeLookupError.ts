import { SourceError, type SourceErrorCode } from '../../sources/SourceError';
import { describeError, type ErrorDescription } from '../../ui/describeError';

const BUSY_DESCRIPTION: ErrorDescription = { title: 'Service busy, try later' };

const DESCRIPTIONS: Record<SourceErrorCode, ErrorDescription> = {
  NOT_FOUND: { title: 'Player not found', detail: 'Check the spelling.' },
  DEFAULT_SKIN: { title: 'Player uses a default skin', detail: 'Try another player.' },
  OFFLINE: { title: 'No internet', detail: 'Connect, then try again.' },
  TIMEOUT: BUSY_DESCRIPTION,
  UNAVAILABLE: BUSY_DESCRIPTION,
};

export function describeLookupError(error: unknown): ErrorDescription {
  return error instanceof SourceError ? DESCRIPTIONS[error.code] : describeError(error);
}
