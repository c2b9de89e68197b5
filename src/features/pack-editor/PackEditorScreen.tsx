import { useLocalSearchParams } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { PackEditor } from './PackEditor';
import { moveItem } from './reorder/reorderGeometry';
import { hasErrorCode } from '../../core/CodedError';
import type { PackOutline } from '../../core/pack/types';
import { useServices } from '../../services/useServices';
import { useStoredData } from '../../services/useStoredData';
import { Button } from '../../ui/Button';
import { describeError } from '../../ui/describeError';
import { EmptyState } from '../../ui/EmptyState';
import { BackButton, Header, navigateBack } from '../../ui/Header';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { useSnackbar } from '../../ui/Snackbar';

export function PackEditorScreen(): ReactElement {
  const { id: packId } = useLocalSearchParams<{ id: string }>();
  const { packRepository } = useServices();
  const showSnackbar = useSnackbar();
  const { data, error, mutate } = useStoredData(['packOutline', packId], ['packs', 'skins'], () =>
    packRepository.getPackOutline(packId),
  );

  /** Shows the new order at once. If the write fails, the stored order returns. */
  function moveEntry(pack: PackOutline, fromIndex: number, toIndex: number): void {
    const entries = moveItem(pack.entries, fromIndex, toIndex);
    const entryIds = entries.map((entry) => entry.id);
    const savePromise = packRepository.saveEntryOrder(packId, entryIds).then(() => undefined);
    mutate(savePromise, {
      optimisticData: { ...pack, entries },
      populateCache: false,
    }).catch((saveError: unknown) => showSnackbar(describeError(saveError)));
  }

  // A failed reload leaves the editor open, because it may hold unsaved text.
  if (data?.id === packId && !hasErrorCode(error, 'RECORD_NOT_FOUND')) {
    return (
      <PackEditor
        key={packId}
        storedPack={data}
        onMoveEntry={(fromIndex, toIndex) => moveEntry(data, fromIndex, toIndex)}
      />
    );
  }
  return (
    <Screen header={<Header title="Pack" leading={<BackButton parentHref="/packs" />} />}>
      {error ? (
        <EmptyState icon={TriangleAlert} {...describeError(error)}>
          <Button label="Go back" onPress={() => navigateBack('/packs')} />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
