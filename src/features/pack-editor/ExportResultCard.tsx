import CircleCheck from 'lucide-react-native/icons/circle-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { ExportResult } from './usePackExport';
import { formatVersion } from '../../core/pack/packVersion';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { useDoubleTapGuard } from '../../ui/DoubleTapGuard';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../ui/theme';
import { useTask } from '../../ui/useTask';
import { ExportButtons } from '../file-export';

const MAX_HEIGHT_FRACTION = 0.5;

const IMPORT_STEPS = [
  'Open the file with Minecraft.',
  'Go to Dressing Room, then Classic Skins.',
  'Skins not showing? Turn off “Only Allow Trusted Skins” in the game’s settings.',
];

interface ExportResultCardProps {
  result: ExportResult;
  onDismiss: () => void;
}

/** Offers the exported file again, because the game may be missing from the share sheet. */
export function ExportResultCard({
  result: { file, version },
  onDismiss,
}: ExportResultCardProps): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { openFile } = useServices().fileExporter;
  const { runTask } = useTask();
  // A small pack is built before the second tap of a double tap arrives.
  useDoubleTapGuard(true);

  return (
    <View testID="export-result" style={[styles.card, { maxHeight: height * MAX_HEIGHT_FRACTION }]}>
      <View style={styles.titleRow}>
        <Icon source={CircleCheck} color="selected" />
        <Text
          role="status"
          variant="label"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.text}
        >
          {`Version ${formatVersion(version)} is ready`}
        </Text>
        <IconButton icon={X} label="Dismiss" onPress={onDismiss} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.buttons}>
          {openFile && (
            <Button
              variant="primary"
              isCompact
              icon={ExternalLink}
              label="Open in Minecraft"
              onPress={() => runTask('Opening', () => openFile(file))}
            />
          )}
          <ExportButtons getFile={() => file} />
        </View>
        <View role="list" style={styles.steps}>
          {IMPORT_STEPS.map((step, index) => (
            <View key={step} role="listitem" style={styles.step}>
              <Text variant="caption" color="textMuted" style={styles.stepNumber}>
                {index + 1}
              </Text>
              <Text variant="caption" style={styles.text}>
                {step}
              </Text>
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: CORNER_RADIUS, backgroundColor: colors.surfaceMuted },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  text: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.md, paddingTop: 0 },
  buttons: { gap: SPACING.sm },
  steps: { gap: SPACING.xs },
  step: { flexDirection: 'row', gap: SPACING.sm },
  stepNumber: { minWidth: 22, textAlign: 'center' },
}));
