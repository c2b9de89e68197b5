import { type ReactElement, useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createPngDataUri } from '../../core/png/createPngDataUri';
import type { SkinTexture } from '../../core/skin/types';
import { renderThumbnailPng } from '../../core/thumbnail/renderThumbnailPng';
import { ThumbnailTile } from '../../ui/ThumbnailTile';

interface TextureThumbnailProps {
  texture: SkinTexture;
  /** Must give the tile its size. */
  style: StyleProp<ViewStyle>;
}

/** The thumbnail of a texture that is not stored. */
export function TextureThumbnail({
  texture: { pixels, model },
  style,
}: TextureThumbnailProps): ReactElement {
  const uri = useMemo(
    () => createPngDataUri(renderThumbnailPng({ pixels, model })),
    [pixels, model],
  );
  return <ThumbnailTile uri={uri} style={style} />;
}
