import { CodedError } from '../core/CodedError';

export type SourceErrorCode =
  /** The backend is unreachable. */
  | 'OFFLINE'
  | 'TIMEOUT'
  | 'NOT_FOUND'
  /** Status 403, 429 or 5xx, a malformed reply, or no configured base URL. */
  | 'UNAVAILABLE'
  /** The player exists and has no custom skin. */
  | 'DEFAULT_SKIN';

export class SourceError extends CodedError<SourceErrorCode> {}
