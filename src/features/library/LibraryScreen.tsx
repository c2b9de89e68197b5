import { router, useIsFocused } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { describeLibraryError } from './describeLibraryError';
import { SearchableGrid } from './SearchableGrid';
import { type LibraryIndex, useLibraryIndex } from './useLibraryIndex';
import { isConnectionError } from '../../sources/isConnectionError';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { HeaderTaskButton } from '../../ui/HeaderTaskButton';
import type { IconSource } from '../../ui/Icon';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { AboutButton } from '../about';

interface Notice {
  icon: IconSource;
  title: string;
  detail?: string;
}

const SLOW_NOTICE: Notice = { icon: Hourglass, title: 'This is taking a while' };
const EMPTY_NOTICE: Notice = {
  icon: LayoutGrid,
  title: 'The library is empty',
  detail: 'Check back later, or make a skin of your own.',
};

function getNotice({ error, isSlow }: LibraryIndex): Notice | null {
  if (isSlow) return SLOW_NOTICE;
  if (!error) return null;
  return { ...describeLibraryError(error), icon: isConnectionError(error) ? WifiOff : CloudOff };
}

function LibraryContent({ index }: { index: LibraryIndex }): ReactElement {
  const { skins, error, isSlow, refreshedAtMs, refreshIndex } = index;
  const isFocused = useIsFocused();
  const notice = getNotice(index);
  const isRefreshing = index.isRefreshing && !isSlow;
  const retryAction = { label: 'Retry', isBusy: isRefreshing, onPress: refreshIndex };

  if (skins?.length) {
    return (
      <>
        {notice && (
          <Banner
            icon={notice.icon}
            title={notice.title}
            action={retryAction}
            style={styles.banner}
          />
        )}
        <SearchableGrid
          skins={skins}
          canDownload={isFocused && !error}
          refreshedAtMs={refreshedAtMs}
          isRefreshing={isRefreshing}
          onRefresh={refreshIndex}
        />
      </>
    );
  }
  if (isSlow) {
    return (
      <LoadingState>
        <Text color="textMuted">{SLOW_NOTICE.title}</Text>
        <Button {...retryAction} />
      </LoadingState>
    );
  }
  if (!skins && !notice) return <LoadingState />;
  return (
    <EmptyState {...(notice ?? EMPTY_NOTICE)}>
      <Button variant="primary" {...retryAction} />
      <Button label="Make a skin" onPress={() => router.navigate('/skins')} />
    </EmptyState>
  );
}

export function LibraryScreen(): ReactElement {
  const index = useLibraryIndex();
  const isReloading = index.isRefreshing || (index.isSlow && Boolean(index.skins?.length));
  return (
    <Screen
      avoidsKeyboard
      header={
        <Header title="Library">
          <HeaderTaskButton
            icon={RefreshCw}
            label="Refresh"
            isBusy={isReloading}
            onPress={index.refreshIndex}
          />
          <AboutButton />
        </Header>
      }
    >
      <LibraryContent index={index} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
});
