import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import type { PackDraft } from './usePackDraft';
import { buildMcpack } from '../../core/pack/buildMcpack';
import { getNextVersion } from '../../core/pack/packVersion';
import type { PackVersion } from '../../core/pack/types';
import { type PackErrors, validatePack } from '../../core/pack/validatePack';
import type { OutputFile } from '../../platform/types';
import { useServices } from '../../services/useServices';
import { type TaskStatus, useTask } from '../../ui/useTask';
import { getPackTitle } from '../packs';

export interface ExportResult {
  file: OutputFile;
  version: PackVersion;
  /** The revision of the pack that `file` was built from. */
  revision: number;
}

interface PackExport {
  exportPack: () => void;
  exportStatus: TaskStatus | null;
  /** Null until an export fails validation. From then on they follow the draft. */
  errors: PackErrors | null;
  /** Null once the pack differs from the exported file. */
  exportResult: ExportResult | null;
  dismissResult: () => void;
}

export function usePackExport(
  { pack, saveState, saveChanges }: PackDraft,
  onInvalid: (errors: PackErrors) => void,
): PackExport {
  const { packRepository, fileExporter } = useServices();
  const { status, runTask } = useTask();
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [result, setResult] = useState<ExportResult | null>(null);
  const errors = useMemo(
    () => (areErrorsShown ? validatePack(pack) : null),
    [areErrorsShown, pack],
  );
  if (result && (saveState.status !== 'saved' || pack.revision > result.revision)) setResult(null);

  const exportPack = (): Promise<void> =>
    runTask('Building the pack', async (onProgress) => {
      Keyboard.dismiss();
      await saveChanges();
      // Read before the content, so that an edit in between makes the result stale.
      const { revision } = await packRepository.getPackOutline(pack.id);
      const storedPack = await packRepository.getPack(pack.id);
      const packErrors = validatePack(storedPack);
      setAreErrorsShown(packErrors !== null);
      if (packErrors) return onInvalid(packErrors);

      const version = getNextVersion(storedPack.lastExportedVersion);
      const bytes = await buildMcpack({ ...storedPack, version }, onProgress);
      // The game ignores a version that it already has, so no two files may share one.
      await packRepository.saveExportedVersion(pack.id, version);
      const file = { name: `${getPackTitle(storedPack)}.mcpack`, bytes };
      setResult({ file, version, revision });
      await fileExporter.shareFile(file);
    });

  return {
    exportPack,
    exportStatus: status,
    errors,
    exportResult: result,
    dismissResult: () => setResult(null),
  };
}
