import { isFileUrl } from './isFileUrl';

/**
 * Keeps the router from treating an opened file as a route; `createOpenedFiles` delivers the file.
 * Null leaves the current screen in place.
 */
export function redirectSystemPath(event: { path: string; initial: boolean }): string | null {
  if (!isFileUrl(event.path)) return event.path;
  return event.initial ? '/skins' : null;
}
