import PackagePlus from 'lucide-react-native/icons/package-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../ui/Button';
import { CORNER_RADIUS, createThemedStyles, FLOATING_SHADOW, SPACING } from '../../ui/theme';

interface SelectionActionsProps {
  isDisabled: boolean;
  onChoose: (action: 'delete' | 'addToPack') => void;
}

export function SelectionActions({ isDisabled, onChoose }: SelectionActionsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Button
        isCompact
        label="Delete"
        icon={Trash}
        disabled={isDisabled}
        onPress={() => onChoose('delete')}
      />
      <Button
        isCompact
        variant="primary"
        label="Add to pack"
        icon={PackagePlus}
        disabled={isDisabled}
        onPress={() => onChoose('addToPack')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
