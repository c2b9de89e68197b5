import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type Ref, useCallback, useRef } from 'react';
import { Platform, RefreshControl, StyleSheet, useWindowDimensions } from 'react-native';

import { BrowserRefreshControl } from './BrowserRefreshControl';
import type { DownloadPolicy, ThumbnailLoader } from './createThumbnailLoader';
import { LibraryCard } from './LibraryCard';
import type { LibrarySkin } from '../../core/contracts/librarySkin';
import { CARD_MARGIN_DP } from '../../ui/Card';
import { MAX_CONTENT_WIDTH, SPACING, useTheme } from '../../ui/theme';

const PREFERRED_COLUMN_WIDTH_DP = 185;
const TILE_HEIGHT_TO_COLUMN_WIDTH = 1.1;
/** Keeps a whole card in view on a phone in landscape. */
const MAX_TILE_HEIGHT_TO_WINDOW_HEIGHT = 0.33;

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
  const { width, height } = useWindowDimensions();
  const scrollOffsetRef = useRef(0);
  const maxTileHeight =
    width > MAX_CONTENT_WIDTH ? height * MAX_TILE_HEIGHT_TO_WINDOW_HEIGHT : Infinity;
  const columnCount = Math.max(2, Math.round(width / PREFERRED_COLUMN_WIDTH_DP));
  const tileHeight = Math.round(
    Math.min((width / columnCount) * TILE_HEIGHT_TO_COLUMN_WIDTH, maxTileHeight),
  );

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
