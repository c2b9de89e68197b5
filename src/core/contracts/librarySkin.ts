import { assertWithinLimit } from '../limits';
import { MalformedReplyError } from './MalformedReplyError';
import { SKIN_MODELS, type SkinModel } from '../skin/types';

/** One item of `/library/index.json`. */
export interface LibrarySkin {
  id: string;
  title: string;
  tags: string[];
  model: SkinModel;
  imagePath: string;
  thumbPath: string;
  status: 'approved';
  approvedAt: string;
}

export const LIBRARY_INDEX_PATH = '/library/index.json';

export function getLibraryImagePaths(id: string): Pick<LibrarySkin, 'imagePath' | 'thumbPath'> {
  return { imagePath: `/library/skins/${id}.png`, thumbPath: `/library/thumbs/${id}.png` };
}

function isText(value: unknown): value is string {
  return typeof value === 'string' && value !== '';
}

/** With this prefix, a path appended to the base URL cannot name another host. */
function isLibraryPath(value: unknown): boolean {
  return typeof value === 'string' && value.startsWith('/library/');
}

/** Plain checks instead of a yup schema, because they run for up to 50,000 items on Hermes. */
function isLibrarySkin(value: unknown): value is LibrarySkin {
  if (typeof value !== 'object' || value === null) return false;
  const item = value as Record<keyof LibrarySkin, unknown>;
  return (
    item.status === 'approved' &&
    isText(item.id) &&
    isText(item.title) &&
    isText(item.approvedAt) &&
    SKIN_MODELS.includes(item.model as SkinModel) &&
    isLibraryPath(item.imagePath) &&
    isLibraryPath(item.thumbPath) &&
    Array.isArray(item.tags) &&
    item.tags.every(isText)
  );
}

/**
 * Returns the items of a parsed index without those that are malformed, are not approved or repeat
 * an id. Throws `MALFORMED_REPLY` or `LIMIT_EXCEEDED`.
 */
export function parseLibraryIndex(body: unknown): LibrarySkin[] {
  if (!Array.isArray(body)) {
    throw new MalformedReplyError(`library index must be an array, received ${typeof body}`);
  }
  assertWithinLimit('librarySkinCount', body.length);
  const ids = new Set<string>();
  const skins: LibrarySkin[] = [];
  for (const item of body) {
    if (!isLibrarySkin(item) || ids.has(item.id)) continue;
    ids.add(item.id);
    skins.push(item);
  }
  return skins;
}
