import { useEffect, useEffectEvent, useRef } from 'react';

import type { SkinEditor } from '../../core/editor/SkinEditor';
import type { SkinModel } from '../../core/skin/types';
import { useHasOpenSheet } from '../../ui/SheetHost';
import { MODEL_LABELS } from '../../ui/skinLabels';
import { useSnackbar } from '../../ui/Snackbar';

/** Returns a function that switches the model and offers "Keep pixels" until the next edit. */
export function useModelSwitch(editor: SkinEditor): (model: SkinModel) => void {
  const showSnackbar = useSnackbar();
  const hasOpenSheet = useHasOpenSheet();
  const isOfferOpenRef = useRef(false);

  const closeOffer = useEffectEvent(() => {
    if (isOfferOpenRef.current) showSnackbar(null);
    isOfferOpenRef.current = false;
  });

  useEffect(() => {
    const unsubscribe = editor.subscribe(() => closeOffer());
    return () => {
      unsubscribe();
      closeOffer();
    };
  }, [editor]);

  // A sheet exports or edits a snapshot, which the snackbar's action would make stale.
  useEffect(() => {
    if (hasOpenSheet) closeOffer();
  }, [hasOpenSheet]);

  return (model) => {
    editor.switchModel(model);
    isOfferOpenRef.current = true;
    showSnackbar({
      title: `Arms changed to ${MODEL_LABELS[model]}`,
      detail: `Already drawn as ${MODEL_LABELS[model]}?`,
      action: { label: 'Keep pixels', onPress: () => editor.revertArmConversion() },
    });
  };
}
