import { hasErrorCode } from '../../core/CodedError';

/** A rejection handler. A row whose id is damaged is not found by that id. */
export function ignoreUnreadableRecord(error: unknown): null {
  if (hasErrorCode(error, 'DAMAGED_RECORD') || hasErrorCode(error, 'RECORD_NOT_FOUND')) return null;
  throw error;
}
