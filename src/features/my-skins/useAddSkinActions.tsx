import { router } from 'expo-router';
import FileImage from 'lucide-react-native/icons/file-image';
import Images from 'lucide-react-native/icons/images';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';

import type { ImageOrigin } from '../../platform/types';
import { useServices } from '../../services/useServices';
import type { MenuItem } from '../../ui/MenuSheet';
import { ProgressOverlay } from '../../ui/ProgressOverlay';
import { useTask } from '../../ui/useTask';
import { useSkinImport } from '../skin-import';

export type AddSkinActions = Record<'blank' | 'files' | 'photos' | 'player', MenuItem>;

/** The ways to add a skin. `onImported` is called after an import that stays on the screen. */
export function useAddSkinActions(onImported: () => void): {
  addActions: AddSkinActions;
  importOverlays: ReactElement;
} {
  const { skinRepository, filePicker } = useServices();
  const { status, runTask } = useTask();
  const { importSkinFiles, importReportSheet } = useSkinImport();

  const createBlankSkin = (): Promise<void> =>
    runTask('Creating', async () => {
      const { id } = await skinRepository.createBlankSkin();
      router.navigate(`/skins/${id}`);
    });

  const importPickedFiles = (origin: ImageOrigin): Promise<void> =>
    runTask('Importing', async (onProgress) =>
      importSkinFiles(await filePicker.pickPngFiles(origin), {
        onProgress,
        onImported: (skinId) => (skinId ? router.navigate(`/skins/${skinId}`) : onImported()),
      }),
    );

  return {
    addActions: {
      blank: {
        label: 'New Blank',
        detail: 'Paint from scratch',
        icon: Paintbrush,
        onPress: createBlankSkin,
      },
      files: {
        label: 'Import PNG',
        detail: 'One or more skin files',
        icon: FileImage,
        onPress: () => importPickedFiles('files'),
      },
      photos: {
        label: 'Import from Photos',
        detail: 'Skins saved as pictures',
        icon: Images,
        onPress: () => importPickedFiles('photos'),
      },
      player: {
        label: 'Player Lookup',
        detail: 'Start from a player’s skin',
        icon: UserSearch,
        onPress: () => router.navigate('/player-lookup'),
      },
    },
    importOverlays: (
      <>
        {importReportSheet}
        <ProgressOverlay status={status} />
      </>
    ),
  };
}
