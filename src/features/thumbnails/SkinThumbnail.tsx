import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Thumbnail, ThumbnailRequest } from './createThumbnailLoader';
import { useThumbnailLoader } from './ThumbnailProvider';
import { CodedError } from '../../core/CodedError';
import { ThumbnailTile } from '../../ui/ThumbnailTile';

interface SkinThumbnailProps extends ThumbnailRequest {
  /** Must give the tile its size. */
  style: StyleProp<ViewStyle>;
}

/**
 * The lazily rendered thumbnail of a stored record. Its request is cancelled when the cell is
 * recycled or the screen is covered, so no rendering competes with the editor.
 */
export function SkinThumbnail({
  recordId,
  checksum,
  loadTexture,
  style,
}: SkinThumbnailProps): ReactElement {
  const loader = useThumbnailLoader();
  const isFocused = useIsFocused();
  const [loadedThumbnail, setLoadedThumbnail] = useState<Thumbnail>();
  const loadTextureRef = useRef(loadTexture);
  useLayoutEffect(() => {
    loadTextureRef.current = loadTexture;
  });

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    const { signal } = controller;
    loader.loadThumbnail({ recordId, checksum, loadTexture: loadTextureRef.current }, signal).then(
      (thumbnail) => signal.aborted || setLoadedThumbnail(thumbnail),
      // A deleted or damaged record keeps an empty tile; its list reports the cause.
      (error: unknown) => error instanceof CodedError || console.error(error),
    );
    return () => controller.abort();
  }, [loader, isFocused, recordId, checksum]);

  const thumbnail =
    loadedThumbnail?.recordId === recordId ? loadedThumbnail : loader.getCachedThumbnail(recordId);
  return <ThumbnailTile uri={thumbnail?.uri} style={style} />;
}
