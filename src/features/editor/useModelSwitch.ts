import { useEffect, useRef } from 'react';

import type { SkinEditor } from '../../core/editor/SkinEditor';
import type { SkinModel } from '../../core/skin/types';
import { MODEL_LABELS } from '../../ui/skinLabels';
import { useSnackbar } from '../../ui/Snackbar';

/** Returns a function that switches the model and offers "Keep pixels" until the next edit. */
export function useModelSwitch(editor: SkinEditor): (model: SkinModel) => void {
  const showSnackbar = useSnackbar();
  const isOfferOpenRef = useRef(false);

  useEffect(() => {
    const closeOffer = (): void => {
      if (isOfferOpenRef.current) showSnackbar(null);
      isOfferOpenRef.current = false;
    };
    const unsubscribe = editor.subscribe(closeOffer);
    return () => {
      unsubscribe();
      closeOffer();
    };
  }, [editor, showSnackbar]);

  return (model) => {
    editor.switchModel(model);
    isOfferOpenRef.current = true;
    showSnackbar({
      title: `Arms changed to ${MODEL_LABELS[model]}`,
      action: { label: 'Keep pixels', onPress: () => editor.revertArmConversion() },
    });
  };
}
