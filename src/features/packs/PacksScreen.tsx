import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PackCard } from './PackCard';
import { usePackImport } from './usePackImport';
import { usePackList } from './usePackList';
import { usePackMenu } from './usePackMenu';
import { useServices } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CARD_MARGIN_DP } from '../../ui/Card';
import { describeError } from '../../ui/describeError';
import { EmptyState } from '../../ui/EmptyState';
import { FloatingButton } from '../../ui/FloatingButton';
import { formatCount } from '../../ui/formatting';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { LoadingState } from '../../ui/LoadingState';
import { ProgressOverlay } from '../../ui/ProgressOverlay';
import { FLOATING_ACTION_CLEARANCE, Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import { useTask } from '../../ui/useTask';
import { AboutButton } from '../about';

const MIN_CARD_WIDTH_DP = 320;

export function PacksScreen(): ReactElement {
  const { packRepository } = useServices();
  const { width } = useWindowDimensions();
  const { data, error, mutate } = usePackList();
  const { status, runTask } = useTask();
  const { pickPackFile, importOverlays } = usePackImport();
  const { openPackMenu, packSheet } = usePackMenu(runTask);
  const isEmpty = data?.items.length === 0 && data.damagedCount === 0;

  const createDraft = (): Promise<void> =>
    runTask('Creating', async () =>
      router.navigate(`/packs/${await packRepository.createDraft()}`),
    );

  function renderContent(): ReactElement {
    if (error) {
      return (
        <EmptyState icon={TriangleAlert} {...describeError(error)}>
          <Button label="Retry" onPress={() => void mutate()} />
        </EmptyState>
      );
    }
    if (!data) return <LoadingState />;
    if (isEmpty) {
      return (
        <EmptyState
          icon={Package}
          title="No packs yet"
          detail="Put your skins in a pack to wear them in Bedrock Edition."
        >
          <Button variant="primary" icon={Plus} label="New pack" onPress={createDraft} />
          <Button icon={FolderOpen} label="Open .mcpack" onPress={pickPackFile} />
        </EmptyState>
      );
    }
    return (
      <FlashList
        data={data.items}
        numColumns={Math.max(1, Math.floor(width / MIN_CARD_WIDTH_DP))}
        keyExtractor={(pack) => pack.id}
        renderItem={({ item }) => (
          <PackCard
            pack={item}
            onPress={() => router.navigate(`/packs/${item.id}`)}
            onOpenMenu={() => openPackMenu(item)}
          />
        )}
        // The default follows the first visible card, which would hide a pack inserted before it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          data.damagedCount > 0 ? (
            <Banner
              title={`${formatCount(data.damagedCount, 'damaged pack')} hidden`}
              detail="Nothing was deleted. A backup may have a good copy."
              style={styles.notice}
            />
          ) : null
        }
      />
    );
  }

  return (
    <Screen
      header={
        <Header title="Packs">
          {data && !isEmpty && (
            <IconButton
              icon={FolderOpen}
              label="Open .mcpack"
              color="onMat"
              onPress={pickPackFile}
            />
          )}
          <AboutButton />
        </Header>
      }
      floatingAction={data && !isEmpty && <FloatingButton label="New pack" onPress={createDraft} />}
    >
      {renderContent()}
      {packSheet}
      {importOverlays}
      <ProgressOverlay status={status} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.lg - CARD_MARGIN_DP, paddingBottom: FLOATING_ACTION_CLEARANCE },
  notice: { margin: CARD_MARGIN_DP },
});
