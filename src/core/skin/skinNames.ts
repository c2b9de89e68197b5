import { string } from 'yup';

import { createSkinName, MAX_SKIN_NAME_LENGTH } from './localSkin';
import { countCodePoints, normalizeLine, normalizeSearchText } from '../text/normalization';

/** Validates a typed name in the form in which it is stored. */
export const skinNameSchema = string()
  .transform(normalizeLine)
  .required('Enter a name')
  .test(
    'maxCodePoints',
    `Use at most ${MAX_SKIN_NAME_LENGTH} characters`,
    (name) => countCodePoints(name) <= MAX_SKIN_NAME_LENGTH,
  );

/** Like `createSkinName`, but appends a number if the name's search form is in `usedSearchNames`. */
export function createUniqueSkinName(
  text: string,
  suffix: string,
  usedSearchNames: ReadonlySet<string>,
): string {
  let name = createSkinName(text, suffix);
  for (let ordinal = 2; usedSearchNames.has(normalizeSearchText(name)); ordinal++) {
    name = createSkinName(text, `${suffix} ${ordinal}`);
  }
  return name;
}
