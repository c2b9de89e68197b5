import { router, usePathname } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { createSerialQueue } from '../../core/createSerialQueue';
import type { InputFile } from '../../platform/types';
import { useServices } from '../../services/useServices';
import { ProgressOverlay } from '../../ui/ProgressOverlay';
import { useHasOpenSheet } from '../../ui/SheetHost';
import { useSnackbar } from '../../ui/Snackbar';
import { useTask } from '../../ui/useTask';
import { usePackImport } from '../packs';
import { hasArchiveExtension, useSkinImport } from '../skin-import';

/** Imports files from "Open with" and from drag and drop, on any screen. */
export function IncomingFileImporter(): ReactElement {
  const { incomingFiles } = useServices();
  const showSnackbar = useSnackbar();
  const { status, runTask } = useTask();
  const { importSkinFiles, importReportSheet } = useSkinImport();
  const { openPackFile, importOverlays } = usePackImport();
  const isEditorOpen = usePathname().startsWith('/skins/');
  const hasOpenSheet = useHasOpenSheet();

  const showImportedSkins = useEffectEvent((skinIdToOpen: string | null) => {
    if (hasOpenSheet || (isEditorOpen && !skinIdToOpen)) {
      // A sheet can hold unsaved input, and would stay above another screen.
      showSnackbar({ title: 'Added to My Skins' });
    } else if (isEditorOpen) {
      // Removing the open editor makes it save, or ask first if it cannot.
      router.replace(`/skins/${skinIdToOpen}`);
    } else if (skinIdToOpen) {
      router.navigate(`/skins/${skinIdToOpen}`);
    } else if (router.canDismiss()) {
      router.dismissTo('/skins');
    } else {
      router.navigate('/skins');
    }
  });

  const importFiles = useEffectEvent((files: InputFile[]) =>
    files.length === 1 && hasArchiveExtension(files[0]) && !hasOpenSheet
      ? openPackFile(files[0])
      : runTask('Importing', (onProgress) =>
          importSkinFiles(files, { onProgress, onImported: (skinId) => showImportedSkins(skinId) }),
        ),
  );

  useEffect(() => {
    // `runTask` would ignore files that arrive during an import.
    const enqueueImport = createSerialQueue();
    return incomingFiles.subscribe((files) => void enqueueImport(() => importFiles(files)));
  }, [incomingFiles]);

  return (
    <>
      {importReportSheet}
      {importOverlays}
      <ProgressOverlay status={status} />
    </>
  );
}
