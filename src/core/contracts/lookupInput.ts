import { string } from 'yup';

const NAME_LENGTH_MESSAGE = 'A name has 3 to 16 characters, and a UUID has 32';
const UUID_MESSAGE = 'A UUID has 32 characters: 0–9 and a–f';

/** Names are case-insensitive, so this casts to lowercase. */
export const playerNameSchema = string()
  .trim()
  .lowercase()
  .required('Enter a player name or UUID')
  .matches(/^\w*$/, 'Use only letters, digits and _')
  .min(3, NAME_LENGTH_MESSAGE)
  .max(16, NAME_LENGTH_MESSAGE);

/** Casts to 32 lowercase hex digits. */
export const playerUuidSchema = string()
  .trim()
  .lowercase()
  .transform((value: unknown) => (typeof value === 'string' ? value.replace(/-/g, '') : value))
  .required(UUID_MESSAGE)
  .matches(/^[0-9a-f]{32}$/, UUID_MESSAGE);

/** Hex digits and dashes, too long for a name. */
const UUID_CANDIDATE_PATTERN = /^[0-9a-f-]{17,}$/i;

export interface LookupQuery {
  kind: 'name' | 'uuid';
  /** Lowercase, without spaces or dashes. */
  value: string;
}

/** Parses a typed or pasted name or UUID. Throws yup's `ValidationError` with the user's text. */
export function parseLookupInput(text: string): LookupQuery {
  // Japanese keyboards type full-width letters, and chat apps add invisible format characters.
  const input = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  return UUID_CANDIDATE_PATTERN.test(input)
    ? { kind: 'uuid', value: playerUuidSchema.validateSync(input) }
    : { kind: 'name', value: playerNameSchema.validateSync(input) };
}
