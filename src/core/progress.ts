export interface Progress {
  completedCount: number;
  totalCount: number;
}

/** Long operations await this after each item, which lets the caller yield to rendering. */
export type ProgressListener = (progress: Progress) => Promise<void> | void;
