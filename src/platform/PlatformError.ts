import { CodedError } from '../core/CodedError';

export class PlatformError extends CodedError<
  | 'BLANK_CAPTURE'
  | 'IMAGE_TOO_LARGE'
  | 'INVALID_IMAGE'
  | 'NO_HANDLER_APP'
  | 'PERMISSION_DENIED'
  | 'STORAGE_FULL'
  | 'UNREADABLE_FILE'
> {}

export function throwUnreadableFileError(cause: unknown): never {
  throw new PlatformError('UNREADABLE_FILE', `file access failed: ${String(cause)}`, { cause });
}
