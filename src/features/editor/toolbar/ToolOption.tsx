import type { ReactElement } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';

import type { ToolOptionKey } from './toolControls';
import { BRUSH_SIZES, type EditorSettings } from '../../../core/editor/editorSettings';
import { SegmentedControl, type SegmentOption } from '../../../ui/SegmentedControl';
import { useEditorActions, useSetting } from '../session/sessionHooks';

interface OptionGroup<Value> {
  label: string;
  options: SegmentOption<Value>[];
}

const OPTION_GROUPS: { [Key in ToolOptionKey]: OptionGroup<EditorSettings[Key]> } = {
  brushSize: {
    label: 'Size',
    options: BRUSH_SIZES.map((size) => ({
      value: size,
      label: String(size),
      accessibilityLabel: `Size ${size}`,
      squareSize: size * 4,
    })),
  },
  fillScope: {
    label: 'What to fill',
    options: [
      { value: 'area', label: 'Area', accessibilityLabel: 'Connected area' },
      { value: 'face', label: 'Side', accessibilityLabel: 'Whole side' },
      { value: 'bodyPart', label: 'Part', accessibilityLabel: 'Whole body part' },
      { value: 'color', label: 'Color', accessibilityLabel: 'Same color everywhere' },
    ],
  },
  shadeDirection: {
    label: 'Shading',
    options: [
      { value: 'lighten', label: 'Light', accessibilityLabel: 'Lighten' },
      { value: 'darken', label: 'Dark', accessibilityLabel: 'Darken' },
    ],
  },
  noiseVariation: {
    label: 'Variation',
    options: [
      { value: 'low', label: 'Soft' },
      { value: 'medium', label: 'Mid' },
      { value: 'high', label: 'Rough' },
    ],
  },
};

/** Fits five letters, and leaves the rest of a shared row to the palette. */
const SEGMENT_WIDTH_DP = 46;

export function getCompactWidth(optionKey: ToolOptionKey): number {
  return OPTION_GROUPS[optionKey].options.length * SEGMENT_WIDTH_DP;
}

interface ToolOptionProps {
  optionKey: ToolOptionKey;
  style?: StyleProp<ViewStyle>;
}

export function ToolOption({ optionKey, style }: ToolOptionProps): ReactElement {
  const selectedValue = useSetting(optionKey);
  const { updateSettings } = useEditorActions();
  return (
    <SegmentedControl
      {...OPTION_GROUPS[optionKey]}
      isDense
      value={selectedValue}
      onChange={(value) => updateSettings({ [optionKey]: value })}
      style={style}
    />
  );
}
