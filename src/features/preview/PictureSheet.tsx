import Download from 'lucide-react-native/icons/download';
import ImageIcon from 'lucide-react-native/icons/image';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createPngDataUri } from '../../core/png/createPngDataUri';
import type { NamedTexture } from '../../core/skin/namedTexture';
import { computeTextureChecksum } from '../../core/skin/pixels';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { describeSaveOutcome } from '../../ui/describeSaveOutcome';
import { Sheet } from '../../ui/Sheet';
import { useSnackbar } from '../../ui/Snackbar';
import { CORNER_RADIUS, SPACING } from '../../ui/theme';
import { ThumbnailTile } from '../../ui/ThumbnailTile';
import { useTask } from '../../ui/useTask';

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
  const { fileExporter, thumbnailRepository } = useServices();
  const showSnackbar = useSnackbar();
  const { runTask } = useTask();
  const uri = useMemo(() => createPngDataUri(png), [png]);

  const exportPicture = (method: 'shareFile' | 'saveFile'): Promise<void> =>
    runTask('Exporting', async () => {
      // The suffix keeps the picture from being mistaken for the skin's own PNG.
      const outcome = await fileExporter[method]({ name: `${skin.name} picture.png`, bytes: png });
      if (outcome === 'cancelled') return;
      showSnackbar(describeSaveOutcome(outcome));
      onDismiss();
    });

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
      <View style={styles.actions}>
        <Button
          variant="primary"
          icon={Share2}
          label="Share"
          onPress={() => void exportPicture('shareFile')}
          style={styles.action}
        />
        <Button
          icon={Download}
          label="Save to device"
          onPress={() => void exportPicture('saveFile')}
          style={styles.action}
        />
        {localSkinId !== null && (
          <Button
            icon={ImageIcon}
            label="Use as thumbnail"
            onPress={() => void saveThumbnail(localSkinId)}
            style={styles.action}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: CORNER_RADIUS },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
