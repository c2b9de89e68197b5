import { type Stack, useIsFocused } from 'expo-router';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

function VisibleWhileFocused({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return <View style={{ flex: 1, visibility: isFocused ? 'visible' : 'hidden' }}>{children}</View>;
}

/**
 * In the browser, the stack gives a covered screen `display: none`. FlashList then measures every
 * cell as empty, mounts all of them and loses its scroll offset. A transparent presentation keeps
 * the covered screen's layout, and `visibility` hides it instead.
 */
export const BROWSER_STACK_PROPS: ComponentProps<typeof Stack> = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout: ({ children }) => <VisibleWhileFocused>{children}</VisibleWhileFocused>,
};
