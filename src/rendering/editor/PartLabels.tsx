import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { projectPosition } from '../../core/camera/cameraView';
import type { EditorCameras } from '../../core/camera/EditorCameras';
import { getPartUvRect, getTexturePlanePosition } from '../../core/geometry/modelGeometry';
import { BODY_PARTS, type BodyPart, type Layer, type SkinModel } from '../../core/skin/types';
import { getBoxSize } from '../../core/skin/uvLayout';
import { BODY_PART_LABELS } from '../../ui/skinLabels';
import { Text } from '../../ui/Text';

interface PartLabelsProps {
  cameras: EditorCameras;
  model: SkinModel;
  layer: Layer;
}

/** The side of a label at its largest. It is only scaled down, which keeps the text sharp. */
const LABEL_SIZE_DP = 39;

/** Lies in the unmapped square at the top left of the part, where it covers no paintable pixel. */
function PartLabel({
  cameras,
  model,
  layer,
  bodyPart,
}: PartLabelsProps & { bodyPart: BodyPart }): ReactElement {
  const transform = useSharedValue({ x: 0, y: 0, scale: 0 });

  useEffect(() => {
    const { x, y } = getPartUvRect(model, layer, bodyPart);
    const { depth } = getBoxSize(bodyPart, model);
    const center = getTexturePlanePosition(x + depth / 2, y + depth / 2);
    return cameras.subscribe((view) => {
      const scale = Math.min(1, (depth * view.scale) / LABEL_SIZE_DP);
      transform.set({ ...projectPosition(view, center), scale });
    });
  }, [cameras, model, layer, bodyPart, transform]);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View style={[styles.label, animatedStyle]}>
      <Text variant="label" color="onMat" allowFontScaling={false} style={styles.text}>
        {BODY_PART_LABELS[bodyPart]}
      </Text>
    </Animated.View>
  );
}

/** Names the body parts of the active layer on the 2D texture, and follows the camera. */
export function PartLabels(props: PartLabelsProps): ReactElement {
  return (
    <View aria-hidden style={styles.overlay}>
      {BODY_PARTS.map((bodyPart) => (
        <PartLabel key={bodyPart} {...props} bodyPart={bodyPart} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    left: -LABEL_SIZE_DP / 2,
    top: -LABEL_SIZE_DP / 2,
    width: LABEL_SIZE_DP,
    height: LABEL_SIZE_DP,
    justifyContent: 'center',
  },
  text: { fontSize: 16, lineHeight: 17, textAlign: 'center', userSelect: 'none' },
});
