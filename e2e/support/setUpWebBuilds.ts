import path from 'node:path';

import { TEST_API_URL } from '../../scripts/testApiUrl';
import { exportWebBuild, REPOSITORY_ROOT, serveDirectory } from '../../scripts/webBuild';

async function serveBuild(entry: 'dev' | 'production', directory: string, environment = {}) {
  const outputDirectory = path.join(REPOSITORY_ROOT, directory);
  if (!process.env.E2E_SKIP_EXPORT) await exportWebBuild({ entry, outputDirectory, environment });
  return serveDirectory(outputDirectory);
}

/** Exports and serves both entries. `E2E_SKIP_EXPORT=1` reuses the previous exports. */
export default async function setUpWebBuilds() {
  const servers = await Promise.all([
    serveBuild('dev', 'dist/demo'),
    serveBuild('production', 'dist/e2e', { EXPO_PUBLIC_API_URL: TEST_API_URL }),
  ]);
  [process.env.E2E_DEMO_URL, process.env.E2E_PRODUCTION_URL] = servers.map(({ url }) => url);
  return () => servers.forEach((server) => server.close());
}
