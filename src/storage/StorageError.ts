import { CodedError } from '../core/CodedError';

export class StorageError extends CodedError<
  | 'STORAGE_FULL'
  | 'STORAGE_UNAVAILABLE'
  | 'DAMAGED_RECORD'
  | 'RECORD_NOT_FOUND'
  | 'NEWER_SCHEMA'
  | 'DATABASE_IN_USE'
> {}
