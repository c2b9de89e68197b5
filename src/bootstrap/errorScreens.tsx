import { reloadAppAsync } from 'expo';
import { type ErrorBoundaryProps, router, SplashScreen } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { describeError, type ErrorDescription } from '../ui/describeError';
import { EmptyState } from '../ui/EmptyState';
import { navigateBack } from '../ui/Header';
import { useTheme } from '../ui/theme';

interface ErrorScreenProps extends ErrorDescription {
  actionLabel: string;
  onAction: () => void;
  children?: ReactNode;
}

function ErrorScreen({
  title,
  detail,
  actionLabel,
  onAction,
  children,
}: ErrorScreenProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState icon={TriangleAlert} title={title} detail={detail}>
        <Button variant="primary" label={actionLabel} onPress={onAction} />
        {children}
      </EmptyState>
    </View>
  );
}

export function StartupErrorScreen({ error }: { error: unknown }): ReactElement {
  // The router hides the splash screen, and it is not mounted after a failed start.
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <ErrorScreen
      {...describeError(error)}
      actionLabel="Reload"
      onAction={() => void reloadAppAsync()}
    />
  );
}

export function RenderErrorScreen({
  retry,
  children,
}: ErrorBoundaryProps & { children?: ReactNode }): ReactElement {
  return (
    <ErrorScreen
      title="Something went wrong"
      detail="Your skins and packs are safe."
      actionLabel="Try again"
      onAction={() => void retry()}
    >
      {children}
    </ErrorScreen>
  );
}

/** Replaces one stack screen, so that "Try again" keeps the navigation state. */
export function StackErrorScreen(props: ErrorBoundaryProps): ReactElement {
  return (
    <RenderErrorScreen {...props}>
      <Button label="Back" onPress={() => navigateBack('/skins')} />
    </RenderErrorScreen>
  );
}

export function NotFoundScreen(): ReactElement {
  return (
    <ErrorScreen
      title="Page not found"
      actionLabel="Go to My Skins"
      onAction={() => router.dismissTo('/skins')}
    />
  );
}
