/**
 * The `EXPO_PUBLIC_API_URL` of the browser tests' production build. Chromium maps its host to the
 * test server's port, so the build, and with it Metro's cache, is the same in every run.
 */
export const TEST_API_URL = 'http://skin-backend.test';
