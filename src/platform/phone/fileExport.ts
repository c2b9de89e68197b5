import { Directory } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Dimensions, Platform } from 'react-native';

import {
  discardPath,
  translateWriteError,
  writeNewFile,
  writeTemporaryExport,
} from './fileWriting';
import { createSafeFileName } from '../createSafeFileName';
import { getMimeType } from '../getMimeType';
import { PlatformError } from '../PlatformError';
import type { OutputFile, SaveOutcome } from '../types';

/** From this level, Android adds a picture to Photos without a permission. */
const SCOPED_STORAGE_API_LEVEL = 30;
const FLAG_GRANT_READ_URI_PERMISSION = 1;
const INTENT_FAILURE_TIMEOUT_MS = 1500;
/** Share buttons are in bottom sheets, so the iPad popover points just above the lower edge. */
const POPOVER_BOTTOM_OFFSET_DP = 80;

let isShareInProgress = false;

function createSharingOptions(fileName: string): SharingOptions {
  if (Platform.OS === 'android') return { mimeType: getMimeType(fileName) };
  // iOS takes the type from the extension.
  const { width, height } = Dimensions.get('window');
  return { anchor: { x: width / 2, y: height - POPOVER_BOTTOM_OFFSET_DP } };
}

export async function shareFile(file: OutputFile): Promise<SaveOutcome> {
  // A second share sheet crashes on iPad and rejects on Android.
  if (isShareInProgress) return 'cancelled';
  isShareInProgress = true;
  try {
    const { uri } = await writeTemporaryExport(file);
    await shareAsync(uri, createSharingOptions(file.name));
    return 'unknown';
  } finally {
    isShareInProgress = false;
  }
}

async function saveToPhotos(file: OutputFile): Promise<SaveOutcome> {
  const { Asset, requestPermissionsAsync } = await import('expo-media-library');
  if (Platform.OS !== 'android' || Platform.Version < SCOPED_STORAGE_API_LEVEL) {
    const { granted, status } = await requestPermissionsAsync(/* writeOnly */ true);
    if (!granted) throw new PlatformError('PERMISSION_DENIED', `Photos permission is ${status}`);
  }
  const temporaryFile = await writeTemporaryExport(file);
  try {
    await Asset.create(temporaryFile.uri);
    return 'photos';
  } catch (cause) {
    throw translateWriteError(cause, file.bytes.length);
  } finally {
    discardPath(temporaryFile);
  }
}

async function saveToPickedDirectory({ name, bytes }: OutputFile): Promise<SaveOutcome> {
  const directory = await Directory.pickDirectoryAsync().catch((error: unknown) => {
    if (String(error).includes('cancelled by the user')) return null;
    throw error;
  });
  if (!directory) return 'cancelled';
  // The document provider chooses a free name if this one is taken.
  await writeNewFile(
    () => directory.createFile(createSafeFileName(name), getMimeType(name)),
    bytes,
  );
  return 'files';
}

export function saveFile(file: OutputFile): Promise<SaveOutcome> {
  if (getMimeType(file.name) === 'image/png') return saveToPhotos(file);
  // On iOS, "Save to Files" is an action of the share sheet.
  return Platform.OS === 'android' ? saveToPickedDirectory(file) : shareFile(file);
}

export async function openFile(file: OutputFile): Promise<void> {
  const { startActivityAsync } = await import('expo-intent-launcher');
  const { contentUri } = await writeTemporaryExport(file);
  const activityResult = startActivityAsync('android.intent.action.VIEW', {
    data: contentUri,
    type: getMimeType(file.name),
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    // A failure to start rejects at once, but a success settles only when the other app closes.
    await Promise.race([
      activityResult,
      new Promise((resolve) => (timer = setTimeout(resolve, INTENT_FAILURE_TIMEOUT_MS))),
    ]);
  } catch (cause) {
    throw new PlatformError('NO_HANDLER_APP', `the view intent failed: ${String(cause)}`, {
      cause,
    });
  } finally {
    clearTimeout(timer);
  }
}
