import { colord } from 'colord';
import PaletteIcon from 'lucide-react-native/icons/palette';
import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { formatHexColor } from '../../../core/color/hexColor';
import type { Color } from '../../../core/skin/types';
import { CORNER_RADIUS, createThemedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { ColorSwatch } from '../../editor-panels';
import { useEditorActions, useSetting } from '../session/sessionHooks';

/** Rows of seven: basics, more hues, skin and hair, then grays and dark tones. */
const PRESET_COLORS: Color[] = [
  [0x1d1d24ff, 0xffffffff, 0xe23d3dff, 0xf7c531ff, 0x4cae4fff, 0x3578e5ff, 0xe8b088ff],
  [0xf5822aff, 0xa5d64cff, 0x1fb5a8ff, 0x7cc8f5ff, 0x8a4fd6ff, 0xd648a8ff, 0xf7a1c0ff],
  [0xfbdcc2ff, 0xc98a5cff, 0x96603aff, 0x633d26ff, 0x3a261cff, 0xb5502aff, 0xe6c878ff],
  [0xd5d8deff, 0x9499a3ff, 0x555a66ff, 0x8c2230ff, 0x24613aff, 0x243a7aff, 0x472a73ff],
].flat();

export function CurrentColorButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const hexColor = formatHexColor(useSetting('color'));
  return (
    <Touchable
      aria-label={`Current color ${hexColor}`}
      accessibilityHint="Opens more colors"
      onPress={onPress}
      style={[styles.currentColor, { backgroundColor: hexColor }]}
    >
      <PaletteIcon size={22} color={colord(hexColor).isDark() ? 'white' : 'black'} />
    </Touchable>
  );
}

/** Memoized, because dragging in the color sheet changes the color on every move. */
const PaletteSwatch = memo(function PaletteSwatch(props: { color: Color; isChecked: boolean }) {
  const { setColor } = useEditorActions();
  return <ColorSwatch {...props} onPress={() => setColor(props.color)} />;
});

/** The user's own recent colors, then the presets. */
export function Palette({ layout }: { layout: 'row' | 'grid' }): ReactElement {
  const styles = useStyles();
  const selectedColor = useSetting('color');
  const customColors = useSetting('recentColors').filter((color) => !PRESET_COLORS.includes(color));
  return (
    <ScrollView
      horizontal={layout === 'row'}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View
        role="radiogroup"
        aria-label="Palette"
        style={[styles.swatches, layout === 'grid' && styles.grid]}
      >
        {[...customColors, ...PRESET_COLORS].map((color) => (
          <PaletteSwatch key={color} color={color} isChecked={color === selectedColor} />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  currentColor: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.swatchEdge,
    borderRadius: CORNER_RADIUS,
  },
  scrollView: { flex: 1 },
  swatches: { flexDirection: 'row' },
  grid: { flexWrap: 'wrap' },
}));
