import type { ReactElement } from 'react';

import { readSkinFiles } from './readSkinFiles';
import { useImportReport } from './useImportReport';
import type { ProgressListener } from '../../core/progress';
import type { InputFile } from '../../platform/types';
import { useServices } from '../../services/useServices';
import { useSnackbar } from '../../ui/Snackbar';

interface ImportListeners {
  onProgress: ProgressListener;
  /**
   * Called before the report is shown, if a skin was stored. `skinIdToOpen` is set when the import
   * was a single file.
   */
  onImported: (skinIdToOpen: string | null) => void;
}

interface SkinImport {
  /** Adds the valid files to My Skins and reports the others. Run it with `useTask`. */
  importSkinFiles: (files: InputFile[], listeners: ImportListeners) => Promise<void>;
  importReportSheet: ReactElement | null;
}

export function useSkinImport(): SkinImport {
  const { skinRepository } = useServices();
  const showSnackbar = useSnackbar();
  const { showImportReport, importReportSheet } = useImportReport();

  async function importSkinFiles(
    files: InputFile[],
    { onProgress, onImported }: ImportListeners,
  ): Promise<void> {
    // An earlier file's error would seem to describe this one.
    showSnackbar(null);
    // Decoding fills the first half of the progress bar, and storing the second.
    const results = await readSkinFiles(files, ({ completedCount, totalCount }) =>
      onProgress({ completedCount, totalCount: 2 * totalCount }),
    );
    if (results.skins.length > 0) {
      const [firstSkin] = await skinRepository.createSkins(
        results.skins.map((skin) => ({ ...skin, source: 'import', sourceRef: null })),
        ({ completedCount, totalCount }) =>
          onProgress({ completedCount: totalCount + completedCount, totalCount: 2 * totalCount }),
      );
      onImported(files.length === 1 ? firstSkin.id : null);
    }
    showImportReport(results);
  }

  return { importSkinFiles, importReportSheet };
}
