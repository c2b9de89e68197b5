import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useRef, useState } from 'react';

import { createThumbnailLoader, type DownloadPolicy } from './createThumbnailLoader';
import { LibraryFilters } from './LibraryFilters';
import { LibraryGrid } from './LibraryGrid';
import type { LibrarySkin } from '../../core/contracts/librarySkin';
import {
  createSearchIndex,
  type LibraryQuery,
  searchLibrary,
} from '../../core/library/librarySearch';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

const EMPTY_QUERY: LibraryQuery = { searchText: '', tagKey: null };

interface SearchableGridProps extends DownloadPolicy {
  skins: LibrarySkin[];
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function SearchableGrid({ skins, ...gridProps }: SearchableGridProps): ReactElement {
  const services = useServices();
  const [thumbnailLoader] = useState(() => createThumbnailLoader(services));
  const [query, setQuery] = useState(EMPTY_QUERY);
  const gridRef = useRef<FlashListRef<LibrarySkin>>(null);
  const searchIndex = useMemo(() => createSearchIndex(skins), [skins]);
  const matchingSkins = useMemo(() => searchLibrary(searchIndex, query), [searchIndex, query]);

  function changeQuery(nextQuery: LibraryQuery): void {
    gridRef.current?.scrollToOffset({ offset: 0, animated: false });
    setQuery(nextQuery);
  }

  return (
    <>
      <LibraryFilters tags={searchIndex.tags} query={query} onChange={changeQuery} />
      {matchingSkins.length > 0 ? (
        <LibraryGrid
          {...gridProps}
          ref={gridRef}
          skins={matchingSkins}
          thumbnailLoader={thumbnailLoader}
        />
      ) : (
        <EmptyState icon={SearchX} title="No skins match" detail="Try another word or tag.">
          <Button label="Show all skins" onPress={() => changeQuery(EMPTY_QUERY)} />
        </EmptyState>
      )}
    </>
  );
}
