import type { View } from 'react-native';

import type { LimitName } from '../core/limits';

/** A file that the user picked, dropped or opened with the app. */
export interface InputFile {
  name: string;
  /**
   * Call it once: a temporary copy is deleted afterwards. Rejects with `UNREADABLE_FILE`, or with
   * `LIMIT_EXCEEDED`, before reading, if the file is larger than the limit.
   */
  readBytes(limitName: LimitName): Promise<Uint8Array>;
}

export type ImageOrigin = 'files' | 'photos';

/** Cancellation gives an empty list or null. */
export interface FilePicker {
  pickPngFiles(origin: ImageOrigin): Promise<InputFile[]>;
  /** Picks a pack or a backup. */
  pickArchive(): Promise<InputFile | null>;
  /**
   * Picks a PNG or JPEG and returns it as a PNG whose sides are at most `maxSidePx`. Rejects with
   * `INVALID_IMAGE` or `IMAGE_TOO_LARGE`.
   */
  pickScaledImage(origin: ImageOrigin, maxSidePx: number): Promise<Uint8Array | null>;
}

export interface OutputFile {
  /** Ends in `.png`, `.mcpack` or `.zip`. The adapter replaces characters that paths forbid. */
  name: string;
  bytes: Uint8Array;
}

export type SaveOutcome = 'photos' | 'files' | 'download' | 'cancelled' | 'unknown';

/** Methods reject with `STORAGE_FULL`, `PERMISSION_DENIED` or `NO_HANDLER_APP`. */
export interface FileExporter {
  /**
   * Opens the share sheet, which does not report what the user chose, so the outcome on a phone
   * is `unknown`. The browser downloads the file.
   */
  shareFile(file: OutputFile): Promise<SaveOutcome>;
  /**
   * On a phone a PNG goes to Photos. Another file goes to a directory that the user picks on
   * Android, and to the share sheet, which has "Save to Files", on iOS.
   */
  saveFile(file: OutputFile): Promise<SaveOutcome>;
  /** Sends a view intent. Defined on Android only. */
  openFile?: (file: OutputFile) => Promise<void>;
}

export interface IncomingFiles {
  /**
   * Reports "Open with" on a phone and drag and drop in the browser, including a file that
   * launched the app. Returns the unsubscribe function.
   */
  subscribe(listener: (files: InputFile[]) => void): () => void;
}

export interface AppLifecycle {
  /** Calls `listener` synchronously when the app becomes active or leaves the active state. */
  subscribe(listener: (isActive: boolean) => void): () => void;
}

export interface Connectivity {
  /** Calls `listener` when a network connection becomes available. */
  subscribeToReconnect(listener: () => void): () => void;
}

export interface PlatformAdapters {
  filePicker: FilePicker;
  fileExporter: FileExporter;
  incomingFiles: IncomingFiles;
  appLifecycle: AppLifecycle;
  connectivity: Connectivity;
  /** Captures `view` as a PNG of the given size in pixels. Rejects with `BLANK_CAPTURE`. */
  captureView(view: View, size: { width: number; height: number }): Promise<Uint8Array>;
  /** Never throws. */
  playLightHaptic(): void;
}
