import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { describeInvalidPack } from './importDescriptions';
import { ImportSummarySheet } from './ImportSummarySheet';
import { InvalidPackError } from '../../core/pack/InvalidPackError';
import { type ImportIdentity, resolveImportIdentity } from '../../core/pack/packIdentity';
import { type ParsedMcpack, parseMcpack } from '../../core/pack/parseMcpack';
import type { InputFile } from '../../platform/types';
import { useServices } from '../../services/useServices';
import { ProgressOverlay } from '../../ui/ProgressOverlay';
import { useSnackbar } from '../../ui/Snackbar';
import { useTask } from '../../ui/useTask';

interface PendingImport extends ImportIdentity {
  parsed: ParsedMcpack;
}

interface PackImport {
  /** Reads a file and shows its summary. Nothing is stored until the user confirms. */
  openPackFile: (file: InputFile) => Promise<void>;
  /** Does the same with a file from the system picker. */
  pickPackFile: () => void;
  /** Render it in the screen. */
  importOverlays: ReactElement;
}

export function usePackImport(): PackImport {
  const { packRepository, filePicker, createUuid } = useServices();
  const showSnackbar = useSnackbar();
  const { status, runTask } = useTask();
  const [pendingImport, setPendingImport] = useState<PendingImport | null>(null);

  const showSummary = (getFile: () => Promise<InputFile | null>): Promise<void> =>
    runTask('Reading the pack', async (onProgress) => {
      const file = await getFile();
      if (!file) return;
      showSnackbar(null);
      try {
        const parsed = await parseMcpack(await file.readBytes('packArchiveBytes'), onProgress);
        const isAlreadyStored = await packRepository.hasPackUuid(parsed.pack.packUuid);
        setPendingImport({ parsed, ...resolveImportIdentity(parsed, isAlreadyStored, createUuid) });
      } catch (error) {
        if (!(error instanceof InvalidPackError)) throw error;
        showSnackbar(describeInvalidPack(error.reason));
      }
    });

  const importPack = ({ parsed, identity }: PendingImport): Promise<void> =>
    runTask('Importing', async (onProgress) => {
      const packId = await packRepository.importPack(parsed.pack, identity, onProgress);
      setPendingImport(null);
      router.navigate(`/packs/${packId}`);
    });

  return {
    openPackFile: (file) => showSummary(async () => file),
    pickPackFile: () => showSummary(() => filePicker.pickArchive()),
    importOverlays: (
      <>
        {pendingImport && (
          <ImportSummarySheet
            parsed={pendingImport.parsed}
            copyReason={pendingImport.copyReason}
            onConfirm={() => importPack(pendingImport)}
            onDismiss={() => setPendingImport(null)}
          />
        )}
        <ProgressOverlay status={status} />
      </>
    ),
  };
}
