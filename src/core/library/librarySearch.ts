import type { LibrarySkin } from '../contracts/librarySkin';
import { normalizeSearchText } from '../text/normalization';

export interface LibraryTag {
  /** Equal for spellings that differ only in case, accents or spaces. */
  key: string;
  label: string;
  skinCount: number;
}

interface SearchRecord {
  skin: LibrarySkin;
  /** The title, followed by the tags. */
  text: string;
  titleLength: number;
  tagKeys: string[];
}

export interface SearchIndex {
  records: SearchRecord[];
  /** Most frequent first. */
  tags: LibraryTag[];
}

export interface LibraryQuery {
  searchText: string;
  tagKey: string | null;
}

/** iOS keyboards type a typographic apostrophe by default. */
function createSearchKey(text: string): string {
  return normalizeSearchText(text).replace(/[‘’]/g, "'");
}

/** Normalizes all text once, so that a keystroke costs only substring comparisons. */
export function createSearchIndex(skins: readonly LibrarySkin[]): SearchIndex {
  const tagsByKey = new Map<string, LibraryTag>();
  const tagsByLabel = new Map<string, LibraryTag>();

  function registerTag(label: string): LibraryTag {
    const key = createSearchKey(label);
    const tag = tagsByKey.get(key) ?? { key, label, skinCount: 0 };
    tagsByKey.set(key, tag);
    tagsByLabel.set(label, tag);
    return tag;
  }

  const records = skins.map((skin) => {
    const tagKeys: string[] = [];
    for (const label of skin.tags) {
      const tag = tagsByLabel.get(label) ?? registerTag(label);
      if (tagKeys.includes(tag.key)) continue;
      tagKeys.push(tag.key);
      tag.skinCount++;
    }
    const titleText = createSearchKey(skin.title);
    return {
      skin,
      text: `${titleText} ${tagKeys.join(' ')}`,
      titleLength: titleText.length,
      tagKeys,
    };
  });

  tagsByKey.delete('');
  const tags = Array.from(tagsByKey.values()).sort(
    (first, second) => second.skinCount - first.skinCount || (first.key < second.key ? -1 : 1),
  );
  return { records, tags };
}

/**
 * Returns the skins that have the tag `tagKey` and whose title and tags together contain every
 * word of `searchText`. Skins that match by title alone come first.
 */
export function searchLibrary(
  { records }: SearchIndex,
  { searchText, tagKey }: LibraryQuery,
): LibrarySkin[] {
  const words = Array.from(new Set(createSearchKey(searchText).match(/[^ ,#]+/g)));
  const titleMatches: LibrarySkin[] = [];
  const tagMatches: LibrarySkin[] = [];
  records.forEach((record) => {
    if (tagKey !== null && !record.tagKeys.includes(tagKey)) return;
    let matches = titleMatches;
    // An indexed loop avoids an iterator per record, which is slow on Hermes.
    for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
      const offset = record.text.indexOf(words[wordIndex]);
      if (offset < 0) return;
      if (offset > record.titleLength) matches = tagMatches;
    }
    matches.push(record.skin);
  });
  return titleMatches.concat(tagMatches);
}
