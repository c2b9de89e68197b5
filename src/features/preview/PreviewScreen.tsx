import { Redirect, useLocalSearchParams } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import type { SWRResponse } from 'swr';

import { getParentHref, parsePreviewRoute, type PreviewRoute } from './previewRoute';
import { SkinPreview } from './SkinPreview';
import type { NamedTexture } from '../../core/skin/namedTexture';
import { useServices } from '../../services/useServices';
import { useStoredData } from '../../services/useStoredData';
import { Button } from '../../ui/Button';
import { describeError, type ErrorDescription } from '../../ui/describeError';
import { EmptyState } from '../../ui/EmptyState';
import { BackButton, Header } from '../../ui/Header';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { useIsRequestSlow } from '../../ui/useIsRequestSlow';
import { describeLibrarySkinError, useLibrarySkin } from '../library';
import { describeLookupError, usePlayerSkin } from '../player-lookup';

interface RouteProps {
  route: PreviewRoute;
}

interface PreviewResultProps extends RouteProps {
  response: SWRResponse<NamedTexture, unknown>;
  describeFailure: (error: unknown) => ErrorDescription;
}

function PreviewResult({ route, response, describeFailure }: PreviewResultProps): ReactElement {
  const { data, error, isValidating, mutate } = response;
  const [retriedAtMs, setRetriedAtMs] = useState(0);
  const isSlow = useIsRequestSlow(isValidating, retriedAtMs);

  function retryRequest(): void {
    setRetriedAtMs(Date.now());
    void mutate();
  }

  if (data && !error) return <SkinPreview route={route} skin={data} />;
  return (
    <Screen
      header={<Header title="Preview" leading={<BackButton parentHref={getParentHref(route)} />} />}
    >
      {error && !isSlow ? (
        <EmptyState icon={TriangleAlert} {...describeFailure(error)}>
          <Button variant="primary" label="Retry" isBusy={isValidating} onPress={retryRequest} />
        </EmptyState>
      ) : (
        <LoadingState>{isSlow && <Button label="Retry" onPress={retryRequest} />}</LoadingState>
      )}
    </Screen>
  );
}

function LibraryPreview({ route }: RouteProps): ReactElement {
  const response = useLibrarySkin(route.id);
  return (
    <PreviewResult route={route} response={response} describeFailure={describeLibrarySkinError} />
  );
}

function PlayerPreview({ route }: RouteProps): ReactElement {
  const response = usePlayerSkin(route.id);
  return <PreviewResult route={route} response={response} describeFailure={describeLookupError} />;
}

function StoredPreview({ route }: RouteProps): ReactElement {
  const { skinRepository, packRepository } = useServices();
  const topic = route.source === 'entry' ? 'packs' : 'skins';
  const response = useStoredData<NamedTexture>(['preview', route], [topic], async () => {
    if (route.source !== 'entry') return skinRepository.getSkin(route.id);
    const { localName, pixels, model } = await packRepository.getEntry(route.packId, route.id);
    return { name: localName, pixels, model };
  });
  return <PreviewResult route={route} response={response} describeFailure={describeError} />;
}

const PREVIEWS_BY_SOURCE: Record<PreviewRoute['source'], (props: RouteProps) => ReactElement> = {
  library: LibraryPreview,
  player: PlayerPreview,
  local: StoredPreview,
  entry: StoredPreview,
};

export function PreviewScreen(): ReactElement {
  const route = parsePreviewRoute(useLocalSearchParams());
  if (!route) return <Redirect href="/library" />;
  const SourcePreview = PREVIEWS_BY_SOURCE[route.source];
  return <SourcePreview key={route.id} route={route} />;
}
