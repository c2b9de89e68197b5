import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { getPackTitle } from './getPackTitle';
import { describeImportOutcome, listImportChanges } from './importDescriptions';
import { PackCover } from './PackCover';
import type { CopyReason } from '../../core/pack/packIdentity';
import type { ParsedMcpack } from '../../core/pack/parseMcpack';
import { COVER_ENTRY_COUNT } from '../../core/pack/types';
import { createExportedPixels } from '../../core/skin/exportedPixels';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/formatting';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../ui/theme';
import { TextureThumbnail } from '../thumbnails';

interface ImportSummarySheetProps {
  parsed: ParsedMcpack;
  copyReason: CopyReason | null;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ImportSummarySheet({
  parsed,
  copyReason,
  onConfirm,
  onDismiss,
}: ImportSummarySheetProps): ReactElement {
  const styles = useStyles();
  const { entries, creator } = parsed.pack;
  const changes = useMemo(() => listImportChanges(parsed), [parsed]);
  const coverTextures = useMemo(
    () =>
      entries
        .slice(0, COVER_ENTRY_COUNT)
        .map((entry) => ({ pixels: createExportedPixels(entry), model: entry.model })),
    [entries],
  );
  const canImport = entries.length > 0;

  return (
    <Sheet
      title={getPackTitle(parsed.pack)}
      onDismiss={onDismiss}
      footer={
        canImport ? (
          <Button
            variant="primary"
            label={copyReason ? 'Import as a copy' : 'Import pack'}
            onPress={onConfirm}
          />
        ) : (
          <Button label="Done" onPress={onDismiss} />
        )
      }
    >
      {canImport && (
        <PackCover
          entries={coverTextures}
          renderThumbnail={(texture, style) => <TextureThumbnail texture={texture} style={style} />}
        />
      )}
      <View style={styles.texts}>
        <Text variant="label">
          {canImport
            ? formatCount(entries.length, 'skin') + (creator && ` by ${creator}`)
            : 'Nothing to import'}
        </Text>
        <Text color="textMuted">
          {canImport
            ? describeImportOutcome(copyReason)
            : 'This pack has no skin that the app can open.'}
        </Text>
      </View>
      {changes.map(({ title, lines }) => (
        <View key={title} style={[styles.texts, styles.change]}>
          <Text role="heading" variant="label">
            {title}
          </Text>
          <Text variant="caption">{lines.map((line) => `• ${line}`).join('\n')}</Text>
        </View>
      ))}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  texts: { gap: SPACING.xs },
  change: {
    padding: SPACING.md,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.warningSurface,
  },
}));
