import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeAdjustments } from './describeAdjustments';
import type { SkinFileResults } from './readSkinFiles';
import { Button } from '../../ui/Button';
import { describeError } from '../../ui/describeError';
import { formatCount } from '../../ui/formatting';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

interface ImportReportSheetProps {
  results: SkinFileResults;
  onDismiss: () => void;
}

export function ImportReportSheet({
  results: { skins, failures },
  onDismiss,
}: ImportReportSheetProps): ReactElement {
  const adjustments = describeAdjustments(skins);
  return (
    <Sheet
      title={
        skins.length > 0 ? `Imported ${formatCount(skins.length, 'skin')}` : 'Nothing imported'
      }
      onDismiss={onDismiss}
      footer={<Button variant="primary" label="Done" onPress={onDismiss} />}
    >
      {adjustments ? <Text>{adjustments}</Text> : null}
      <Text role="heading" variant="smallLabel" color="textMuted">
        {`${formatCount(failures.length, 'file')} skipped`}
      </Text>
      <View role="list" style={styles.list}>
        {failures.map(({ fileName, error }, index) => {
          const { title, detail } = describeError(error);
          return (
            <View key={index} role="listitem" style={styles.row}>
              <Icon source={FileX} color="danger" />
              <View style={styles.texts}>
                <Text variant="label">{fileName}</Text>
                <Text variant="caption" color="danger">
                  {title}
                </Text>
                <Text variant="caption" color="textMuted">
                  {detail}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
