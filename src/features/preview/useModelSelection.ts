import { useMemo, useState } from 'react';

import type { SkinModel, SkinTexture } from '../../core/skin/types';
import { convertArms } from '../../core/skinEdits/convertArms';

interface ModelSelection {
  /** The skin in the selected model. */
  texture: SkinTexture;
  isModelChanged: boolean;
  /** The arms are not converted, which suits a skin whose model was detected wrongly. */
  keepsPixels: boolean;
  selectModel: (model: SkinModel) => void;
  toggleKeepsPixels: () => void;
}

/** Every result derives from `original`, so switching back restores its bytes. */
export function useModelSelection(original: SkinTexture): ModelSelection {
  const [selectedModel, selectModel] = useState<SkinModel>();
  const [keepsPixels, setKeepsPixels] = useState(false);
  const model = selectedModel ?? original.model;
  const texture = useMemo(
    () => (keepsPixels ? { pixels: original.pixels, model } : convertArms(original, model)),
    [original, model, keepsPixels],
  );
  return {
    texture,
    isModelChanged: model !== original.model,
    keepsPixels,
    selectModel,
    toggleKeepsPixels: () => setKeepsPixels(!keepsPixels),
  };
}
