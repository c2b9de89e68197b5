import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';

import type { EntryOutline } from '../../core/pack/types';
import type { PackErrors } from '../../core/pack/validatePack';
import { SPACING } from '../../ui/theme';

interface ListScrolling {
  listRef: RefObject<FlashListRef<EntryOutline> | null>;
  /** For the view that the list fills. */
  viewportRef: RefObject<View | null>;
  scrollToFirstError: (errors: PackErrors) => void;
  /** Call it on focus, and when the keyboard shrinks the viewport. */
  scrollToFocusedInput: () => void;
}

function scrollToEntry(list: FlashListRef<EntryOutline> | null, index: number): void {
  void list?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
}

/** Keeps errors, the focused input and newly added entries in view. */
export function useListScrolling(entries: EntryOutline[]): ListScrolling {
  const listRef = useRef<FlashListRef<EntryOutline>>(null);
  const viewportRef = useRef<View>(null);
  const previousEntriesRef = useRef(entries);

  useEffect(() => {
    const previousEntries = previousEntriesRef.current;
    previousEntriesRef.current = entries;
    const list = listRef.current;
    if (!list || previousEntries.length === 0 || entries.length <= previousEntries.length) return;
    const addedIndex = entries.findIndex((entry, index) => entry.id !== previousEntries[index]?.id);
    if (addedIndex >= list.computeVisibleIndices().endIndex) scrollToEntry(list, addedIndex);
  }, [entries]);

  function scrollToFirstError({ fields, entryNames }: PackErrors): void {
    const list = listRef.current;
    if (fields.name ?? fields.creator ?? fields.description) list?.scrollToTop({ animated: true });
    else if (fields.entries) list?.scrollToEnd({ animated: true });
    else
      scrollToEntry(
        list,
        entries.findIndex((entry) => entry.id in entryNames),
      );
  }

  const scrollToFocusedInput = useCallback(() => {
    // Always false in a browser, which scrolls to the focused input by itself.
    if (!Keyboard.isVisible()) return;
    viewportRef.current?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow(
        (_x, inputY, _width, inputHeight) => {
          const list = listRef.current;
          const overflow = inputY + inputHeight + SPACING.xl - (viewportY + viewportHeight);
          if (overflow > 0)
            list?.scrollToOffset({
              offset: list.getAbsoluteLastScrollOffset() + overflow,
              animated: true,
            });
        },
      );
    });
  }, []);

  return { listRef, viewportRef, scrollToFirstError, scrollToFocusedInput };
}
