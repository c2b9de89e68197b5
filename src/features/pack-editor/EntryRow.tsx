import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getEntryTitle } from './getEntryTitle';
import { DragHandle } from './reorder/DragHandle';
import { SwipeToRemove } from './SwipeToRemove';
import type { EntryActions } from './useEntryActions';
import type { EntryOutline, PackTextChanges } from '../../core/pack/types';
import { Banner } from '../../ui/Banner';
import { formatCount } from '../../ui/formatting';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { MODEL_OPTIONS } from '../../ui/skinLabels';
import { TextField } from '../../ui/TextField';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { EntryThumbnail } from '../packs';

/** The entry's fields are separate props, so that reloading the pack renders only changed rows. */
interface EntryRowProps extends EntryOutline {
  packId: string;
  index: number;
  errorText: string | undefined;
  isLifted: boolean;
  actions: EntryActions;
  onChangeText: (changes: PackTextChanges) => void;
  onFocus: () => void;
  onOpenMenu: (entryId: string) => void;
}

export const EntryRow = memo(function EntryRow({
  packId,
  index,
  errorText,
  isLifted,
  actions,
  onChangeText,
  onFocus,
  onOpenMenu,
  ...entry
}: EntryRowProps): ReactElement {
  const styles = useStyles();
  const { id } = entry;
  const title = getEntryTitle(entry);

  const card = (
    <View testID="pack-entry" style={[styles.card, isLifted && styles.liftedCard]}>
      <View style={styles.row}>
        <Touchable aria-label={`Preview ${title}`} onPress={() => actions.previewEntry(id)}>
          <EntryThumbnail packId={packId} entry={entry} style={styles.tile} />
        </Touchable>
        <View style={styles.inputs}>
          <TextField
            // A recycled cell must not carry the keyboard focus to another entry.
            key={id}
            label={`Name of skin ${index + 1}`}
            isLabelHidden
            placeholder="Skin name"
            value={entry.localName}
            errorText={errorText}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
            onFocus={onFocus}
            onChangeText={(localName) => onChangeText({ entryNames: { [id]: localName } })}
          />
          <SegmentedControl
            label={`Model of ${title}`}
            options={MODEL_OPTIONS}
            value={entry.model}
            onChange={(model) => actions.changeModel(id, model)}
          />
        </View>
        <View style={styles.controls}>
          <IconButton
            icon={EllipsisVertical}
            label={`Options for ${title}`}
            onPress={() => onOpenMenu(id)}
            style={styles.menuButton}
          />
          <DragHandle index={index} label={`Drag to move ${title}`} />
        </View>
      </View>
      {entry.hasSourceChanged && (
        <Banner
          icon={RefreshCw}
          title="Changed in My Skins"
          action={{ label: 'Update', onPress: () => actions.updateEntries([id]) }}
          style={styles.notice}
        />
      )}
      {entry.unpaintedCount > 0 && (
        <Banner
          icon={PaintBucket}
          title={formatCount(entry.unpaintedCount, 'unpainted pixel')}
          action={{ label: 'Fill', onPress: () => actions.fillPixels(id) }}
          style={styles.notice}
        />
      )}
    </View>
  );

  if (isLifted) return card;
  return (
    <SwipeToRemove itemId={id} onRemove={() => actions.removeEntry(id)}>
      {card}
    </SwipeToRemove>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  liftedCard: { borderColor: colors.selected, boxShadow: `0 0 0 2px ${colors.selected}` },
  row: { flexDirection: 'row' },
  tile: { flexGrow: 1, width: 79 },
  inputs: { flex: 1, gap: SPACING.sm, padding: SPACING.md, paddingRight: 0 },
  controls: { width: 48, paddingVertical: SPACING.sm },
  menuButton: { height: 54 },
  notice: { borderRadius: 0 },
}));
