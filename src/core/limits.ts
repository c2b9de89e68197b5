import { CodedError } from './CodedError';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const LIMITS = {
  pngFileBytes: 16 * BYTES_PER_MEGABYTE,
  packArchiveBytes: 64 * BYTES_PER_MEGABYTE,
  packEntryCount: 1000,
  /** Parsing JSON can take 30 times its size in memory. A full pack's skins.json has 0.2 MB. */
  packTextFileBytes: 2 * BYTES_PER_MEGABYTE,
  inflatedFileBytes: 16 * BYTES_PER_MEGABYTE,
  inflatedTotalBytes: 256 * BYTES_PER_MEGABYTE,
  librarySkinCount: 50_000,
  backupArchiveBytes: 1024 * BYTES_PER_MEGABYTE,
  backupFileBytes: 64 * BYTES_PER_MEGABYTE,
  backupTextureCount: 65_000,
} as const;

export type LimitName = keyof typeof LIMITS;

export class LimitExceededError extends CodedError<'LIMIT_EXCEEDED'> {
  readonly limitName: LimitName;

  constructor(limitName: LimitName, actual: number) {
    super(
      'LIMIT_EXCEEDED',
      `${limitName} must be at most ${LIMITS[limitName]}, received ${actual}`,
    );
    this.limitName = limitName;
  }
}

export function assertWithinLimit(limitName: LimitName, actual: number): void {
  if (actual > LIMITS[limitName]) throw new LimitExceededError(limitName, actual);
}
