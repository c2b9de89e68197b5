import Constants from 'expo-constants';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';

/** Names the browser's tab and history entry after the focused screen. */
export function useDocumentTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = `${title} · ${Constants.expoConfig?.name}`;
    }, [title]),
  );
}
