import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { getPackTitle } from './getPackTitle';
import type { PackSummary } from '../../core/pack/types';
import { useServices } from '../../services/useServices';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { MenuSheet } from '../../ui/MenuSheet';
import { useSnackbar } from '../../ui/Snackbar';
import type { TaskRunner } from '../../ui/useTask';

interface PackMenu {
  openPackMenu: (pack: PackSummary) => void;
  /** Render it in the screen. */
  packSheet: ReactElement;
}

export function usePackMenu(runTask: TaskRunner['runTask']): PackMenu {
  const { packRepository } = useServices();
  const showSnackbar = useSnackbar();
  const [menuPack, setMenuPack] = useState<PackSummary | null>(null);
  const [packToDelete, setPackToDelete] = useState<PackSummary | null>(null);

  const duplicatePack = (pack: PackSummary): Promise<void> =>
    runTask('Duplicating', async (onProgress) => {
      await packRepository.duplicatePack(pack.id, onProgress);
      showSnackbar({ title: `Duplicated ${getPackTitle(pack)}` });
    });

  return {
    openPackMenu: setMenuPack,
    packSheet: (
      <>
        {menuPack && (
          <MenuSheet
            title={getPackTitle(menuPack)}
            items={[
              { label: 'Duplicate', icon: Copy, onPress: () => duplicatePack(menuPack) },
              {
                label: 'Delete',
                icon: Trash,
                isDestructive: true,
                onPress: () => setPackToDelete(menuPack),
              },
            ]}
            onDismiss={() => setMenuPack(null)}
          />
        )}
        {packToDelete && (
          <ConfirmSheet
            title={`Delete ${getPackTitle(packToDelete)}?`}
            message="Skins that are only in this pack are deleted too. My Skins stays as it is. This cannot be undone."
            confirmLabel="Delete"
            onConfirm={() => runTask('Deleting', () => packRepository.deletePack(packToDelete.id))}
            onDismiss={() => setPackToDelete(null)}
          />
        )}
      </>
    ),
  };
}
