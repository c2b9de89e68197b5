import { Linking } from 'react-native';

import { isFileUrl } from './isFileUrl';
import type { IncomingFiles, InputFile } from '../types';

/** A cold start can report one file both as the initial URL and as an event. */
const DEDUPLICATION_WINDOW_MS = 2000;

/**
 * Observes "Open with" from startup, before the router mounts and without its 150 ms limit on the
 * initial URL. Files are queued until there is a subscriber.
 */
export function createOpenedFiles(): IncomingFiles {
  const listeners = new Set<(files: InputFile[]) => void>();
  const pendingFiles: InputFile[] = [];
  let lastDelivery = { url: '', timeMs: 0 };

  function flushPendingFiles(): void {
    if (listeners.size === 0 || pendingFiles.length === 0) return;
    const files = pendingFiles.splice(0);
    listeners.forEach((listener) => listener(files));
  }

  async function deliverFile(url: string): Promise<void> {
    const timeMs = Date.now();
    if (url === lastDelivery.url && timeMs - lastDelivery.timeMs < DEDUPLICATION_WINDOW_MS) return;
    lastDelivery = { url, timeMs };
    const { createOpenedInputFile } = await import('./openedFileAccess');
    pendingFiles.push(createOpenedInputFile(url));
    flushPendingFiles();
  }

  async function deliverLaunchFile(): Promise<void> {
    const initialUrl = await Linking.getInitialURL();
    const url = initialUrl && isFileUrl(initialUrl) ? initialUrl : null;
    const { claimLaunchFile } = await import('./openedFileAccess');
    const isNewFile = await claimLaunchFile(url).catch(() => true);
    if (url && isNewFile) await deliverFile(url);
  }

  Linking.addEventListener('url', ({ url }) => {
    if (isFileUrl(url)) deliverFile(url).catch(console.error);
  });
  deliverLaunchFile().catch(console.error);

  return {
    subscribe(listener) {
      listeners.add(listener);
      flushPendingFiles();
      return () => void listeners.delete(listener);
    },
  };
}
