import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { createPngDataUri } from '../../core/png/createPngDataUri';
import type { NamedTexture } from '../../core/skin/namedTexture';
import { computeTextureChecksum } from '../../core/skin/pixels';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useSnackbar } from '../../ui/Snackbar';
import { CORNER_RADIUS } from '../../ui/theme';
import { ThumbnailTile } from '../../ui/ThumbnailTile';
import { useTask } from '../../ui/useTask';
import { ExportButtons } from '../file-export';

const IMAGE_HEIGHT_TO_WINDOW_HEIGHT = 0.42;

interface PictureSheetProps {
  png: Uint8Array;
  /** The pictured skin, as it is stored. */
  skin: NamedTexture;
  /** Only a local skin can have the picture as its thumbnail. */
  localSkinId: string | null;
  onDismiss: () => void;
}

export function PictureSheet({
  png,
  skin,
  localSkinId,
  onDismiss,
}: PictureSheetProps): ReactElement {
  const { height } = useWindowDimensions();
  const { thumbnailRepository } = useServices();
  const showSnackbar = useSnackbar();
  const { runTask } = useTask();
  const uri = useMemo(() => createPngDataUri(png), [png]);

  const saveThumbnail = (skinId: string): Promise<void> =>
    runTask('Saving', async () => {
      await thumbnailRepository.savePicture(skinId, computeTextureChecksum(skin), png);
      showSnackbar({ title: 'Thumbnail changed', detail: 'It stays until you edit the skin.' });
      onDismiss();
    });

  return (
    <Sheet title="Picture" onDismiss={onDismiss}>
      <ThumbnailTile
        uri={uri}
        style={[styles.tile, { height: height * IMAGE_HEIGHT_TO_WINDOW_HEIGHT }]}
      />
      <ExportButtons
        // The suffix keeps the picture from being mistaken for the skin's own PNG.
        getFile={() => ({ name: `${skin.name} picture.png`, bytes: png })}
        primaryMethod="shareFile"
        onExported={onDismiss}
      />
      {localSkinId !== null && (
        <Button
          icon={ImageIcon}
          label="Use as thumbnail"
          onPress={() => void saveThumbnail(localSkinId)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: CORNER_RADIUS },
});
