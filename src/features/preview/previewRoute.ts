export type PreviewRoute =
  | { source: 'library' | 'player' | 'local'; id: string }
  | { source: 'entry'; id: string; packId: string };

/** Returns null if the search parameters of `/preview` identify no skin. */
export function parsePreviewRoute({
  source,
  id,
  packId,
}: Record<string, unknown>): PreviewRoute | null {
  if (typeof id !== 'string' || id === '') return null;
  if (source === 'library' || source === 'player' || source === 'local') return { source, id };
  return source === 'entry' && typeof packId === 'string' ? { source, id, packId } : null;
}

/** Returns where Back leads when the preview was opened directly, as after a reload. */
export function getParentHref(route: PreviewRoute): string {
  if (route.source === 'entry') return `/packs/${encodeURIComponent(route.packId)}`;
  return route.source === 'library' ? '/library' : '/skins';
}
