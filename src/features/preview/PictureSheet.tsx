import Download from 'lucide-react-native/icons/download';
import ImageIcon from 'lucide-react-native/icons/image';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useMemo } from 'react';
import { Image, useWindowDimensions } from 'react-native';

import { createPngDataUri } from '../../core/png/createPngDataUri';
import type { NamedTexture } from '../../core/skin/namedTexture';
import { computeTextureChecksum } from '../../core/skin/pixels';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { describeSaveOutcome } from '../../ui/describeSaveOutcome';
import { Sheet } from '../../ui/Sheet';
import { useSnackbar } from '../../ui/Snackbar';
import { CORNER_RADIUS, createThemedStyles } from '../../ui/theme';
import { useTask } from '../../ui/useTask';

const IMAGE_HEIGHT_TO_WINDOW_HEIGHT = 0.38;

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
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { fileExporter, thumbnailRepository } = useServices();
  const showSnackbar = useSnackbar();
  const { runTask } = useTask();
  const source = useMemo(() => ({ uri: createPngDataUri(png) }), [png]);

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
      <Image
        accessible
        aria-label={`Picture of ${skin.name}`}
        source={source}
        resizeMode="contain"
        style={[styles.image, { height: height * IMAGE_HEIGHT_TO_WINDOW_HEIGHT }]}
      />
      <Button
        variant="primary"
        icon={Share2}
        label="Share"
        onPress={() => void exportPicture('shareFile')}
      />
      <Button
        icon={Download}
        label="Save to device"
        onPress={() => void exportPicture('saveFile')}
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

const useStyles = createThemedStyles(({ colors }) => ({
  image: { width: '100%', borderRadius: CORNER_RADIUS, backgroundColor: colors.stage },
}));
