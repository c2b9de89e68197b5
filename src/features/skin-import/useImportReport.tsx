import { type ReactElement, useState } from 'react';

import { describeAdjustments } from './describeAdjustments';
import { ImportReportSheet } from './ImportReportSheet';
import type { SkinFileResults } from './readSkinFiles';
import { describeError } from '../../ui/describeError';
import { formatCount } from '../../ui/formatting';
import { useSnackbar } from '../../ui/Snackbar';

interface ImportReport {
  /**
   * Names each rejected file with its reason, and what was adjusted in the others. One file that
   * needed no adjustment gets no message.
   */
  showImportReport: (results: SkinFileResults) => void;
  /** Render it in the screen. */
  importReportSheet: ReactElement | null;
}

export function useImportReport(): ImportReport {
  const showSnackbar = useSnackbar();
  const [sheetResults, setSheetResults] = useState<SkinFileResults | null>(null);

  function showImportReport({ skins, failures }: SkinFileResults): void {
    if (failures.length === 0) {
      const detail = describeAdjustments(skins);
      if (detail || skins.length > 1) {
        showSnackbar({ title: `Imported ${formatCount(skins.length, 'skin')}`, detail });
      }
    } else if (failures.length === 1 && skins.length === 0) {
      showSnackbar(describeError(failures[0].error));
    } else {
      setSheetResults({ skins, failures });
    }
  }

  return {
    showImportReport,
    importReportSheet: sheetResults && (
      <ImportReportSheet results={sheetResults} onDismiss={() => setSheetResults(null)} />
    ),
  };
}
