import { InvalidPackError, type InvalidPackReason } from './InvalidPackError';
import { SKIN_LIST_PATH } from './packFormat';
import { HEADER_PATH as BACKUP_HEADER_PATH } from '../backup/backupFormat';
import { assertWithinLimit } from '../limits';
import { openZip, type ZipLimits } from '../zip/openZip';

const ZIP_LIMITS: ZipLimits = {
  fileLimitName: 'inflatedFileBytes',
  totalLimitName: 'inflatedTotalBytes',
  maxFileCount: 65_535,
};

/** The files of one skin pack. Paths are relative to the directory that holds skins.json. */
export interface PackArchive {
  /** In lowercase, with forward slashes. */
  paths: string[];
  hasOtherPacks: boolean;
  /** Ignores letter case and the kind of slash. Returns null for a missing file. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Decodes UTF-8 and drops a BOM. Another encoding is `INVALID_PACK`. */
  readText(path: string): Promise<string | null>;
}

/** macOS writes decomposed file names, and some Windows tools write backslashes. */
function normalizePath(path: string): string {
  const segments = path.normalize('NFC').split(/[\\/]/);
  return segments.filter((segment) => segment !== '' && segment !== '.').join('/');
}

function isMacMetadata(path: string): boolean {
  return /(^|[\\/])(__MACOSX[\\/]|\._)/i.test(path);
}

/** Identifies an archive that has no skins.json. */
function classifyArchive(lowercasePaths: string[]): InvalidPackReason {
  const hasPathSuffix = (suffix: string): boolean =>
    lowercasePaths.some((path) => `/${path}`.endsWith(suffix));
  if (hasPathSuffix('.mcpack')) return { kind: 'nestedArchive' };
  return { kind: hasPathSuffix(`/${BACKUP_HEADER_PATH}`) ? 'backup' : 'notSkinPack' };
}

function decodeText(bytes: Uint8Array, fileName: string): string {
  assertWithinLimit('packTextFileBytes', bytes.length);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new InvalidPackError({ kind: 'invalidEncoding', fileName }, { cause });
  }
}

/** Opens the outermost skin pack. Rejects with `INVALID_PACK`, `INVALID_ZIP` or `LIMIT_EXCEEDED`. */
export async function openPackArchive(bytes: Uint8Array): Promise<PackArchive> {
  assertWithinLimit('packArchiveBytes', bytes.length);
  const zip = await openZip(bytes, ZIP_LIMITS);
  const zipPaths = new Map<string, string>();
  const zipPathsByLowercase = new Map<string, string>();
  for (const zipPath of zip.paths.filter((path) => !isMacMetadata(path))) {
    zipPaths.set(normalizePath(zipPath), zipPath);
    zipPathsByLowercase.set(normalizePath(zipPath).toLowerCase(), zipPath);
  }
  const lowercasePaths = [...zipPathsByLowercase.keys()];

  const rootPrefixes = [...zipPaths.keys()]
    .filter((path) => `/${path}`.toLowerCase().endsWith(`/${SKIN_LIST_PATH}`))
    .map((path) => path.slice(0, -SKIN_LIST_PATH.length))
    .sort((left, right) => left.split('/').length - right.split('/').length);
  if (rootPrefixes.length === 0) throw new InvalidPackError(classifyArchive(lowercasePaths));
  const [rootPrefix] = rootPrefixes;
  const lowercasePrefix = rootPrefix.toLowerCase();

  async function readFile(path: string): Promise<Uint8Array | null> {
    const fullPath = rootPrefix + normalizePath(path);
    // An exact match comes first, because two textures may differ only in letter case.
    const zipPath = zipPaths.get(fullPath) ?? zipPathsByLowercase.get(fullPath.toLowerCase());
    return zipPath === undefined ? null : zip.readFile(zipPath);
  }

  return {
    paths: lowercasePaths
      .filter((path) => path.startsWith(lowercasePrefix))
      .map((path) => path.slice(lowercasePrefix.length)),
    hasOtherPacks: rootPrefixes.length > 1,
    readFile,
    async readText(path) {
      const fileBytes = await readFile(path);
      return fileBytes && decodeText(fileBytes, path);
    },
  };
}
