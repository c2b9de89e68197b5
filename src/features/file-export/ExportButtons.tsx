import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeSaveOutcome } from './describeSaveOutcome';
import type { OutputFile } from '../../platform/types';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { useSnackbar } from '../../ui/Snackbar';
import { SPACING } from '../../ui/theme';
import { useTask } from '../../ui/useTask';

const EXPORT_ACTIONS = [
  { label: 'Share', icon: Share2, method: 'shareFile' },
  { label: 'Save to device', icon: Download, method: 'saveFile' },
] as const;

type ExportMethod = (typeof EXPORT_ACTIONS)[number]['method'];

interface ExportButtonsProps {
  getFile: () => OutputFile;
  /** The main action of a sheet. Without one, the buttons are compact. */
  primaryMethod?: ExportMethod;
  /** Not called after a failure or a cancellation. */
  onExported?: () => void;
}

export function ExportButtons({
  getFile,
  primaryMethod,
  onExported,
}: ExportButtonsProps): ReactElement {
  const { fileExporter } = useServices();
  const showSnackbar = useSnackbar();
  const { status, runTask } = useTask();

  async function exportFile(method: ExportMethod): Promise<void> {
    const outcome = await fileExporter[method](getFile());
    if (outcome === 'cancelled') return;
    onExported?.();
    showSnackbar(describeSaveOutcome(outcome));
  }

  return (
    <View style={styles.row}>
      {EXPORT_ACTIONS.map(({ label, icon, method }) => (
        <Button
          key={method}
          label={label}
          icon={icon}
          variant={method === primaryMethod ? 'primary' : 'secondary'}
          isCompact={!primaryMethod}
          isBusy={status?.label === label}
          onPress={() => runTask(label, () => exportFile(method))}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
