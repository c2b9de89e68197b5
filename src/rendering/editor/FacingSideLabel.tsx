import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { SideLabels } from './sideLabels';
import { getFacingSide } from '../../core/camera/cameraView';
import type { EditorCameras } from '../../core/camera/EditorCameras';
import { FACE_SIDES } from '../../core/skin/types';
import { Text } from '../../ui/Text';

const LINE_HEIGHT_DP = 18;

interface FacingSideLabelProps {
  cameras: EditorCameras;
  labels: SideLabels;
}

/** Names the side that faces the camera. Translating a clipped column avoids a React render. */
export function FacingSideLabel({ cameras, labels }: FacingSideLabelProps): ReactElement {
  const sideIndex = useSharedValue(FACE_SIDES.indexOf('front'));
  useEffect(
    () => cameras.subscribe((view) => sideIndex.set(FACE_SIDES.indexOf(getFacingSide(view)))),
    [cameras, sideIndex],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -sideIndex.get() * LINE_HEIGHT_DP }],
  }));
  return (
    <View aria-hidden style={styles.frame}>
      <Animated.View style={animatedStyle}>
        {FACE_SIDES.map((side) => (
          <Text key={side} variant="smallLabel" allowFontScaling={false} style={styles.text}>
            {labels[side]}
          </Text>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: LINE_HEIGHT_DP, overflow: 'hidden' },
  text: { height: LINE_HEIGHT_DP, lineHeight: LINE_HEIGHT_DP, textAlign: 'center' },
});
