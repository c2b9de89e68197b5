import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import SquareCheck from 'lucide-react-native/icons/square-check';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import type { LocalSkin, SkinSummary } from '../../core/skin/localSkin';
import { useServices } from '../../services/useServices';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { formatCount } from '../../ui/formatting';
import { type MenuItem, MenuSheet } from '../../ui/MenuSheet';
import { useSnackbar } from '../../ui/Snackbar';
import { useTask } from '../../ui/useTask';
import { AddToPackSheet } from '../packs';
import { ExportSkinSheet } from '../skin-export';
import { RenameSkinSheet } from '../skin-rename';

type SkinSheet =
  | { kind: 'menu' | 'rename'; skin: SkinSummary }
  | { kind: 'export'; skin: LocalSkin }
  | { kind: 'addToPack' | 'delete'; skins: SkinSummary[] };

interface SelectionControls {
  startSelection: (skins: SkinSummary[]) => void;
  /** Called after skins were added to a pack or deleted. */
  endSelection: () => void;
}

/** A skin's menu, and the sheets that act on one skin or on a selection. */
export function useSkinSheets({ startSelection, endSelection }: SelectionControls): {
  openSkinSheet: (sheet: SkinSheet) => void;
  skinSheet: ReactElement | null;
} {
  const { skinRepository } = useServices();
  const showSnackbar = useSnackbar();
  const { runTask } = useTask();
  const [openSheet, setOpenSheet] = useState<SkinSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const duplicateSkin = (skinId: string): Promise<void> =>
    runTask('Duplicating', async () => {
      const { name } = await skinRepository.duplicateSkin(skinId);
      showSnackbar({ title: `Added “${name}”` });
    });

  const openExportSheet = (skinId: string): Promise<void> =>
    runTask('Loading', async () =>
      setOpenSheet({ kind: 'export', skin: await skinRepository.getSkin(skinId) }),
    );

  const deleteSkins = (skins: SkinSummary[]): Promise<void> =>
    runTask('Deleting', async () => {
      await skinRepository.deleteSkins(skins.map(({ id }) => id));
      endSelection();
    });

  const createMenuItems = (skin: SkinSummary): MenuItem[] => [
    {
      label: 'Preview',
      icon: Rotate3d,
      onPress: () =>
        router.navigate({ pathname: '/preview', params: { source: 'local', id: skin.id } }),
    },
    {
      label: 'Rename',
      icon: TextCursorInput,
      onPress: () => setOpenSheet({ kind: 'rename', skin }),
    },
    { label: 'Duplicate', icon: Copy, onPress: () => duplicateSkin(skin.id) },
    { label: 'Export PNG', icon: Download, onPress: () => openExportSheet(skin.id) },
    {
      label: 'Add to pack',
      icon: PackagePlus,
      onPress: () => setOpenSheet({ kind: 'addToPack', skins: [skin] }),
    },
    { label: 'Select', icon: SquareCheck, onPress: () => startSelection([skin]) },
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => setOpenSheet({ kind: 'delete', skins: [skin] }),
    },
  ];

  function renderSheet(sheet: SkinSheet): ReactElement {
    switch (sheet.kind) {
      case 'menu':
        return (
          <MenuSheet
            title={sheet.skin.name}
            items={createMenuItems(sheet.skin)}
            onDismiss={closeSheet}
          />
        );
      case 'rename':
        return (
          <RenameSkinSheet skinId={sheet.skin.id} name={sheet.skin.name} onDismiss={closeSheet} />
        );
      case 'export':
        return (
          <ExportSkinSheet name={sheet.skin.name} texture={sheet.skin} onDismiss={closeSheet} />
        );
      case 'addToPack':
        return (
          <AddToPackSheet
            inputs={sheet.skins.map(({ id }) => ({ skinId: id }))}
            onAdded={endSelection}
            onDismiss={closeSheet}
          />
        );
      case 'delete': {
        const { skins } = sheet;
        const subject = skins.length === 1 ? `“${skins[0].name}”` : 'They';
        return (
          <ConfirmSheet
            title={`Delete ${formatCount(skins.length, 'skin')}?`}
            message={`${subject} will be gone for good. Packs keep their own copies.`}
            confirmLabel="Delete"
            onConfirm={() => deleteSkins(skins)}
            onDismiss={closeSheet}
          />
        );
      }
    }
  }

  return { openSkinSheet: setOpenSheet, skinSheet: openSheet && renderSheet(openSheet) };
}
