import { router, useLocalSearchParams } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import { EditorWorkspace } from './EditorWorkspace';
import { useOpenSession } from './session/EditSessionProvider';
import { CodedError } from '../../core/CodedError';
import { Button } from '../../ui/Button';
import { describeError } from '../../ui/describeError';
import { EmptyState } from '../../ui/EmptyState';
import { BackButton, Header } from '../../ui/Header';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';

function SkinLoader({ skinId, onRetry }: { skinId: string; onRetry: () => void }): ReactElement {
  const result = useOpenSession(skinId);
  if (result && 'session' in result) return <EditorWorkspace session={result.session} />;
  return (
    <Screen header={<Header title="Skin" leading={<BackButton parentHref="/skins" />} />}>
      {result ? (
        <EmptyState icon={TriangleAlert} {...describeError(result.error)}>
          <Button
            variant="primary"
            label="Go to My Skins"
            onPress={() => router.dismissTo('/skins')}
          />
          {!(result.error instanceof CodedError) && <Button label="Try again" onPress={onRetry} />}
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

export function EditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [retryCount, setRetryCount] = useState(0);
  return (
    <SkinLoader
      key={`${id}:${retryCount}`}
      skinId={id}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}
