import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIdentity } from './AppIdentity';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { BackupSection, useBackupActions } from '../backup';

const NOTICES = [
  {
    icon: Info,
    title: 'An independent tool',
    detail:
      'Not an official Minecraft product. Not approved by or associated with Mojang or Microsoft.',
  },
  {
    icon: ShieldCheck,
    title: 'Your work is private',
    detail:
      'No account, ads or analytics. This app never uploads your skins or packs. Your phone’s own backup may include them.',
  },
  {
    icon: Globe,
    title: 'What uses the internet',
    detail:
      'The Library and Player Lookup use this app’s server. It asks Mojang for the player you look up and keeps the answer for a while, but not who asked.',
  },
];

export function AboutSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const backupActions = useBackupActions();

  function dismissUnlessBusy(): void {
    if (!backupActions.status?.progress) onDismiss();
  }

  return (
    <Sheet title="About" onDismiss={dismissUnlessBusy}>
      <AppIdentity />
      <BackupSection {...backupActions} />
      {NOTICES.map(({ icon, title, detail }) => (
        <View key={title} style={styles.notice}>
          <Icon source={icon} color="textMuted" size={20} />
          <View style={styles.noticeTexts}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.xs },
  noticeTexts: { flex: 1 },
});
