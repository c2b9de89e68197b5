import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type Ref, useCallback, useRef } from 'react';
import { Platform, RefreshControl, StyleSheet } from 'react-native';

import { BrowserRefreshControl } from './BrowserRefreshControl';
import type { DownloadPolicy, ThumbnailLoader } from './createThumbnailLoader';
import { LibraryCard } from './LibraryCard';
import type { LibrarySkin } from '../../core/contracts/librarySkin';
import { CARD_MARGIN_DP } from '../../ui/Card';
import { SPACING, useTheme } from '../../ui/theme';
import { useSkinGridLayout } from '../../ui/useSkinGridLayout';

interface LibraryGridProps extends DownloadPolicy {
  skins: LibrarySkin[];
  thumbnailLoader: ThumbnailLoader;
  isRefreshing: boolean;
  onRefresh: () => void;
  ref: Ref<FlashListRef<LibrarySkin>>;
}

export function LibraryGrid({
  skins,
  thumbnailLoader,
  canDownload,
  refreshedAtMs,
  isRefreshing,
  onRefresh,
  ref,
}: LibraryGridProps): ReactElement {
  const { colors } = useTheme();
  const { columnCount, tileHeight } = useSkinGridLayout();
  const scrollOffsetRef = useRef(0);

  const renderCard = useCallback<ListRenderItem<LibrarySkin>>(
    ({ item }) => (
      <LibraryCard
        skin={item}
        tileHeight={tileHeight}
        thumbnailLoader={thumbnailLoader}
        canDownload={canDownload}
        refreshedAtMs={refreshedAtMs}
      />
    ),
    [tileHeight, thumbnailLoader, canDownload, refreshedAtMs],
  );

  const isBrowser = Platform.OS === 'web';
  const refreshProps = { refreshing: isRefreshing, onRefresh };
  return (
    <FlashList
      ref={ref}
      testID="library-grid"
      data={skins}
      numColumns={columnCount}
      keyExtractor={(skin) => skin.id}
      renderItem={renderCard}
      // Anchoring would hide newly approved skins above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // The browser treats the scroll to the top after a keystroke as a drag.
      keyboardDismissMode={isBrowser ? 'none' : 'on-drag'}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      refreshControl={
        isBrowser ? (
          <BrowserRefreshControl {...refreshProps} scrollOffsetRef={scrollOffsetRef} />
        ) : (
          <RefreshControl
            {...refreshProps}
            tintColor={colors.selected}
            colors={[colors.selected]}
            progressBackgroundColor={colors.surface}
          />
        )
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg - CARD_MARGIN_DP,
    paddingBottom: SPACING.lg - CARD_MARGIN_DP,
  },
});
