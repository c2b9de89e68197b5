import { router } from 'expo-router';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import type { DownloadPolicy, ThumbnailLoader } from './createThumbnailLoader';
import { formatTag } from './formatTag';
import { getImageReference, type ImageReference } from './libraryDownloads';
import type { LibrarySkin } from '../../core/contracts/librarySkin';
import { Card } from '../../ui/Card';
import { SkinCaption } from '../../ui/SkinCaption';
import { MODEL_LABELS } from '../../ui/skinLabels';
import { ThumbnailTile } from '../../ui/ThumbnailTile';

interface LibraryCardProps extends DownloadPolicy {
  skin: LibrarySkin;
  tileHeight: number;
  thumbnailLoader: ThumbnailLoader;
}

function useThumbnailUri(
  loader: ThumbnailLoader,
  { path, cacheKey }: ImageReference,
  { canDownload, refreshedAtMs }: DownloadPolicy,
): string | undefined {
  const [loaded, setLoaded] = useState<{ cacheKey: string; uri: string }>();
  useEffect(() => {
    const controller = new AbortController();
    void loader.requestThumbnail({
      path,
      cacheKey,
      canDownload,
      refreshedAtMs,
      signal: controller.signal,
      onLoad: (uri) => setLoaded({ cacheKey, uri }),
    });
    return () => controller.abort();
  }, [loader, path, cacheKey, canDownload, refreshedAtMs]);
  // A recycled card still holds the state of its previous skin.
  return loaded?.cacheKey === cacheKey ? loaded.uri : loader.getUri(cacheKey);
}

export const LibraryCard = memo(function LibraryCard({
  skin,
  tileHeight,
  thumbnailLoader,
  ...downloadPolicy
}: LibraryCardProps): ReactElement {
  const uri = useThumbnailUri(
    thumbnailLoader,
    getImageReference(skin, 'thumbPath'),
    downloadPolicy,
  );

  function openPreview(): void {
    Keyboard.dismiss();
    router.navigate({ pathname: '/preview', params: { source: 'library', id: skin.id } });
  }

  return (
    <Card
      testID="library-card"
      aria-label={`${skin.title}, ${MODEL_LABELS[skin.model]}`}
      onPress={openPreview}
    >
      <ThumbnailTile uri={uri} style={{ height: tileHeight }} />
      <SkinCaption
        title={skin.title}
        detail={formatTag(skin.tags.at(0) ?? '')}
        model={skin.model}
      />
    </Card>
  );
});
