import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { EntryOutline } from '../../core/pack/types';
import { createExportedPixels } from '../../core/skin/exportedPixels';
import { useServices } from '../../services/useServices';
import { SkinThumbnail } from '../thumbnails';

interface EntryThumbnailProps {
  packId: string;
  entry: Pick<EntryOutline, 'id' | 'checksum'>;
  /** Must give the tile its size. */
  style: StyleProp<ViewStyle>;
}

/** Shows an entry as it will be exported. */
export function EntryThumbnail({ packId, entry, style }: EntryThumbnailProps): ReactElement {
  const { packRepository } = useServices();
  return (
    <SkinThumbnail
      recordId={entry.id}
      checksum={entry.checksum}
      loadTexture={async () => {
        const texture = await packRepository.getEntry(packId, entry.id);
        return { pixels: createExportedPixels(texture), model: texture.model };
      }}
      style={style}
    />
  );
}
