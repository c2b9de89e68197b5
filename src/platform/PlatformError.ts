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
