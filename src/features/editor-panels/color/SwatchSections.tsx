import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ColorSwatch } from './ColorSwatch';
import type { Color } from '../../../core/skin/types';
import { Text } from '../../../ui/Text';
import { MIN_TARGET_SIZE, SPACING } from '../../../ui/theme';

/** One ramp per row. */
const COLUMN_COUNT = 6;

export interface SwatchSection {
  title: string;
  colors: readonly Color[];
}

interface SwatchSectionsProps {
  /** Called once, so that no swatch moves under the finger. */
  createSections: () => SwatchSection[];
  color: Color;
  height: number;
  onChange: (color: Color) => void;
}

export function SwatchSections({
  createSections,
  color,
  height,
  onChange,
}: SwatchSectionsProps): ReactElement {
  const [sections] = useState(createSections);
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedSection = sections.find(({ colors }) => colors.includes(color));

  const centerSelectedRow = (sectionY: number): void => {
    if (!selectedSection) return;
    const rowIndex = Math.floor(selectedSection.colors.indexOf(color) / COLUMN_COUNT);
    const y = Math.max(0, sectionY + (rowIndex + 1) * MIN_TARGET_SIZE - height / 2);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      style={{ height }}
      contentContainerStyle={styles.sections}
    >
      {sections.map(({ title, colors }) => (
        <View
          key={title}
          onLayout={({ nativeEvent }) => {
            if (title === selectedSection?.title) centerSelectedRow(nativeEvent.layout.y);
          }}
        >
          <Text variant="smallLabel" color="textMuted">
            {title}
          </Text>
          {colors.length === 0 ? (
            <Text variant="caption">Colors appear here as you paint.</Text>
          ) : (
            <View role="radiogroup" aria-label={title} style={styles.grid}>
              {colors.map((swatchColor) => (
                <ColorSwatch
                  key={swatchColor}
                  color={swatchColor}
                  isChecked={swatchColor === color}
                  onPress={() => onChange(swatchColor)}
                  style={styles.swatch}
                />
              ))}
            </View>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Rounded down, so that a row never wraps early.
  swatch: { width: `${99.9 / COLUMN_COUNT}%` },
});
