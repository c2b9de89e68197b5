import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createExportedPixels, listUnpaintedPixelIndices } from '../../core/skin/exportedPixels';
import { encodeSkinPng } from '../../core/skin/skinPng';
import type { SkinTexture } from '../../core/skin/types';
import { fillUnpaintedPixels } from '../../core/skinEdits/fillUnpaintedPixels';
import { Banner } from '../../ui/Banner';
import { formatCount } from '../../ui/formatting';
import { ModelBadge } from '../../ui/ModelBadge';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, SPACING } from '../../ui/theme';
import { ExportButtons } from '../file-export';
import { TextureThumbnail } from '../thumbnails';

interface ExportSkinSheetProps {
  name: string;
  /** A snapshot that does not change in place. */
  texture: SkinTexture;
  /** Receives the result of "Fill", which otherwise changes only the exported file. */
  onFill?: (texture: SkinTexture) => void;
  onDismiss: () => void;
}

/**
 * Shows a skin as it will be exported, with "Save to device" and "Share". It closes when either
 * succeeds, and stays open after a failure so that the other can be used.
 */
export function ExportSkinSheet({
  name,
  texture,
  onFill,
  onDismiss,
}: ExportSkinSheetProps): ReactElement {
  const tileHeight = Math.min(240, useWindowDimensions().height * 0.28);
  const [filledTexture, setFilledTexture] = useState<SkinTexture | null>(null);
  const { pixels, model } = filledTexture ?? texture;
  const exportedPixels = useMemo(() => createExportedPixels({ pixels, model }), [pixels, model]);
  const unpaintedCount = listUnpaintedPixelIndices({ pixels, model }).length;

  function fillPixels(): void {
    const result = fillUnpaintedPixels(texture);
    setFilledTexture(result);
    onFill?.(result);
  }

  return (
    <Sheet
      title="Export PNG"
      onDismiss={onDismiss}
      footer={
        <ExportButtons
          getFile={() => ({ name: `${name}.png`, bytes: encodeSkinPng(pixels, model) })}
          primaryMethod="saveFile"
          onExported={onDismiss}
        />
      }
    >
      <View style={styles.summary}>
        <TextureThumbnail
          texture={{ pixels: exportedPixels, model }}
          style={[styles.tile, { height: tileHeight }]}
        />
        <View style={styles.details}>
          <Text variant="title" numberOfLines={3} style={styles.name}>
            {name}
          </Text>
          <ModelBadge model={model} />
          <Text variant="caption" color="textMuted">
            64 × 64 PNG
          </Text>
          {filledTexture && !onFill && (
            <Text role="status" variant="caption" color="textMuted">
              Filled in this file only
            </Text>
          )}
        </View>
      </View>
      {unpaintedCount > 0 && (
        <Banner
          title={formatCount(unpaintedCount, 'unpainted pixel')}
          detail="These usually turn black in the game."
          action={{ label: 'Fill', onPress: fillPixels }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  tile: { aspectRatio: 0.75, borderRadius: CORNER_RADIUS },
  details: { flex: 1, alignItems: 'flex-start', gap: SPACING.sm },
  name: { alignSelf: 'stretch' },
});
