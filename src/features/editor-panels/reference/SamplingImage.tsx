import { type ReactElement, useState } from 'react';
import { Image, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ReferenceImage } from './useReferenceImage';
import { formatHexColor } from '../../../core/color/hexColor';
import { sampleImageColor } from '../../../core/color/sampleImageColor';
import type { Color } from '../../../core/skin/types';
import { CORNER_RADIUS, createThemedStyles } from '../../../ui/theme';

const INDICATOR_SIZE = 40;
/** Keeps the indicator clear of the finger. */
const INDICATOR_OFFSET = 76;

interface SamplingImageProps {
  image: ReferenceImage;
  width: number;
  height: number;
  onPickColor: (color: Color) => void;
}

/** Previews the color under the finger, and picks it on release. */
export function SamplingImage({
  image,
  width,
  height,
  onPickColor,
}: SamplingImageProps): ReactElement {
  const styles = useStyles();
  const [point, setPoint] = useState<{ x: number; y: number } | null>(null);
  const previewColor = point && sampleImageColor(image, point.x / width, point.y / height);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x, y }) => setPoint({ x, y }))
    .onUpdate(({ x, y }) => setPoint({ x, y }))
    // onEnd would miss a tap, and onFinalize also follows a touch that the system cancels.
    .onTouchesUp(({ changedTouches: [{ x, y }] }) => {
      const color = sampleImageColor(image, x / width, y / height);
      if (color !== null) onPickColor(color);
    })
    .onFinalize(() => setPoint(null));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Reference picture"
        collapsable={false}
        style={{ width, height }}
      >
        <View aria-hidden style={styles.imageFrame}>
          <Image source={{ uri: image.uri }} style={{ width, height }} />
        </View>
        {point && previewColor !== null && (
          <View
            style={[
              styles.indicator,
              {
                left: point.x - INDICATOR_SIZE / 2,
                top: point.y - INDICATOR_OFFSET,
                backgroundColor: formatHexColor(previewColor),
              },
            ]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  imageFrame: { pointerEvents: 'none' },
  indicator: {
    position: 'absolute',
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: CORNER_RADIUS,
    pointerEvents: 'none',
  },
}));
