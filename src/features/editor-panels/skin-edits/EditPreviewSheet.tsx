import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Layer, SkinTexture } from '../../../core/skin/types';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { CORNER_RADIUS, SPACING } from '../../../ui/theme';
import { useSheetChoice } from '../../../ui/useSheetChoice';
import { TextureThumbnail } from '../../thumbnails';

export interface SkinEditProps {
  skinId: string;
  texture: SkinTexture;
  /** The editor's active layer. */
  layer: Layer;
  onApply: (texture: SkinTexture) => void;
  /** Also called just before `onApply`. */
  onDismiss: () => void;
}

interface EditPreviewSheetProps extends Pick<SkinEditProps, 'onApply' | 'onDismiss'> {
  title: string;
  applyLabel: string;
  isApplyDisabled?: boolean;
  result: SkinTexture;
  /** The edit's options, shown beside the preview. */
  children: ReactNode;
}

export function EditPreviewSheet({
  title,
  applyLabel,
  isApplyDisabled,
  result,
  onApply,
  onDismiss,
  children,
}: EditPreviewSheetProps): ReactElement {
  const commitChoice = useSheetChoice(onDismiss);
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <Button
          variant="primary"
          label={applyLabel}
          disabled={isApplyDisabled}
          onPress={() => commitChoice(() => onApply(result))}
        />
      }
    >
      <View style={styles.row}>
        <TextureThumbnail texture={result} style={styles.preview} />
        <View style={styles.options}>{children}</View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.lg },
  preview: { flex: 1, minHeight: 216, borderRadius: CORNER_RADIUS },
  options: { justifyContent: 'center', gap: SPACING.md },
});
