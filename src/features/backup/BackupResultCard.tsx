import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share2 from 'lucide-react-native/icons/share-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BackupActions, BackupResult } from './useBackupActions';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../ui/theme';

interface BackupResultCardProps {
  result: BackupResult;
  onExport: BackupActions['exportFile'];
}

export function BackupResultCard({
  result: { title, detail, isWarning, file },
  onExport,
}: BackupResultCardProps): ReactElement {
  const styles = useStyles();
  const surfaceStyle = isWarning ? styles.warningSurface : styles.successSurface;
  const successIcon = file ? FileArchive : CircleCheck;
  return (
    <View style={surfaceStyle}>
      <Banner
        title={title}
        detail={detail}
        icon={isWarning ? TriangleAlert : successIcon}
        style={surfaceStyle}
      />
      {file && (
        <View style={styles.actions}>
          <Button
            label="Save to device"
            icon={Download}
            isCompact
            style={styles.action}
            onPress={() => onExport('saveFile', file)}
          />
          <Button
            label="Share"
            icon={Share2}
            isCompact
            style={styles.action}
            onPress={() => onExport('shareFile', file)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  successSurface: { borderRadius: CORNER_RADIUS, backgroundColor: colors.tile },
  warningSurface: { borderRadius: CORNER_RADIUS, backgroundColor: colors.warningSurface },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingTop: 0,
  },
  action: { flexGrow: 1 },
}));
