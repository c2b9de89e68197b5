import { hasErrorCode } from '../core/CodedError';

/** Returns whether a request got no reply. Only such a request is retried automatically. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'OFFLINE') || hasErrorCode(error, 'TIMEOUT');
}
