import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { describeInvalidPack } from './importDescriptions';
import { ImportSummarySheet } from './ImportSummarySheet';
import { InvalidPackError } from '../../core/pack/InvalidPackError';
import { type ImportIdentity, resolveImportIdentity } from '../../core/pack/packIdentity';
import { type ParsedMcpack, parseMcpack } from '../../core/pack/parseMcpack';
import { useServices } from '../../services/useServices';
import { ProgressOverlay } from '../../ui/ProgressOverlay';
import { useSnackbar } from '../../ui/Snackbar';
import { useTask } from '../../ui/useTask';

interface PendingImport extends ImportIdentity {
  parsed: ParsedMcpack;
}

interface PackImport {
  /** Reads a file and shows its summary. Nothing is stored until the user confirms. */
  pickPackFile: () => void;
  /** Render it in the screen. */
  importOverlays: ReactElement;
}

export function usePackImport(): PackImport {
  const { packRepository, filePicker, createUuid } = useServices();
  const showSnackbar = useSnackbar();
  const { status, runTask } = useTask();
  const [pendingImport, setPendingImport] = useState<PendingImport | null>(null);

  const pickPackFile = (): Promise<void> =>
    runTask('Reading the pack', async (onProgress) => {
      const file = await filePicker.pickArchive();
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
    pickPackFile,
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
