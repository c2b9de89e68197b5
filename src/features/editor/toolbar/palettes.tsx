import { memo, type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { listSkinColors } from '../../../core/color/listSkinColors';
import { PALETTE_RECENT_COLOR_COUNT } from '../../../core/editor/editorSettings';
import type { SkinEditor } from '../../../core/editor/SkinEditor';
import type { Color } from '../../../core/skin/types';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { ColorSwatch } from '../../editor-panels';
import { useEditorActions, useSessionValue, useSetting } from '../session/sessionHooks';

/** Rows of seven: basics, more hues, skin and hair, then grays and dark tones. */
const PRESET_COLORS: Color[] = [
  [0x1d1d24ff, 0xffffffff, 0xe23d3dff, 0xf7c531ff, 0x4cae4fff, 0x3578e5ff, 0xe8b088ff],
  [0xf5822aff, 0xa5d64cff, 0x1fb5a8ff, 0x7cc8f5ff, 0x8a4fd6ff, 0xd648a8ff, 0xf7a1c0ff],
  [0xfbdcc2ff, 0xc98a5cff, 0x96603aff, 0x633d26ff, 0x3a261cff, 0xb5502aff, 0xe6c878ff],
  [0xd5d8deff, 0x9499a3ff, 0x555a66ff, 0x8c2230ff, 0x24613aff, 0x243a7aff, 0x472a73ff],
].flat();

const MAX_SKIN_COLOR_COUNT = 49;

/** Memoized, because dragging in the color sheet changes the color on every move. */
const PaletteSwatch = memo(function PaletteSwatch(props: { color: Color; isChecked: boolean }) {
  const { setColor } = useEditorActions();
  return <ColorSwatch {...props} onPress={() => setColor(props.color)} />;
});

interface SwatchGroupProps {
  label: string;
  colors: Color[];
  flexWrap: 'wrap' | 'nowrap';
}

function SwatchGroup({ label, colors, flexWrap }: SwatchGroupProps): ReactElement {
  const selectedColor = useSetting('color');
  return (
    <View role="radiogroup" aria-label={label} style={{ flexDirection: 'row', flexWrap }}>
      {colors.map((color) => (
        <PaletteSwatch key={color} color={color} isChecked={color === selectedColor} />
      ))}
    </View>
  );
}

/** The user's own recent colors, then the presets. */
export function PaletteRow(): ReactElement {
  const customColors = useSetting('recentColors')
    .filter((color) => !PRESET_COLORS.includes(color))
    .slice(0, PALETTE_RECENT_COLOR_COUNT);
  const scrollViewRef = useRef<ScrollView>(null);
  const [latestColor] = customColors;
  // A scrolled row would otherwise add the swatch out of view.
  useEffect(() => scrollViewRef.current?.scrollTo({ x: 0, animated: false }), [latestColor]);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <SwatchGroup label="Palette" colors={[...customColors, ...PRESET_COLORS]} flexWrap="nowrap" />
    </ScrollView>
  );
}

/** The side toolbar has room for the recent colors and the skin's own. */
export function PaletteGrid({ editor }: { editor: SkinEditor }): ReactElement {
  // Renders again after each edit, undo and redo, which change the skin's colors.
  useSessionValue(editor, ({ undoStack }) => undoStack);
  const sections = [
    { label: 'Palette', colors: PRESET_COLORS },
    { label: 'Recent', colors: useSetting('recentColors') },
    {
      label: 'In this skin',
      colors: listSkinColors(editor.createSnapshot(), MAX_SKIN_COLOR_COUNT),
    },
  ].filter(({ colors }) => colors.length > 0);
  return (
    <ScrollView showsVerticalScrollIndicator={false} style={styles.scrollView}>
      {sections.map((section) => (
        <View key={section.label} style={styles.section}>
          <Text aria-hidden variant="smallLabel" color="textMuted" style={styles.sectionLabel}>
            {section.label}
          </Text>
          <SwatchGroup {...section} flexWrap="wrap" />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  section: { paddingBottom: SPACING.sm },
  sectionLabel: { padding: SPACING.xs },
});
