import { browserFilePicker } from './browserFilePicker';
import { downloadFile } from './downloadFile';
import { droppedFiles } from './droppedFiles';
import { appLifecycle } from '../appLifecycle';
import { captureView } from '../captureView';
import { connectivity } from '../connectivity';
import type { PlatformAdapters } from '../types';

/** Without persistence, the browser may evict the database when the disk is nearly full. */
async function requestPersistentStorage(): Promise<void> {
  await navigator.storage.persist();
}

export function createBrowserAdapters(): PlatformAdapters {
  requestPersistentStorage().catch(() => undefined);
  return {
    filePicker: browserFilePicker,
    fileExporter: { shareFile: downloadFile, saveFile: downloadFile },
    incomingFiles: droppedFiles,
    appLifecycle,
    connectivity,
    captureView,
    playLightHaptic: () => undefined,
  };
}
