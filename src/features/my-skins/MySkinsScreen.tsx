import { router, useIsFocused } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import SquareCheck from 'lucide-react-native/icons/square-check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { NoSkinsState } from './NoSkinsState';
import { SelectionActions } from './SelectionActions';
import { useAddSkinActions } from './useAddSkinActions';
import { useSkinSheets } from './useSkinSheets';
import { useSortOrder } from './useSortOrder';
import type { SkinSummary } from '../../core/skin/localSkin';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { FloatingButton } from '../../ui/FloatingButton';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet } from '../../ui/MenuSheet';
import { FLOATING_ACTION_CLEARANCE, Screen } from '../../ui/Screen';
import { useBackHandler } from '../../ui/useBackHandler';
import { useTask } from '../../ui/useTask';
import { AboutButton } from '../about';
import { createSelection, SkinList, type SkinSelection, toggleSkin } from '../skin-list';

function openEditor(skin: SkinSummary): void {
  Keyboard.dismiss();
  router.navigate(`/skins/${skin.id}`);
}

export function MySkinsScreen(): ReactElement {
  const { skinRepository } = useServices();
  const { runTask } = useTask();
  const isFocused = useIsFocused();
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<SkinSelection>();
  const [openMenu, setOpenMenu] = useState<'add' | 'sort' | null>(null);
  const closeMenu = (): void => setOpenMenu(null);
  const startSelection = (skins: SkinSummary[]): void => setSelection(createSelection(skins));
  const endSelection = (): void => setSelection(undefined);

  const { sortOrder, sortMenuItems } = useSortOrder();
  const { addActions, importOverlays } = useAddSkinActions(() => setSearchText(''));
  const { openSkinSheet, skinSheet } = useSkinSheets({ startSelection, endSelection });
  useBackHandler(isFocused && selection !== undefined, endSelection);

  const selectAllMatches = (): Promise<void> =>
    runTask('Selecting', async () => {
      const { items } = await skinRepository.listSkins({ searchText, sortOrder });
      setSelection((previous) => previous && createSelection([...previous.values(), ...items]));
    });

  return (
    <Screen
      header={
        selection ? (
          <Header title={`${selection.size} selected`}>
            <Button isCompact label="All" aria-label="Select all" onPress={selectAllMatches} />
            <IconButton icon={X} label="Cancel selection" color="onMat" onPress={endSelection} />
          </Header>
        ) : (
          <Header title="My Skins">
            <AboutButton />
          </Header>
        )
      }
      floatingAction={
        selection ? (
          <SelectionActions
            isDisabled={selection.size === 0}
            onChoose={(kind) => openSkinSheet({ kind, skins: [...selection.values()] })}
          />
        ) : (
          <FloatingButton label="Add skin" onPress={() => setOpenMenu('add')} />
        )
      }
    >
      {sortOrder && (
        <SkinList
          searchText={searchText}
          onChangeSearchText={setSearchText}
          sortOrder={sortOrder}
          selection={selection}
          toolbar={
            <>
              <IconButton icon={ArrowUpDown} label="Sort" onPress={() => setOpenMenu('sort')} />
              <IconButton
                icon={SquareCheck}
                label="Select skins"
                isChecked={selection !== undefined}
                onPress={selection ? endSelection : () => startSelection([])}
              />
            </>
          }
          emptyState={<NoSkinsState actions={addActions} />}
          bottomPadding={FLOATING_ACTION_CLEARANCE}
          onPressSkin={selection ? (skin) => setSelection(toggleSkin(selection, skin)) : openEditor}
          onOpenSkinMenu={selection ? undefined : (skin) => openSkinSheet({ kind: 'menu', skin })}
        />
      )}
      {openMenu === 'add' && (
        <MenuSheet title="Add skin" items={Object.values(addActions)} onDismiss={closeMenu} />
      )}
      {openMenu === 'sort' && (
        <MenuSheet title="Sort by" items={sortMenuItems} onDismiss={closeMenu} />
      )}
      {skinSheet}
      {importOverlays}
    </Screen>
  );
}
