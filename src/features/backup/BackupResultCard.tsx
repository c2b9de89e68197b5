import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BackupResult } from './useBackupActions';
import { Banner } from '../../ui/Banner';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../ui/theme';
import { ExportButtons } from '../file-export';

interface BackupResultCardProps {
  result: BackupResult;
}

export function BackupResultCard({
  result: { title, detail, isWarning, file },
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
          <ExportButtons getFile={() => file} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  successSurface: { borderRadius: CORNER_RADIUS, backgroundColor: colors.tile },
  warningSurface: { borderRadius: CORNER_RADIUS, backgroundColor: colors.warningSurface },
  actions: { padding: SPACING.md, paddingTop: 0 },
}));
