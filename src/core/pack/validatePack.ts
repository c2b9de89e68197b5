import { array, object, string, type StringSchema, ValidationError } from 'yup';

import {
  escapeName,
  getNameKey,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  normalizeDescription,
} from './packText';
import type { McpackEntry, PackFields } from './types';
import { countCodePoints } from '../text/normalization';

/** The user's text for each invalid input. `entryNames` is keyed by entry id. */
export interface PackErrors {
  fields: Partial<Record<keyof PackFields | 'entries', string>>;
  entryNames: Partial<Record<string, string>>;
}

interface PackText extends PackFields {
  entries: Pick<McpackEntry, 'id' | 'localName'>[];
}

/** Text is validated as `formatText` will write it. */
function createTextSchema(formatText: (text: string) => string, maxLength: number): StringSchema {
  return string()
    .transform(formatText)
    .test(
      'maxLength',
      `Use ${maxLength} characters or fewer`,
      (text = '') => countCodePoints(text) <= maxLength,
    );
}

function createNameSchema(requiredMessage: string): StringSchema {
  return createTextSchema(escapeName, MAX_NAME_LENGTH).required(requiredMessage);
}

const PACK_SCHEMA = object({
  name: createNameSchema('Enter a pack name'),
  creator: createNameSchema('Enter a creator name'),
  description: createTextSchema(normalizeDescription, MAX_DESCRIPTION_LENGTH),
  entries: array(createNameSchema('Enter a skin name'))
    .min(1, 'Add at least one skin')
    .test('uniqueNames', (names = [], { createError }) => {
      const usedKeys = new Set<string>();
      const errors = names.flatMap((name = '', index) => {
        const key = getNameKey(name);
        const isDuplicate = key !== '' && usedKeys.has(key);
        usedKeys.add(key);
        return isDuplicate
          ? createError({
              path: `entries[${index}]`,
              message: 'Another skin already has this name',
            })
          : [];
      });
      return errors.length === 0 || new ValidationError(errors);
    }),
});

/** Returns null if the pack can be exported. */
export function validatePack({ name, creator, description, entries }: PackText): PackErrors | null {
  try {
    PACK_SCHEMA.validateSync(
      { name, creator, description, entries: entries.map((entry) => entry.localName) },
      { abortEarly: false, disableStackTrace: true },
    );
    return null;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const errors: PackErrors = { fields: {}, entryNames: {} };
    for (const { path = '', message } of error.inner) {
      const entryIndex = /^entries\[(\d+)]$/.exec(path)?.[1];
      if (entryIndex) errors.entryNames[entries[Number(entryIndex)].id] = message;
      else errors.fields[path as keyof PackErrors['fields']] = message;
    }
    return errors;
  }
}
