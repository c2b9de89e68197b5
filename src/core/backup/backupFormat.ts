import { array, type InferType, number, object, string } from 'yup';

import { parseVersion } from '../pack/packVersion';
import { SKIN_SOURCES } from '../skin/localSkin';
import { SKIN_MODELS } from '../skin/types';

export const FORMAT_NAME = 'skin-editor-pack-maker-backup';
export const FORMAT_VERSION = 1;
export const HEADER_PATH = 'backup.json';
export const RECORDS_PATH = 'records.json';

/** The fields that every format version keeps. */
export const headerSchema = object({
  format: string().defined(),
  formatVersion: number().integer().min(1).defined(),
});

/** The zip reader does not verify CRCs. PNGs have their own; this one covers the records. */
export const checksumSchema = object({ recordsCrc32: number().defined() });

/** Items are validated one by one as they are read, so that a large backup reports progress. */
export const recordsSchema = object({ skins: array().defined(), packs: array().defined() });

// The schemas accept whatever storage accepts, so that every backup can be restored.
const text = string().defined();
const timestamp = text.test('timestamp', (value) => !Number.isNaN(Date.parse(value)));

export const skinRecordSchema = object({
  id: text,
  name: text,
  model: text.oneOf(SKIN_MODELS),
  texture: text,
  source: text.oneOf(SKIN_SOURCES),
  sourceRef: text.nullable(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const entryRecordSchema = object({
  id: text,
  localName: text,
  model: text.oneOf(SKIN_MODELS),
  texture: text,
  originalTexture: text.nullable(),
  sourceSkinId: text.nullable(),
  sourceChecksum: number().integer().defined().nullable(),
});

export const packRecordSchema = object({
  id: text,
  packUuid: text,
  skinsUuid: text,
  lastExportedVersion: text
    .nullable()
    .test('version', (value) => value === null || parseVersion(value) !== null),
  name: text,
  creator: text,
  description: text,
  updatedAt: timestamp,
  entries: array(entryRecordSchema).defined(),
});

export type SkinRecord = InferType<typeof skinRecordSchema>;
export type EntryRecord = InferType<typeof entryRecordSchema>;
export type PackRecord = InferType<typeof packRecordSchema>;
