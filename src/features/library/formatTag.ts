/** Returns a tag in the sentence case of the app's other labels. */
export function formatTag(tag: string): string {
  return tag.replace(/^./u, (character) => character.toUpperCase());
}
