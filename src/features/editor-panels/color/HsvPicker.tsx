// Must precede the picker, which otherwise defines the browser's setImmediate as setTimeout.
// JSZip schedules every step with it, and would take ten times as long.
import 'setimmediate';

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { formatHexColor, parseHexColor } from '../../../core/color/hexColor';
import type { Color } from '../../../core/skin/types';
import { CORNER_RADIUS, MIN_TARGET_SIZE, SPACING } from '../../../ui/theme';

interface HsvPickerProps {
  color: Color;
  height: number;
  /** Called on each move of the finger, which covers the thumb's own color. */
  onPreview: (hexColor: string) => void;
  /** Called when the finger lifts. */
  onChange: (color: Color) => void;
}

export function HsvPicker({ color, height, onPreview, onChange }: HsvPickerProps): ReactElement {
  return (
    <ColorPicker
      value={formatHexColor(color)}
      onChangeJS={({ hex }) => onPreview(hex)}
      onCompleteJS={({ hex }) => onChange(parseHexColor(hex) ?? color)}
      sliderThickness={MIN_TARGET_SIZE}
      thumbSize={28}
      thumbAnimationDuration={0}
      style={styles.picker}
    >
      <Panel1
        accessibilityLabel="Saturation and brightness"
        style={{ height: height - MIN_TARGET_SIZE - SPACING.md, borderRadius: CORNER_RADIUS }}
      />
      <HueSlider boundedThumb accessibilityLabel="Hue" style={styles.slider} />
    </ColorPicker>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  slider: { borderRadius: CORNER_RADIUS },
});
