import { Buffer } from 'buffer';

import { buf as computeCrc32 } from 'crc-32';

import { BackupError } from './BackupError';
import {
  checksumSchema,
  FORMAT_NAME,
  FORMAT_VERSION,
  HEADER_PATH,
  headerSchema,
  packRecordSchema,
  RECORDS_PATH,
  recordsSchema,
  skinRecordSchema,
} from './backupFormat';
import type { BackupReader, EntryListener } from './types';
import { assertWithinLimit, LIMITS } from '../limits';
import { parseVersion } from '../pack/packVersion';
import type { PackEntry, SkinPack } from '../pack/types';
import { readPngDimensions } from '../png/pngChunks';
import { decodePng } from '../png/pngCodec';
import type { LocalSkin } from '../skin/localSkin';
import { computeTextureChecksum, TEXTURE_SIZE } from '../skin/pixels';
import { openZip, type ZipLimits, type ZipReader } from '../zip/openZip';

type ReadFile = ZipReader['readFile'];

const ZIP_SIGNATURE = 'PK';
const STRICT = { strict: true };
const ZIP_LIMITS: ZipLimits = {
  fileLimitName: 'backupFileBytes',
  totalLimitName: 'backupArchiveBytes',
  // An archiver can add a directory record and a macOS metadata file for each file.
  maxFileCount: 4 * LIMITS.backupTextureCount,
};

function throwBackupError(cause: unknown): never {
  if (cause instanceof BackupError) throw cause;
  throw new BackupError('DAMAGED_BACKUP', `backup reading failed: ${String(cause)}`, { cause });
}

function parseJson(bytes: Uint8Array): unknown {
  return JSON.parse(Buffer.from(bytes).toString());
}

async function readPixels(readFile: ReadFile, path: string): Promise<Uint8Array> {
  const png = await readFile(path);
  const { width, height } = readPngDimensions(png);
  if (width !== TEXTURE_SIZE || height !== TEXTURE_SIZE) {
    throw new BackupError('DAMAGED_BACKUP', `${path} must be 64x64, received ${width}x${height}`);
  }
  return decodePng(png).pixels;
}

async function readSkin(readFile: ReadFile, value: unknown): Promise<LocalSkin> {
  const { texture, ...fields } = skinRecordSchema.validateSync(value, STRICT);
  const pixels = await readPixels(readFile, texture);
  return { ...fields, pixels, checksum: computeTextureChecksum({ pixels, model: fields.model }) };
}

async function readPack(
  readFile: ReadFile,
  value: unknown,
  onEntry?: EntryListener,
): Promise<SkinPack> {
  const record = packRecordSchema.validateSync(value, STRICT);
  const entries: PackEntry[] = [];
  for (const { texture, originalTexture, ...fields } of record.entries) {
    entries.push({
      ...fields,
      pixels: await readPixels(readFile, texture),
      originalPixels: originalTexture === null ? null : await readPixels(readFile, originalTexture),
    });
    await onEntry?.();
  }
  const versionText = record.lastExportedVersion;
  return {
    ...record,
    entries,
    lastExportedVersion: versionText ? parseVersion(versionText) : null,
  };
}

/** Resolves paths beside the header, which is nested if the backup was unzipped and zipped again. */
async function openArchive(bytes: Uint8Array): Promise<ReadFile> {
  if (String.fromCharCode(bytes[0], bytes[1]) !== ZIP_SIGNATURE) {
    throw new BackupError('NOT_A_BACKUP', 'bytes must start with the zip signature');
  }
  const { paths, readFile } = await openZip(bytes, ZIP_LIMITS);
  const headerPath = paths.find((path) => `/${path}`.endsWith(`/${HEADER_PATH}`));
  if (!headerPath) throw new BackupError('NOT_A_BACKUP', `the archive has no ${HEADER_PATH}`);
  return (path) => readFile(headerPath.slice(0, -HEADER_PATH.length) + path);
}

function assertSupportedFormat(header: unknown): void {
  if (!headerSchema.isValidSync(header, STRICT) || header.format !== FORMAT_NAME) {
    throw new BackupError('NOT_A_BACKUP', `${HEADER_PATH} must declare the format ${FORMAT_NAME}`);
  }
  if (header.formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      'NEWER_BACKUP',
      `formatVersion must be at most ${FORMAT_VERSION}, received ${header.formatVersion}`,
    );
  }
}

async function createReader(readFile: ReadFile): Promise<BackupReader> {
  const header = parseJson(await readFile(HEADER_PATH));
  assertSupportedFormat(header);
  const { recordsCrc32 } = checksumSchema.validateSync(header, STRICT);
  const recordsBytes = await readFile(RECORDS_PATH);
  if (computeCrc32(recordsBytes) >>> 0 !== recordsCrc32) {
    throw new BackupError('DAMAGED_BACKUP', `${RECORDS_PATH} must have the CRC ${recordsCrc32}`);
  }
  const { skins, packs } = recordsSchema.validateSync(parseJson(recordsBytes), STRICT);
  const entryCount = packs.flatMap((pack) => pack.entries).length;
  // Records can share one small PNG, so the archive's size does not bound what they would store.
  assertWithinLimit('backupTextureCount', skins.length + entryCount);
  return {
    skinCount: skins.length,
    packCount: packs.length,
    entryCount,
    readSkin: (index) => readSkin(readFile, skins[index]).catch(throwBackupError),
    readPack: (index, onEntry) => readPack(readFile, packs[index], onEntry).catch(throwBackupError),
  };
}

/** Rejects with `NOT_A_BACKUP`, `NEWER_BACKUP` or `DAMAGED_BACKUP`. */
export function openBackup(bytes: Uint8Array): Promise<BackupReader> {
  return openArchive(bytes).then(createReader).catch(throwBackupError);
}
