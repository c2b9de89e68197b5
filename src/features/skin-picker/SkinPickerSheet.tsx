import Shirt from 'lucide-react-native/icons/shirt';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { SkinSummary } from '../../core/skin/localSkin';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount } from '../../ui/formatting';
import { Sheet, SHEET_MAX_WIDTH } from '../../ui/Sheet';
import { SPACING } from '../../ui/theme';
import { createSelection, SkinList, toggleSkin } from '../skin-list';

interface SkinPickerProps {
  /** With `single`, a tap picks; with `multiple`, an "Add n skins" button confirms. */
  selectionMode: 'single' | 'multiple';
  excludedSkinId?: string;
  /** Receives the skins in the order of selection. The caller closes the sheet. */
  onPick: (skins: SkinSummary[]) => void;
}

interface SkinPickerSheetProps extends SkinPickerProps {
  title: string;
  onDismiss: () => void;
}

/** Picks from My Skins. */
export function SkinPickerSheet({
  title,
  onDismiss,
  ...props
}: SkinPickerSheetProps): ReactElement {
  return (
    <Sheet title={title} layout="list" onDismiss={onDismiss}>
      <SkinPicker {...props} />
    </Sheet>
  );
}

function SkinPicker({ selectionMode, excludedSkinId, onPick }: SkinPickerProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState(createSelection);
  const isMultiple = selectionMode === 'multiple';
  return (
    <>
      <SkinList
        searchText={searchText}
        onChangeSearchText={setSearchText}
        excludedSkinId={excludedSkinId}
        selection={isMultiple ? selection : undefined}
        maxWidth={SHEET_MAX_WIDTH}
        onPressSkin={(skin) =>
          isMultiple ? setSelection((previous) => toggleSkin(previous, skin)) : onPick([skin])
        }
        emptyState={
          <EmptyState
            icon={Shirt}
            title={excludedSkinId ? 'No other skins yet' : 'No skins yet'}
            detail="Make or import one in My Skins first."
          />
        }
      />
      {selection.size > 0 && (
        <Button
          variant="primary"
          label={`Add ${formatCount(selection.size, 'skin')}`}
          onPress={() => onPick([...selection.values()])}
          style={styles.confirmButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  confirmButton: { margin: SPACING.lg, marginTop: SPACING.sm },
});
