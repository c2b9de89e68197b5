import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { SkinTexture } from '../../core/skin/types';
import { ThumbnailTile } from '../../ui/ThumbnailTile';

interface SkinThumbnailProps {
  /** The id of a local skin or of a pack entry. With `checksum` it is the cache key. */
  recordId: string;
  checksum: number;
  /** Called only on a cache miss. */
  loadTexture: () => Promise<SkinTexture>;
  /** Must give the tile its size. */
  style: StyleProp<ViewStyle>;
}

/** The lazily rendered thumbnail of a stored record. */
export function SkinThumbnail({ style }: SkinThumbnailProps): ReactElement {
  return <ThumbnailTile uri={undefined} style={style} />;
}
