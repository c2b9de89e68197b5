import { useState } from 'react';

import { createPngDataUri } from '../../../core/png/createPngDataUri';
import { decodePng, type RgbaImage } from '../../../core/png/pngCodec';
import type { ImageOrigin } from '../../../platform/types';
import { useServices } from '../../../services/useServices';
import { useTask } from '../../../ui/useTask';

const MAX_SIDE_PX = 512;

export interface ReferenceImage extends RgbaImage {
  uri: string;
}

interface ReferenceImageState {
  image: ReferenceImage | null;
  pickImage: (origin: ImageOrigin) => void;
  closeImage: () => void;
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
        if (png) setImage({ ...decodePng(png), uri: createPngDataUri(png) });
      }),
    closeImage: () => setImage(null),
  };
}
