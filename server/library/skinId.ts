/** Ids appear in URLs and on command lines, so they need no escaping and never start with `-`. */
export const SKIN_ID_PATTERN = /^\w[\w-]{0,63}$/;

export function createSkinId(contentHash: string): string {
  return contentHash.slice(0, 12);
}
