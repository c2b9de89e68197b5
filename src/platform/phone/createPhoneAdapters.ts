import { Platform } from 'react-native';

import { createOpenedFiles } from './createOpenedFiles';
import { appLifecycle } from '../appLifecycle';
import { captureView } from '../captureView';
import { connectivity } from '../connectivity';
import type { PlatformAdapters } from '../types';

async function playLightHaptic(): Promise<void> {
  const haptics = await import('expo-haptics');
  // On Android, impactAsync drives the vibrator and ignores the system's touch feedback setting.
  await (Platform.OS === 'android'
    ? haptics.performAndroidHapticsAsync(haptics.AndroidHaptics.Context_Click)
    : haptics.impactAsync(haptics.ImpactFeedbackStyle.Light));
}

/** The implementations load on first use, which keeps their modules out of the browser's bundle. */
export function createPhoneAdapters(): PlatformAdapters {
  import('./fileWriting')
    .then(({ deleteExpiredExports }) => deleteExpiredExports())
    .catch(console.error);

  return {
    filePicker: {
      pickPngFiles: async (origin) => (await import('./filePicking')).pickPngFiles(origin),
      pickArchive: async () => (await import('./filePicking')).pickArchive(),
      pickScaledImage: async (origin, maxSidePx) =>
        (await import('./filePicking')).pickScaledImage(origin, maxSidePx),
    },
    fileExporter: {
      shareFile: async (file) => (await import('./fileExport')).shareFile(file),
      saveFile: async (file) => (await import('./fileExport')).saveFile(file),
      openFile:
        Platform.OS === 'android'
          ? async (file) => (await import('./fileExport')).openFile(file)
          : undefined,
    },
    incomingFiles: createOpenedFiles(),
    appLifecycle,
    connectivity,
    captureView,
    playLightHaptic: () => void playLightHaptic().catch(() => undefined),
  };
}
