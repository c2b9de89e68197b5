import { useState } from 'react';

import { createPngDataUri } from '../../../core/png/createPngDataUri';
import { enlargeImage } from '../../../core/png/enlargeImage';
import { decodePng, encodePng, type RgbaImage } from '../../../core/png/pngCodec';
import type { ImageOrigin } from '../../../platform/types';
import { useServices } from '../../../services/useServices';
import { useTask } from '../../../ui/useTask';

const MAX_SIDE_PX = 512;
const MIN_ENLARGEMENT_FACTOR = 4;

export interface ReferenceImage extends RgbaImage {
  uri: string;
}

interface ReferenceImageState {
  image: ReferenceImage | null;
  pickImage: (origin: ImageOrigin) => void;
  closeImage: () => void;
}

/** Image views interpolate when they enlarge, which would blur pixel art such as another skin. */
function createReferenceImage(png: Uint8Array): ReferenceImage {
  const image = decodePng(png);
  const factor = Math.floor(MAX_SIDE_PX / Math.max(image.width, image.height));
  const displayedPng =
    factor >= MIN_ENLARGEMENT_FACTOR ? encodePng(enlargeImage(image, factor)) : png;
  return { ...image, uri: createPngDataUri(displayedPng) };
}

export function useReferenceImage(): ReferenceImageState {
  const { filePicker } = useServices();
  const { runTask } = useTask();
  const [image, setImage] = useState<ReferenceImage | null>(null);
  return {
    image,
    pickImage: (origin) =>
      void runTask('Opening picture', async () => {
        const png = await filePicker.pickScaledImage(origin, MAX_SIDE_PX);
        if (png) setImage(createReferenceImage(png));
      }),
    closeImage: () => setImage(null),
  };
}
