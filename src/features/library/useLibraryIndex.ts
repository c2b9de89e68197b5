import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import useSWR from 'swr';

import { downloadIndex } from './libraryDownloads';
import type { LibrarySkin } from '../../core/contracts/librarySkin';
import { useServices } from '../../services/useServices';
import { useStoredData } from '../../services/useStoredData';
import { isConnectionError } from '../../sources/isConnectionError';
import { useIsRequestSlow } from '../../ui/useIsRequestSlow';

export const LIBRARY_INDEX_KEY = 'libraryIndex';
const MAX_RETRY_COUNT = 3;

export interface LibraryIndex {
  /** The latest download, else the cached index. Undefined if there is neither. */
  skins: LibrarySkin[] | undefined;
  /** The failure of the latest request. */
  error: unknown;
  /** The request in flight is slow enough to offer Retry. */
  isSlow: boolean;
  /** The request that `refreshIndex` started is in flight. */
  isRefreshing: boolean;
  /** The time of the latest `refreshIndex` call, or 0. */
  refreshedAtMs: number;
  /** Starts a request that supersedes any in flight. */
  refreshIndex: () => void;
}

/** Revalidates the index whenever the screen gains focus, and sends no request without focus. */
export function useLibraryIndex(): LibraryIndex {
  const services = useServices();
  const isFocused = useIsFocused();
  const [refreshedAtMs, setRefreshedAtMs] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const cached = useStoredData([LIBRARY_INDEX_KEY], [], () =>
    services.libraryCacheRepository.getIndex(),
  );
  const { data, error, isValidating, mutate } = useSWR<LibrarySkin[], unknown>(
    LIBRARY_INDEX_KEY,
    () => downloadIndex(services).finally(() => setIsRefreshing(false)),
    {
      isPaused: () => !isFocused,
      revalidateOnMount: false,
      shouldRetryOnError: isConnectionError,
      errorRetryCount: MAX_RETRY_COUNT,
    },
  );

  useEffect(() => {
    if (isFocused) void mutate();
  }, [isFocused, mutate]);

  const isSlow = useIsRequestSlow(isValidating, refreshedAtMs);

  const refreshIndex = useCallback(() => {
    setRefreshedAtMs(Date.now());
    setIsRefreshing(true);
    void mutate();
  }, [mutate]);

  return {
    skins: data ?? cached.data ?? undefined,
    // An offline request can fail before the cached index is read.
    error: cached.isLoading ? undefined : error,
    isSlow,
    isRefreshing,
    refreshedAtMs,
    refreshIndex,
  };
}
