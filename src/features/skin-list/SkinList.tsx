import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { SkinCard } from './SkinCard';
import type { SkinSelection } from './skinSelection';
import type { SkinSummary } from '../../core/skin/localSkin';
import { useServices } from '../../services/useServices';
import { useStoredData } from '../../services/useStoredData';
import type { SkinSortOrder } from '../../storage/skinRepository';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CARD_MARGIN_DP } from '../../ui/Card';
import { describeError } from '../../ui/describeError';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount } from '../../ui/formatting';
import { LoadingState } from '../../ui/LoadingState';
import { SearchField } from '../../ui/SearchField';
import { SPACING } from '../../ui/theme';
import { useSkinGridLayout } from '../../ui/useSkinGridLayout';

const INITIAL_ROW_LIMIT = 40;

interface SkinListProps {
  searchText: string;
  onChangeSearchText: (text: string) => void;
  sortOrder?: SkinSortOrder;
  excludedSkinId?: string;
  /** Makes the cards checkboxes. */
  selection?: SkinSelection;
  /** Controls beside the search field. */
  toolbar?: ReactNode;
  /** Replaces the list while there is no skin to search. */
  emptyState: ReactNode;
  /** The container's maximum width, if it is narrower than the window. */
  maxWidth?: number;
  bottomPadding?: number;
  onPressSkin: (skin: SkinSummary) => void;
  onOpenSkinMenu?: (skin: SkinSummary) => void;
}

/** A searchable grid of local skins, which reads more rows as it scrolls. */
export function SkinList({
  searchText,
  onChangeSearchText,
  sortOrder,
  excludedSkinId,
  selection,
  toolbar,
  emptyState,
  maxWidth,
  bottomPadding = SPACING.sm,
  onPressSkin,
  onOpenSkinMenu,
}: SkinListProps): ReactElement {
  const { skinRepository } = useServices();
  const { columnCount, tileHeight } = useSkinGridLayout(maxWidth);
  const [limit, setLimit] = useState(INITIAL_ROW_LIMIT);
  const { data, error, mutate } = useStoredData(
    ['skinList', searchText, sortOrder, excludedSkinId, limit],
    ['skins'],
    async () => {
      const { items, damagedCount } = await skinRepository.listSkins({
        searchText,
        sortOrder,
        limit,
      });
      const skins = items.filter((skin) => skin.id !== excludedSkinId);
      return { skins, damagedCount, rowCount: items.length + damagedCount, searchText };
    },
  );

  const listRef = useRef<FlashListRef<SkinSummary>>(null);
  const firstSkinId = data?.skins[0]?.id;
  // A skin that was just added or edited becomes the first, which may be out of view.
  useEffect(() => listRef.current?.scrollToTop(), [firstSkinId]);

  if (error) {
    return (
      <EmptyState icon={TriangleAlert} {...describeError(error)}>
        <Button label="Retry" onPress={() => void mutate()} />
      </EmptyState>
    );
  }
  if (!data) return <LoadingState />;

  const damageNotice = data.damagedCount > 0 && (
    <Banner
      title={`${formatCount(data.damagedCount, 'damaged skin')} hidden`}
      detail="Nothing was deleted. A backup may have a good copy."
    />
  );
  if (data.skins.length === 0 && data.searchText === '') {
    return (
      <>
        {damageNotice && <View style={styles.notice}>{damageNotice}</View>}
        {emptyState}
      </>
    );
  }

  function changeSearchText(text: string): void {
    setLimit(INITIAL_ROW_LIMIT);
    onChangeSearchText(text);
  }

  return (
    <FlashList
      ref={listRef}
      data={data.skins}
      numColumns={columnCount}
      keyExtractor={(skin) => skin.id}
      renderItem={({ item }) => (
        <SkinCard
          skin={item}
          tileHeight={tileHeight}
          isSelected={selection?.has(item.id)}
          onPress={onPressSkin}
          onOpenMenu={onOpenSkinMenu}
        />
      )}
      // Doubling keeps the total number of rows read linear in the scroll distance.
      onEndReached={() => data.rowCount === limit && setLimit(2 * limit)}
      onEndReachedThreshold={1}
      // The default follows the first visible card, which would hide a skin inserted before it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // In the browser, `on-drag` also reacts to the scrolling that a search causes.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg - CARD_MARGIN_DP,
        paddingBottom: bottomPadding,
      }}
      ListHeaderComponent={
        <View style={styles.header}>
          <View style={styles.searchRow}>
            <SearchField
              label="Search my skins"
              value={searchText}
              onChangeText={changeSearchText}
              style={styles.searchField}
            />
            {toolbar}
          </View>
          {damageNotice}
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon={SearchX} title="No skins match" detail="Try another name." />
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.lg, paddingBottom: 0 },
  header: { gap: SPACING.md, padding: CARD_MARGIN_DP, paddingTop: SPACING.md },
  searchRow: { flexDirection: 'row', gap: SPACING.xs },
  searchField: { flex: 1 },
});
