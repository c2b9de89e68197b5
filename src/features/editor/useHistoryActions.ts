import { useMemo } from 'react';

import type { SkinEditor } from '../../core/editor/SkinEditor';
import { useServices } from '../../services/useServices';
import { useSnackbar } from '../../ui/Snackbar';

const NOTICE_DURATION_MS = 1000;

interface HistoryActions {
  undoEdit: () => void;
  redoEdit: () => void;
  /** For gestures, which have no button to show that they were recognized. */
  undoWithNotice: () => void;
  redoWithNotice: () => void;
}

export function useHistoryActions(editor: SkinEditor): HistoryActions {
  const { playLightHaptic } = useServices();
  const showSnackbar = useSnackbar();
  return useMemo(() => {
    const applyStep = (method: 'undoEdit' | 'redoEdit'): boolean => {
      const hasChanged = editor[method]();
      if (hasChanged) playLightHaptic();
      return hasChanged;
    };
    const showNotice = (title: string): void =>
      showSnackbar({ title, durationMs: NOTICE_DURATION_MS });
    return {
      undoEdit: () => void applyStep('undoEdit'),
      redoEdit: () => void applyStep('redoEdit'),
      undoWithNotice: () => showNotice(applyStep('undoEdit') ? 'Undo' : 'Nothing to undo'),
      redoWithNotice: () => showNotice(applyStep('redoEdit') ? 'Redo' : 'Nothing to redo'),
    };
  }, [editor, playLightHaptic, showSnackbar]);
}
