import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createPhoneInputFile } from './createPhoneInputFile';
import { discardPath } from './fileWriting';
import type { InputFile } from '../types';

const LAUNCH_RECORD_NAME = 'launch-file.txt';

/** A content URI often ends in a row id, and expo-file-system does not expose the display name. */
function getFileName(url: string): string | undefined {
  try {
    return /[^/:]+\.png$/i.exec(decodeURIComponent(url.split('?')[0]))?.[0];
  } catch {
    return undefined;
  }
}

export function createOpenedInputFile(url: string): InputFile {
  return createPhoneInputFile({
    name: getFileName(url),
    uri: url,
    // iOS copies the document into an Inbox directory, which it never empties.
    isTemporary: Platform.OS === 'ios' && /Inbox\/[^/]+$/.test(url),
  });
}

/**
 * Records the file that launched the app, or null for none, and returns whether to import it.
 * Android repeats the launch intent when it restores a task, and a reload repeats it on iOS too.
 */
export async function claimLaunchFile(url: string | null): Promise<boolean> {
  const record = new File(Paths.cache, LAUNCH_RECORD_NAME);
  if (url === null) {
    discardPath(record);
    return false;
  }
  const file = new File(url);
  if (record.exists) {
    const [previousUrl, previousSize] = (await record.text()).split('\n');
    if (previousUrl === url && (!file.exists || previousSize === String(file.size))) return false;
  }
  await record.write(`${url}\n${file.size}`);
  return true;
}
