import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Move from 'lucide-react-native/icons/move';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SamplingImage } from './SamplingImage';
import type { ReferenceImage } from './useReferenceImage';
import { clamp } from '../../../core/clamp';
import type { Color } from '../../../core/skin/types';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { CORNER_RADIUS, createThemedStyles, MIN_TARGET_SIZE, SPACING } from '../../../ui/theme';

const SMALL_SIDE = 132;
const LARGE_SIDE = 280;
const PADDING = SPACING.xs;

interface ReferencePanelProps {
  image: ReferenceImage;
  onPickColor: (color: Color) => void;
  onClose: () => void;
}

/** Floats over its parent. Dragging the handle moves it, and a tap sends it to the next corner. */
export function ReferencePanel({ image, onPickColor, onClose }: ReferencePanelProps): ReactElement {
  const styles = useStyles();
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const [isEnlarged, setIsEnlarged] = useState(false);
  // Fractions of the free space, so the panel stays inside after any resize.
  const [position, setPosition] = useState({ x: 1, y: 0 });

  const frameHeight = MIN_TARGET_SIZE + PADDING;
  const side = isEnlarged ? clamp(bounds.height - frameHeight, SMALL_SIDE, LARGE_SIDE) : SMALL_SIDE;
  const scale = side / Math.max(image.width, image.height);
  const width = side + 2 * PADDING;
  const freeWidth = Math.max(1, bounds.width - width);
  const freeHeight = Math.max(1, bounds.height - image.height * scale - frameHeight);

  const moveToNextCorner = (): void =>
    setPosition(({ x, y }) => ({ x: 1 - Math.round(y), y: Math.round(x) }));
  const handleGesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(4)
      .onChange(({ changeX, changeY }) =>
        setPosition(({ x, y }) => ({
          x: clamp(x + changeX / freeWidth, 0, 1),
          y: clamp(y + changeY / freeHeight, 0, 1),
        })),
      ),
    Gesture.Tap().runOnJS(true).onStart(moveToNextCorner),
  );

  return (
    <View style={styles.bounds} onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}>
      {bounds.width > 0 && (
        <View
          style={[
            styles.panel,
            { width, left: position.x * freeWidth, top: position.y * freeHeight },
          ]}
        >
          <View style={styles.bar}>
            <GestureDetector gesture={handleGesture}>
              <View
                accessible
                role="button"
                aria-label="Move reference"
                onAccessibilityTap={moveToNextCorner}
                collapsable={false}
                style={styles.handle}
              >
                <Icon source={Move} />
              </View>
            </GestureDetector>
            <IconButton
              icon={isEnlarged ? Minimize2 : Maximize2}
              label={isEnlarged ? 'Shrink reference' : 'Enlarge reference'}
              onPress={() => setIsEnlarged(!isEnlarged)}
            />
            <IconButton icon={X} label="Close reference" onPress={onClose} />
          </View>
          <SamplingImage
            image={image}
            width={image.width * scale}
            height={image.height * scale}
            onPickColor={onPickColor}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The top offset clears the editor's mode and layer controls.
  bounds: {
    position: 'absolute',
    top: 60,
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  panel: {
    position: 'absolute',
    alignItems: 'center',
    paddingBottom: PADDING,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  bar: { flexDirection: 'row', alignSelf: 'stretch' },
  handle: { flex: 1, justifyContent: 'center', paddingLeft: SPACING.md },
}));
