import path from 'node:path';

import { test as demoTest, expect } from './test';
import { TEST_API_URL } from '../../scripts/testApiUrl';
import { exportWebBuild, REPOSITORY_ROOT, serveDirectory } from '../../scripts/webBuild';
import { createTestBackend, type TestBackend } from '../../test/server/createTestBackend';

const SETUP_TIMEOUT_MS = 600_000;

/**
 * Runs against the production entry's build, with the real server, the starter library and a fake
 * upstream. These are worker fixtures, so a run without such a test needs none of them.
 */
export const test = demoTest.extend<object, { backend: TestBackend; productionUrl: string }>({
  backend: [
    async ({}, provide) => {
      const backend = await createTestBackend();
      try {
        expect(await backend.runCli('import', 'dev/media')).toMatchObject({ exitCode: 0 });
        await provide(backend);
      } finally {
        await backend.close();
      }
    },
    { scope: 'worker' },
  ],

  productionUrl: [
    async ({}, provide) => {
      const outputDirectory = path.join(REPOSITORY_ROOT, 'dist/e2e');
      const environment = { EXPO_PUBLIC_API_URL: TEST_API_URL };
      if (!process.env.E2E_SKIP_EXPORT) {
        await exportWebBuild({ entry: 'production', outputDirectory, environment });
      }
      const server = await serveDirectory(outputDirectory);
      await provide(server.url);
      server.close();
    },
    { scope: 'worker', timeout: SETUP_TIMEOUT_MS },
  ],

  launchOptions: async ({ launchOptions, backend }, provide) => {
    const { url } = await backend.startServer();
    const rules = `MAP ${new URL(TEST_API_URL).host} ${new URL(url).host}`;
    const args = [
      ...(launchOptions.args ?? []),
      '--no-proxy-server',
      `--host-resolver-rules=${rules}`,
    ];
    await provide({ ...launchOptions, args });
  },

  baseURL: ({ productionUrl }, provide) => provide(productionUrl),
});
