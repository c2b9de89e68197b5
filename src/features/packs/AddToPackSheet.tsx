import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryThumbnail } from './EntryThumbnail';
import { getPackTitle } from './getPackTitle';
import { usePackList } from './usePackList';
import type { EntryInput, PackSummary } from '../../core/pack/types';
import { useServices } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { describeError } from '../../ui/describeError';
import { formatCount } from '../../ui/formatting';
import { ProgressOverlay } from '../../ui/ProgressOverlay';
import { Sheet } from '../../ui/Sheet';
import { useSnackbar } from '../../ui/Snackbar';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, SPACING } from '../../ui/theme';
import { ThumbnailTile } from '../../ui/ThumbnailTile';
import { Touchable } from '../../ui/Touchable';
import { useTask } from '../../ui/useTask';

/** With fewer packs the sheet is as tall as its content, which a virtualized list cannot be. */
const MIN_VIRTUALIZED_PACK_COUNT = 8;

interface AddToPackSheetProps {
  inputs: EntryInput[];
  /** Called after the entries were stored, before `onDismiss`. */
  onAdded?: () => void;
  onDismiss: () => void;
}

/** Adds skins to an existing pack, or to a new one, which then opens. */
export function AddToPackSheet({ inputs, onAdded, onDismiss }: AddToPackSheetProps): ReactElement {
  const { packRepository } = useServices();
  const showSnackbar = useSnackbar();
  const { status, runTask } = useTask();
  const { data, error, mutate } = usePackList();
  const packs = data?.items ?? [];
  const isVirtualized = packs.length >= MIN_VIRTUALIZED_PACK_COUNT;

  const addToNewPack = (): Promise<void> =>
    runTask('Adding skins', async (onProgress) => {
      const packId = await packRepository.createPack(inputs, onProgress);
      onAdded?.();
      onDismiss();
      router.navigate(`/packs/${packId}`);
    });

  const addToPack = (pack: PackSummary): Promise<void> =>
    runTask('Adding skins', async (onProgress) => {
      await packRepository.addEntries(pack.id, inputs, onProgress);
      onAdded?.();
      onDismiss();
      showSnackbar({
        title: `Added to ${getPackTitle(pack)}`,
        action: { label: 'Open', onPress: () => router.navigate(`/packs/${pack.id}`) },
      });
    });

  const renderPack = (pack: PackSummary): ReactElement => (
    <Touchable
      aria-label={getPackTitle(pack)}
      accessibilityHint={formatCount(pack.entryCount, 'skin')}
      onPress={() => addToPack(pack)}
      style={styles.row}
    >
      {pack.coverEntries.length > 0 ? (
        <EntryThumbnail packId={pack.id} entry={pack.coverEntries[0]} style={styles.tile} />
      ) : (
        <ThumbnailTile uri={undefined} style={styles.tile} />
      )}
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1}>
          {getPackTitle(pack)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatCount(pack.entryCount, 'skin')}
        </Text>
      </View>
    </Touchable>
  );

  return (
    <>
      <Sheet
        title="Add to pack"
        layout={isVirtualized ? 'list' : 'content'}
        onDismiss={onDismiss}
        footer={<Button variant="primary" icon={Plus} label="New pack" onPress={addToNewPack} />}
      >
        {error ? (
          <Banner
            {...describeError(error)}
            action={{ label: 'Retry', onPress: () => void mutate() }}
          />
        ) : null}
        {data?.items.length === 0 && (
          <Text color="textMuted">No packs yet. Start your first one.</Text>
        )}
        {isVirtualized ? (
          <FlashList
            data={packs}
            keyExtractor={(pack) => pack.id}
            renderItem={({ item }) => <View style={styles.cell}>{renderPack(item)}</View>}
          />
        ) : (
          packs.map((pack) => <Fragment key={pack.id}>{renderPack(pack)}</Fragment>)
        )}
      </Sheet>
      <ProgressOverlay status={status} />
    </>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: { width: 47, height: 63, borderRadius: CORNER_RADIUS },
  texts: { flex: 1 },
});
