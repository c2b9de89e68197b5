import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { EntryActions } from './useEntryActions';
import type { PackOutline } from '../../core/pack/types';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { formatCount } from '../../ui/formatting';
import { GridLines } from '../../ui/GridLines';
import type { MenuItem } from '../../ui/MenuSheet';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../ui/theme';

interface EntryListHeadingProps {
  pack: PackOutline;
  errorText: string | undefined;
  actions: EntryActions;
  addActions: MenuItem[];
}

/** The entry count, the notices that concern several entries, and the empty state. */
export function EntryListHeading({
  pack: { entries, damagedEntryCount },
  errorText,
  actions,
  addActions,
}: EntryListHeadingProps): ReactElement {
  const styles = useStyles();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const outdatedIds = entries.filter((entry) => entry.hasSourceChanged).map((entry) => entry.id);
  const damagedText = formatCount(damagedEntryCount, 'damaged skin');
  return (
    <>
      <Text role="heading" variant="title" style={styles.heading}>
        {entries.length > 0 ? formatCount(entries.length, 'skin') : 'Skins'}
      </Text>
      {damagedEntryCount > 0 && (
        <Banner
          title={`${damagedText} hidden`}
          detail="A pack with damage cannot be exported. A backup may have a good copy."
          action={{ label: 'Remove', onPress: () => setIsConfirmationOpen(true) }}
        />
      )}
      {outdatedIds.length > 0 && (
        <Banner
          icon={RefreshCw}
          title={`${formatCount(outdatedIds.length, 'skin')} changed`}
          action={{ label: 'Update all', onPress: () => actions.updateEntries(outdatedIds) }}
        />
      )}
      {errorText !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {errorText}
        </Text>
      )}
      {entries.length === 0 && (
        <View style={styles.emptyPanel}>
          <GridLines color="tileLine" />
          {addActions.map(({ label, icon, onPress }) => (
            <Button key={label} label={label} icon={icon} onPress={onPress} />
          ))}
        </View>
      )}
      {isConfirmationOpen && (
        <ConfirmSheet
          title={`Remove ${damagedText}?`}
          message="The other skins stay in the pack. This cannot be undone."
          confirmLabel="Remove"
          onConfirm={actions.removeDamagedEntries}
          onDismiss={() => setIsConfirmationOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { marginTop: SPACING.sm },
  emptyPanel: {
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.tile,
  },
}));
