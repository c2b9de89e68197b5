import { test as demoTest, expect } from './test';
import { TEST_API_URL } from '../../scripts/testApiUrl';
import { createTestBackend, type TestBackend } from '../../test/server/createTestBackend';

/**
 * Runs against the production entry's build, with the real server, the starter library and a fake
 * upstream. The backend is a worker fixture, so a run without such a test needs no PostgreSQL.
 */
export const test = demoTest.extend<object, { backend: TestBackend }>({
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

  baseURL: ({}, provide) => provide(process.env.E2E_PRODUCTION_URL),
});
