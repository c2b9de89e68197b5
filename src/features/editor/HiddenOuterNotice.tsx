import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSessionValue } from './session/sessionHooks';
import type { SkinEditor } from '../../core/editor/SkinEditor';
import { getPixelAlpha } from '../../core/skin/pixels';
import { listLayerPixelIndices } from '../../core/skin/uvLayout';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../ui/theme';

/** Explains why the model lacks its hat or hair. Renders nothing while Outer is empty. */
export function HiddenOuterNotice({ editor }: { editor: SkinEditor }): ReactElement | null {
  const styles = useStyles();
  // Renders again after each edit, undo and redo, which can change Outer.
  useSessionValue(editor, ({ undoStack }) => undoStack);
  const { pixels, model } = editor.getTexture();
  const isOuterEmpty = listLayerPixelIndices(model, 'outer').every(
    (pixelIndex) => getPixelAlpha(pixels, pixelIndex) === 0,
  );
  if (isOuterEmpty) return null;
  return (
    <View style={styles.notice}>
      <Text variant="smallLabel" color="onMat" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        Outer hidden
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    alignSelf: 'flex-end',
    paddingVertical: 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.mat,
    pointerEvents: 'none',
  },
}));
