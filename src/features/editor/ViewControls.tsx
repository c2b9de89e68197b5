import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { HiddenOuterNotice } from './HiddenOuterNotice';
import { useEditorActions, useSessionValue, useSetting } from './session/sessionHooks';
import type { EditorMode } from '../../core/editor/paintTarget';
import type { SkinEditor } from '../../core/editor/SkinEditor';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl, type SegmentOption } from '../../ui/SegmentedControl';
import { LAYER_OPTIONS } from '../../ui/skinLabels';
import { createThemedStyles, SPACING } from '../../ui/theme';

/** In a narrower row, full-size labels would be truncated at a large text scale. */
const MIN_REGULAR_ROW_WIDTH_DP = 340;

const MODE_OPTIONS: SegmentOption<EditorMode>[] = [
  { value: '3d', label: '3D' },
  { value: '2d', label: '2D' },
];

export function ViewControls({ editor }: { editor: SkinEditor }): ReactElement {
  const styles = useStyles();
  const { updateSettings, updatePaintScope } = useEditorActions();
  const selectedMode = useSetting('mode');
  const isGridVisible = useSetting('isGridVisible');
  const activeLayer = useSessionValue(editor, ({ layer }) => layer);
  const isOuterVisible = useSetting('isOuterVisible');
  const [isDense, setIsDense] = useState(false);
  const canHideOuter = selectedMode === '3d' && activeLayer === 'base';
  return (
    <>
      <View
        onLayout={({ nativeEvent }) =>
          setIsDense(nativeEvent.layout.width < MIN_REGULAR_ROW_WIDTH_DP)
        }
        style={styles.row}
      >
        <SegmentedControl
          label="View"
          options={MODE_OPTIONS}
          value={selectedMode}
          onChange={(mode) => updateSettings({ mode })}
          isDense={isDense}
          style={styles.segments}
        />
        <IconButton
          icon={Grid3x3}
          label="Pixel grid"
          fill="surface"
          isChecked={isGridVisible}
          onPress={() => updateSettings({ isGridVisible: !isGridVisible })}
          style={[styles.toggle, styles.lastLeadingControl]}
        />
        {canHideOuter && (
          <IconButton
            icon={isOuterVisible ? Eye : EyeOff}
            label="Show outer layer"
            fill="surface"
            isChecked={isOuterVisible}
            onPress={() => updateSettings({ isOuterVisible: !isOuterVisible })}
            style={styles.toggle}
          />
        )}
        <SegmentedControl
          label="Layer"
          options={LAYER_OPTIONS}
          value={activeLayer}
          onChange={(layer) => updatePaintScope({ skinId: editor.skinId, layer })}
          isDense={isDense}
          style={styles.segments}
        />
      </View>
      {canHideOuter && !isOuterVisible && <HiddenOuterNotice editor={editor} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  segments: { minWidth: 96, backgroundColor: colors.surface },
  toggle: { borderWidth: 3, borderColor: colors.surface },
  lastLeadingControl: { marginRight: 'auto' },
}));
