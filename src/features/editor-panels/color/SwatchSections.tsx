import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ColorSwatch } from './ColorSwatch';
import type { Color } from '../../../core/skin/types';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';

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
  return (
    <ScrollView
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      style={{ height }}
      contentContainerStyle={styles.sections}
    >
      {sections.map(({ title, colors }) => (
        <View key={title}>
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
  // One ramp of six colors per row.
  swatch: { width: '16.66%' },
});
