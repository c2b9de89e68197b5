import { router } from 'expo-router';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import { getEntryTitle } from './getEntryTitle';
import {
  changeEntryModel,
  fillEntry,
  hasConvertedArms,
  keepOriginalPixels,
} from '../../core/pack/entryEdits';
import type { PackEntry } from '../../core/pack/types';
import type { SkinModel } from '../../core/skin/types';
import { useServices } from '../../services/useServices';
import { describeError } from '../../ui/describeError';
import { formatCount } from '../../ui/formatting';
import { MODEL_LABELS } from '../../ui/skinLabels';
import { useSnackbar } from '../../ui/Snackbar';
import type { TaskRunner } from '../../ui/useTask';

export interface EntryActions {
  previewEntry(entryId: string): void;
  editCopy(entryId: string): void;
  changeModel(entryId: string, model: SkinModel): void;
  fillPixels(entryId: string): void;
  updateEntries(entryIds: string[]): void;
  /** Resolves to whether the entry was removed. */
  removeEntry(entryId: string): Promise<boolean>;
  removeDamagedEntries(): void;
}

/** Returns a stable object, so that rows can be memoized. */
export function useEntryActions(packId: string, runTask: TaskRunner['runTask']): EntryActions {
  const { packRepository } = useServices();
  const showSnackbar = useSnackbar();

  return useMemo<EntryActions>(() => {
    function offerTextureUndo(title: string, previousEntries: PackEntry[]): void {
      const restoreTextures = (): Promise<void> =>
        runTask('Undoing', (onProgress) =>
          packRepository.restoreEntryTextures(packId, previousEntries, onProgress),
        );
      showSnackbar({ title, action: { label: 'Undo', onPress: restoreTextures } });
    }

    const keepPixels = (entryId: string): Promise<void> =>
      runTask('Saving', async () => {
        await packRepository.editEntryTexture(packId, entryId, keepOriginalPixels);
      });

    return {
      previewEntry(entryId) {
        Keyboard.dismiss();
        router.navigate({ pathname: '/preview', params: { source: 'entry', packId, id: entryId } });
      },

      editCopy: (entryId) =>
        runTask('Copying', async () => {
          const skin = await packRepository.copyEntryToMySkins(packId, entryId);
          // An earlier Undo would restore the previous source.
          showSnackbar(null);
          router.navigate(`/skins/${skin.id}`);
        }),

      changeModel: (entryId, model) =>
        runTask('Saving', async () => {
          const { after } = await packRepository.editEntryTexture(packId, entryId, (entry) =>
            changeEntryModel(entry, model),
          );
          const action = { label: 'Keep pixels', onPress: () => keepPixels(entryId) };
          const title = `Arms converted to ${MODEL_LABELS[model]}`;
          showSnackbar(hasConvertedArms(after) ? { title, action } : null);
        }),

      fillPixels: (entryId) =>
        runTask('Filling', async () => {
          const { before } = await packRepository.editEntryTexture(packId, entryId, fillEntry);
          offerTextureUndo('Filled with nearby colors', [before]);
        }),

      updateEntries: (entryIds) =>
        runTask('Updating', async (onProgress) => {
          const previousEntries = await packRepository.updateEntriesFromSources(
            packId,
            entryIds,
            onProgress,
          );
          offerTextureUndo(
            `Updated ${formatCount(previousEntries.length, 'skin')}`,
            previousEntries,
          );
        }),

      removeDamagedEntries: () =>
        runTask('Removing', () => packRepository.removeDamagedEntries(packId)),

      async removeEntry(entryId) {
        let isRemoved = false;
        await runTask('Removing', async () => {
          const removedEntry = await packRepository.removeEntry(packId, entryId);
          isRemoved = true;
          const restoreEntry = (): Promise<void> =>
            runTask('Undoing', async () => {
              // The snackbar holds the only copy of the entry, so a failure offers Undo again.
              await packRepository
                .restoreEntry(packId, removedEntry)
                .catch((error: unknown) => showSnackbar({ ...describeError(error), action }));
            });
          const action = { label: 'Undo', onPress: restoreEntry };
          showSnackbar({ title: `Removed ${getEntryTitle(removedEntry.entry)}`, action });
        });
        return isRemoved;
      },
    };
  }, [packId, packRepository, runTask, showSnackbar]);
}
