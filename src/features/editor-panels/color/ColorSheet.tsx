import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { HexField } from './HexField';
import { HsvPicker } from './HsvPicker';
import { type SwatchSection, SwatchSections } from './SwatchSections';
import { COLOR_RAMPS } from '../../../core/color/colorRamps';
import { formatHexColor } from '../../../core/color/hexColor';
import { listSkinColors } from '../../../core/color/listSkinColors';
import type { Color, SkinTexture } from '../../../core/skin/types';
import type { ImageOrigin } from '../../../platform/types';
import { Button } from '../../../ui/Button';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Sheet } from '../../../ui/Sheet';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../../ui/theme';
import { ReferenceOriginSheet } from '../reference/ReferenceOriginSheet';

const MAX_SKIN_COLOR_COUNT = 60;

const TAB_OPTIONS = [
  { value: 'hsv', label: 'Mix' },
  { value: 'presets', label: 'Presets' },
  { value: 'used', label: 'My colors' },
] as const;

export type ColorTab = (typeof TAB_OPTIONS)[number]['value'];

function createPresetSections(): SwatchSection[] {
  return [
    { title: 'Skin tones', colors: COLOR_RAMPS.skinTones.flat() },
    { title: 'Hair', colors: COLOR_RAMPS.hair.flat() },
    { title: 'Cloth', colors: COLOR_RAMPS.cloth.flat() },
  ];
}

interface ColorFormProps {
  /** The initial color. The form keeps the current one, because it renders inside a sheet. */
  color: Color;
  recentColors: readonly Color[];
  texture: SkinTexture;
  tab: ColorTab;
  onChange: (color: Color) => void;
  onTabChange: (tab: ColorTab) => void;
}

interface ColorSheetProps extends ColorFormProps {
  dockedWidth: number | undefined;
  onOpenReference: (origin: ImageOrigin) => void;
  onHeightChange: (height: number) => void;
  onDismiss: () => void;
}

export function ColorSheet({
  dockedWidth,
  onOpenReference,
  onHeightChange,
  onDismiss,
  ...formProps
}: ColorSheetProps): ReactElement {
  const [isChoosingOrigin, setIsChoosingOrigin] = useState(false);
  if (isChoosingOrigin)
    return <ReferenceOriginSheet onChoose={onOpenReference} onDismiss={onDismiss} />;
  return (
    <Sheet
      title="Color"
      hasScrim={false}
      dockedWidth={dockedWidth}
      onHeightChange={onHeightChange}
      onDismiss={onDismiss}
    >
      <ColorForm
        {...formProps}
        onSubmit={onDismiss}
        onRequestReference={() => {
          setIsChoosingOrigin(true);
          onHeightChange(0);
        }}
      />
    </Sheet>
  );
}

function ColorForm({
  color: initialColor,
  recentColors,
  texture,
  tab,
  onChange,
  onTabChange,
  onSubmit,
  onRequestReference,
}: ColorFormProps & { onSubmit: () => void; onRequestReference: () => void }): ReactElement {
  const styles = useStyles();
  const [color, setColor] = useState(initialColor);
  const previewColor = useSharedValue(formatHexColor(color));
  useEffect(() => previewColor.set(formatHexColor(color)), [previewColor, color]);
  const previewStyle = useAnimatedStyle(() => ({ backgroundColor: previewColor.get() }));
  const tabProps = {
    color,
    height: useWindowDimensions().height < 700 ? 140 : 216,
    onChange: (nextColor: Color) => {
      setColor(nextColor);
      onChange(nextColor);
    },
  };
  const swatchProps = {
    ...tabProps,
    onChange: (nextColor: Color) => {
      onChange(nextColor);
      onSubmit();
    },
  };
  const createUsedSections = (): SwatchSection[] => [
    { title: 'Recent', colors: recentColors },
    { title: 'In this skin', colors: listSkinColors(texture, MAX_SKIN_COLOR_COUNT) },
  ];

  return (
    <>
      <View style={styles.row}>
        <Animated.View style={[styles.preview, previewStyle]} />
        <HexField color={color} onChange={tabProps.onChange} onSubmit={onSubmit} />
        <Button
          label="Reference"
          icon={ImagePlus}
          isCompact
          onPress={onRequestReference}
          style={styles.button}
        />
      </View>
      <SegmentedControl
        label="Color source"
        options={TAB_OPTIONS}
        value={tab}
        onChange={onTabChange}
      />
      {tab === 'hsv' && (
        <HsvPicker {...tabProps} onPreview={(hexColor) => previewColor.set(hexColor)} />
      )}
      {tab === 'presets' && (
        <SwatchSections {...swatchProps} createSections={createPresetSections} />
      )}
      {tab === 'used' && <SwatchSections {...swatchProps} createSections={createUsedSections} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  preview: {
    flexShrink: 1,
    width: 46,
    height: 46,
    borderWidth: 1,
    borderColor: colors.swatchEdge,
    borderRadius: CORNER_RADIUS,
  },
  button: { minHeight: 46, paddingHorizontal: SPACING.sm },
}));
