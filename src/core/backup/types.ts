import type { SkinPack } from '../pack/types';
import type { LocalSkin } from '../skin/localSkin';

export interface RecordCounts {
  skinCount: number;
  packCount: number;
}

/** Awaited after each entry of a pack. */
export type EntryListener = () => Promise<void> | void;

/** Encodes each record as it is added, so that memory holds PNGs and not raw pixels. */
export interface BackupWriter {
  addSkin(skin: LocalSkin): void;
  addPack(pack: SkinPack, onEntry?: EntryListener): Promise<void>;
  /** Rejects with `LIMIT_EXCEEDED` instead of writing a backup that could not be restored. */
  buildArchive(): Promise<RecordCounts & { bytes: Uint8Array }>;
}

/** Decodes each record on demand. The methods reject with `DAMAGED_BACKUP`. */
export interface BackupReader extends RecordCounts {
  entryCount: number;
  readSkin(index: number): Promise<LocalSkin>;
  readPack(index: number, onEntry?: EntryListener): Promise<SkinPack>;
}
