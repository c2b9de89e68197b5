/**
 * Returns the origin and path prefix without a trailing slash, or null for anything but an HTTP(S)
 * URL. The app compares its base URL with the server's texture URLs, so both use this form.
 */
export function normalizeBaseUrl(baseUrl: string): string | null {
  try {
    const { protocol, origin, pathname } = new URL(baseUrl);
    return /^https?:$/.test(protocol) ? origin + pathname.replace(/\/+$/, '') : null;
  } catch {
    return null;
  }
}
