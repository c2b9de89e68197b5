import path from 'node:path';

import { exportWebBuild, REPOSITORY_ROOT, serveDirectory } from '../../scripts/webBuild';

/** Exports and serves the dev entry. `E2E_SKIP_EXPORT=1` reuses the previous export. */
export default async function setUpDemoBuild() {
  const outputDirectory = path.join(REPOSITORY_ROOT, 'dist/demo');
  if (!process.env.E2E_SKIP_EXPORT) await exportWebBuild({ entry: 'dev', outputDirectory });
  const server = await serveDirectory(outputDirectory);
  process.env.E2E_DEMO_URL = server.url;
  return () => server.close();
}
