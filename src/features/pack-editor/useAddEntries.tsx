import FileImage from 'lucide-react-native/icons/file-image';
import Shirt from 'lucide-react-native/icons/shirt';
import { type ReactElement, useState } from 'react';

import { assertWithinLimit } from '../../core/limits';
import type { PackOutline } from '../../core/pack/types';
import type { SkinSummary } from '../../core/skin/localSkin';
import { useServices } from '../../services/useServices';
import { type MenuItem, MenuSheet } from '../../ui/MenuSheet';
import { ProgressOverlay } from '../../ui/ProgressOverlay';
import { useTask } from '../../ui/useTask';
import { readSkinFiles, useImportReport } from '../skin-import';
import { SkinPickerSheet } from '../skin-picker';

interface AddEntries {
  addActions: MenuItem[];
  openAddMenu: () => void;
  /** Render it in the screen. */
  addOverlays: ReactElement;
}

export function useAddEntries(pack: PackOutline): AddEntries {
  const { packRepository, filePicker } = useServices();
  const { status, runTask } = useTask();
  const { showImportReport, importReportSheet } = useImportReport();
  const [openSheet, setOpenSheet] = useState<'menu' | 'picker' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const addSkins = (skins: SkinSummary[]): Promise<void> =>
    runTask('Adding skins', async (onProgress) => {
      const inputs = skins.map((skin) => ({ skinId: skin.id }));
      await packRepository.addEntries(pack.id, inputs, onProgress);
      closeSheet();
    });

  const addFiles = (): Promise<void> =>
    runTask('Adding skins', async (onProgress) => {
      const files = await filePicker.pickPngFiles('files');
      if (files.length === 0) return;
      assertWithinLimit('packEntryCount', pack.entries.length + files.length);
      const results = await readSkinFiles(files, onProgress);
      const inputs = results.skins.map((skin) => ({ name: skin.name, texture: skin }));
      if (inputs.length > 0) await packRepository.addEntries(pack.id, inputs, onProgress);
      showImportReport(results);
    });

  const addActions: MenuItem[] = [
    { label: 'From My Skins', icon: Shirt, onPress: () => setOpenSheet('picker') },
    { label: 'From PNG files', icon: FileImage, onPress: addFiles },
  ];

  return {
    addActions,
    openAddMenu: () => setOpenSheet('menu'),
    addOverlays: (
      <>
        {openSheet === 'menu' && (
          <MenuSheet title="Add skins" items={addActions} onDismiss={closeSheet} />
        )}
        {openSheet === 'picker' && (
          <SkinPickerSheet
            title="Add from My Skins"
            selectionMode="multiple"
            onPick={addSkins}
            onDismiss={closeSheet}
          />
        )}
        {importReportSheet}
        <ProgressOverlay status={status} />
      </>
    ),
  };
}
