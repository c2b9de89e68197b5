import type { ParsedMcpack } from './parseMcpack';
import type { PackIdentity } from './types';

export type CopyReason = 'incomplete' | 'invalidIdentity' | 'alreadyStored';

export interface ImportIdentity {
  identity: PackIdentity;
  /** Null if the pack keeps the file's UUIDs and version, so that its export updates the original. */
  copyReason: CopyReason | null;
}

export function createPackIdentity(createUuid: () => string): PackIdentity {
  return { packUuid: createUuid(), skinsUuid: createUuid(), lastExportedVersion: null };
}

function findCopyReason(parsed: ParsedMcpack, isAlreadyStored: boolean): CopyReason | null {
  if (isAlreadyStored) return 'alreadyStored';
  if (parsed.skippedEntries.length > 0 || parsed.omittedFeatures.length > 0) return 'incomplete';
  return parsed.hasValidIdentity ? null : 'invalidIdentity';
}

/** Only a complete import keeps its identity: an export must never replace a fuller pack in the game. */
export function resolveImportIdentity(
  parsed: ParsedMcpack,
  isAlreadyStored: boolean,
  createUuid: () => string,
): ImportIdentity {
  const { packUuid, skinsUuid, version } = parsed.pack;
  const copyReason = findCopyReason(parsed, isAlreadyStored);
  return {
    identity: copyReason
      ? createPackIdentity(createUuid)
      : { packUuid, skinsUuid, lastExportedVersion: version },
    copyReason,
  };
}
