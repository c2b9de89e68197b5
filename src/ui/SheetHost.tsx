import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import { Platform, View } from 'react-native';

import { DoubleTapGuard } from './DoubleTapGuard';

const HasOpenSheetContext = createContext(false);
const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws sheets above `children`, and hides `children` from assistive technology meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  const hasOpenSheet = sheetCount > 0;
  const browserProps = Platform.OS === 'web' ? { inert: hasOpenSheet } : {};
  return (
    <SetSheetCountContext value={setSheetCount}>
      <HasOpenSheetContext value={hasOpenSheet}>
        <DoubleTapGuard>
          <PortalProvider>
            <View
              collapsable={false}
              aria-hidden={hasOpenSheet}
              {...browserProps}
              style={{ flex: 1 }}
            >
              {children}
            </View>
          </PortalProvider>
        </DoubleTapGuard>
      </HasOpenSheetContext>
    </SetSheetCountContext>
  );
}

export function useHasOpenSheet(): boolean {
  return useContext(HasOpenSheetContext);
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const setSheetCount = useContext(SetSheetCountContext);
  useLayoutEffect(() => {
    setSheetCount?.((count) => count + 1);
    return () => setSheetCount?.((count) => count - 1);
  }, [setSheetCount]);
}
