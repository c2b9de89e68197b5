import { useIsFocused } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { FacingSideLabel } from './FacingSideLabel';
import { GizmoCube } from './GizmoCube';
import { getSideLabels } from './sideLabels';
import type { EditorCameras } from '../../core/camera/EditorCameras';
import type { BodyPart, FaceSide } from '../../core/skin/types';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useBackHandler } from '../../ui/useBackHandler';

const GIZMO_SIZE_DP = 56;
const DRAG_SLOP_DP = 4;
/** The corner leaves the thumb less room than the background does. */
const DRAG_GAIN = 1.5;

const MENU_SIDES: FaceSide[] = ['front', 'back', 'left', 'right', 'top', 'bottom'];

interface OrbitGizmoProps {
  cameras: EditorCameras;
  isolatedPart: BodyPart | null;
}

/** A drag orbits the model. A tap lists the sides in two columns, which fit a small phone. */
export function OrbitGizmo({ cameras, isolatedPart }: OrbitGizmoProps): ReactElement {
  const styles = useStyles();
  const labels = getSideLabels(isolatedPart);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // A browser sends a click after a mouse drag.
  const wasDragged = useSharedValue(false);
  useBackHandler(useIsFocused() && isMenuOpen, () => setIsMenuOpen(false));

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(DRAG_SLOP_DP)
        .onStart(() => wasDragged.set(true))
        .onChange(({ changeX, changeY }) =>
          cameras.dragView({ x: changeX * DRAG_GAIN, y: changeY * DRAG_GAIN }),
        )
        .onFinalize(() => void setTimeout(() => wasDragged.set(false))),
    [cameras, wasDragged],
  );

  function selectView(side: FaceSide | null): void {
    if (side) cameras.showSide(side);
    else cameras.resetView();
    setIsMenuOpen(false);
  }

  function renderChoice(label: string, side: FaceSide | null): ReactElement {
    return (
      <Touchable
        key={label}
        aria-label={`${label} view`}
        style={side ? styles.choice : styles.tile}
        onPress={() => selectView(side)}
      >
        <Text variant="smallLabel" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      {isMenuOpen && (
        <ScrollView persistentScrollbar style={styles.menu} contentContainerStyle={styles.choices}>
          {MENU_SIDES.map((side) => renderChoice(labels[side], side))}
        </ScrollView>
      )}
      <View style={styles.row}>
        {isMenuOpen && renderChoice('Reset', null)}
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <Touchable
              aria-label="Turn view"
              aria-expanded={isMenuOpen}
              style={styles.tile}
              onPress={() => !wasDragged.get() && setIsMenuOpen(!isMenuOpen)}
            >
              <GizmoCube cameras={cameras} />
              <FacingSideLabel cameras={cameras} labels={labels} />
            </Touchable>
          </View>
        </GestureDetector>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.xs, pointerEvents: 'box-none' },
  tile: {
    width: GIZMO_SIZE_DP,
    paddingBottom: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  menu: {
    flexGrow: 0,
    width: 2 * GIZMO_SIZE_DP + SPACING.xs,
    marginBottom: SPACING.xs,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  choices: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: {
    flexGrow: 1,
    width: GIZMO_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
