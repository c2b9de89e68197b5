import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { COVER_ENTRY_COUNT } from '../../core/pack/types';
import { ThumbnailTile } from '../../ui/ThumbnailTile';

interface PackCoverProps<Entry> {
  entries: Entry[];
  renderThumbnail: (entry: Entry, style: ViewStyle) => ReactElement;
}

/** A row of a pack's first entries, filled up with empty tiles. */
export function PackCover<Entry>({
  entries,
  renderThumbnail,
}: PackCoverProps<Entry>): ReactElement {
  return (
    <View style={styles.row}>
      {Array.from({ length: COVER_ENTRY_COUNT }, (_, index) => (
        <Fragment key={index}>
          {index < entries.length ? (
            renderThumbnail(entries[index], styles.tile)
          ) : (
            <ThumbnailTile uri={undefined} style={styles.tile} />
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  tile: { flex: 1, height: 148 },
});
