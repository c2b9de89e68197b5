import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupResultCard } from './BackupResultCard';
import { type BackupActions, TASK_LABELS } from './useBackupActions';
import { Button } from '../../ui/Button';
import { ProgressOverlay } from '../../ui/ProgressOverlay';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

export function BackupSection({
  status,
  result,
  createBackup,
  restoreBackup,
}: BackupActions): ReactElement {
  return (
    <View style={styles.section}>
      {result ? (
        <BackupResultCard result={result} />
      ) : (
        <Text>
          Your skins and packs live on this device. A backup keeps them safe and moves them to a new
          one.
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          variant="primary"
          label="Back up everything"
          icon={Archive}
          isBusy={status?.label === TASK_LABELS.backup}
          onPress={createBackup}
        />
        <Button
          label="Restore a backup"
          icon={ArchiveRestore}
          isBusy={status?.label === TASK_LABELS.restore}
          onPress={restoreBackup}
        />
      </View>
      <ProgressOverlay status={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  buttons: { gap: SPACING.sm },
});
