import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import useSWR, { type SWRResponse } from 'swr';

import { useServices } from './useServices';
import type { ChangeTopic } from '../storage/database';

/**
 * Reads local records and reloads them when one of `topics` changes. A covered screen reloads when
 * it regains focus, so it does no work while the editor saves. `key` must contain every input of
 * `loadData`; the previous result stays visible while a new key loads.
 */
export function useStoredData<Data>(
  key: readonly unknown[],
  topics: readonly ChangeTopic[],
  loadData: () => Promise<Data>,
): SWRResponse<Data, unknown> {
  const { subscribeToChanges } = useServices();
  const response = useSWR<Data, unknown>(['stored', ...key], loadData, {
    dedupingInterval: 0,
    keepPreviousData: true,
    revalidateOnFocus: false,
    revalidateOnReconnect: false,
    shouldRetryOnError: false,
  });
  const { mutate } = response;
  const isFocusedRef = useRef(false);
  const isStaleRef = useRef(false);
  const topicList = topics.join();

  useEffect(
    () =>
      subscribeToChanges((changedTopics) => {
        if (!changedTopics.some((topic) => topicList.includes(topic))) return;
        if (isFocusedRef.current) void mutate();
        else isStaleRef.current = true;
      }),
    [mutate, subscribeToChanges, topicList],
  );

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      if (isStaleRef.current) void mutate();
      isStaleRef.current = false;
      return () => {
        isFocusedRef.current = false;
      };
    }, [mutate]),
  );

  return response;
}
