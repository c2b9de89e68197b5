import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatTag } from './formatTag';
import type { LibraryQuery, LibraryTag } from '../../core/library/librarySearch';
import { Chip } from '../../ui/Chip';
import { SearchField } from '../../ui/SearchField';
import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/theme';

/** Rarer tags are reached through the search field. */
const MAX_CHIP_COUNT = 16;

interface LibraryFiltersProps {
  tags: LibraryTag[];
  query: LibraryQuery;
  onChange: (query: LibraryQuery) => void;
}

export function LibraryFilters({ tags, query, onChange }: LibraryFiltersProps): ReactElement {
  const isWide = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  const chips = [
    { key: null, label: 'All' },
    ...tags.filter((tag, index) => index < MAX_CHIP_COUNT || tag.key === query.tagKey),
  ];
  return (
    <View style={[styles.filters, isWide && styles.wideFilters]}>
      <SearchField
        label="Search by title or tag"
        value={query.searchText}
        onChangeText={(searchText) => onChange({ ...query, searchText })}
        style={isWide ? styles.wideField : styles.field}
      />
      {tags.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          <View role="radiogroup" aria-label="Tag" style={styles.chips}>
            {chips.map(({ key, label }) => (
              <Chip
                key={key ?? ''}
                role="radio"
                label={formatTag(label)}
                isChecked={key === query.tagKey}
                onPress={() => onChange({ ...query, tagKey: key === query.tagKey ? null : key })}
              />
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { rowGap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  wideFilters: { flexDirection: 'row' },
  field: { marginHorizontal: SPACING.lg },
  wideField: { width: 280, marginLeft: SPACING.lg },
  chips: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
