import { array, object, string, type StringSchema, ValidationError } from 'yup';

import { CurationError } from './CurationError';
import { SKIN_MODELS } from '../../src/core/skin/types';
import { countCodePoints, normalizeLine } from '../../src/core/text/normalization';
import type { SkinRecord } from '../library/libraryRepository';
import { SKIN_ID_PATTERN } from '../library/skinId';

const MAX_TITLE_LENGTH = 80;
const MAX_TAG_LENGTH = 32;
const MAX_TAG_COUNT = 20;

function createLineSchema(maxLength: number): StringSchema {
  return string()
    .transform((value: unknown) => (typeof value === 'string' ? normalizeLine(value) : value))
    .test({
      message: `\${path} must have 1 to ${maxLength} characters`,
      test: (value) => value === undefined || (value !== '' && countCodePoints(value) <= maxLength),
    });
}

/** Accepts an array or comma-separated text. Tags are lowercase, so that chips do not repeat. */
function normalizeTags(value: unknown): unknown {
  const tags = typeof value === 'string' ? value.split(',') : value;
  if (!Array.isArray(tags)) return tags;
  const normalizedTags = tags.map((tag: unknown) =>
    typeof tag === 'string' ? normalizeLine(tag).toLowerCase() : tag,
  );
  return [...new Set(normalizedTags)].filter((tag) => tag !== '');
}

/** Leaves any other form than year-month-day for validation to reject: 01/02/2026 is ambiguous. */
function normalizeTimestamp(value: string | null): string | null {
  if (!value) return null;
  return (/^\d{4}-\d\d-\d\d/.test(value) && new Date(value).toJSON()) || value;
}

const metadataSchema = object({
  id: string().matches(SKIN_ID_PATTERN, '${path} must be 1 to 64 letters, digits, _ or inner -'),
  title: createLineSchema(MAX_TITLE_LENGTH),
  tags: array(createLineSchema(MAX_TAG_LENGTH).required())
    .transform(normalizeTags)
    .max(MAX_TAG_COUNT),
  model: string().trim().lowercase().oneOf(SKIN_MODELS),
  approvedAt: string()
    .nullable()
    .transform(normalizeTimestamp)
    .datetime('${path} must be an ISO 8601 date, received ${originalValue}'),
});

/** Validates the fields of a command line or of an imported index item. Each is optional. */
export function parseSkinMetadata(fields: object): Partial<SkinRecord> {
  try {
    return metadataSchema.validateSync(fields, { stripUnknown: true });
  } catch (cause) {
    if (!(cause instanceof ValidationError)) throw cause;
    throw new CurationError(cause.message, { cause });
  }
}
