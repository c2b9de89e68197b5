import type { ReactElement } from 'react';

import type { SkinFileResults } from './readSkinFiles';

interface ImportReport {
  /** Names each rejected file with its reason, and what was adjusted in the others. */
  showImportReport: (results: SkinFileResults) => void;
  /** Render it in the screen. */
  importReportSheet: ReactElement | null;
}

export function useImportReport(): ImportReport {
  return { showImportReport: () => undefined, importReportSheet: null };
}
