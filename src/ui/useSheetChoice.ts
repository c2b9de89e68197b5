import { useRef } from 'react';

/** Returns a function that dismisses a sheet and runs the chosen action, at most once. */
export function useSheetChoice(onDismiss: () => void): (action: () => void) => void {
  const hasChosenRef = useRef(false);
  return (action) => {
    if (hasChosenRef.current) return;
    hasChosenRef.current = true;
    onDismiss();
    action();
  };
}
