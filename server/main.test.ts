import { runScript } from '../test/server/serverProcesses';
import { setUpTestBackend } from '../test/server/setUpTestBackend';
import { waitUntil } from '../test/server/waitUntil';

const backend = setUpTestBackend();

afterEach(() => backend.stopServers());

describe('startup', () => {
  test('names every invalid setting, without the password', async () => {
    const { exitCode, stderr } = await runScript('server/main.ts', [], {
      DATABASE_URL: 'mysql://user:hunter2@localhost/skins',
      PORT: 'eighty',
      PUBLIC_BASE_URL: 'skins.test',
      PLAYER_TEXTURE_ORIGIN: 'ftp://textures.test',
    });
    expect(exitCode).toBe(1);
    for (const name of ['DATABASE_URL', 'PORT', 'PUBLIC_BASE_URL', 'PLAYER_TEXTURE_ORIGIN']) {
      expect(stderr).toContain(`${name} must`);
    }
    expect(stderr).not.toContain('hunter2');
  });

  test('names a missing database, an invalid proxy list and a port in use', async () => {
    const failures = [
      [{ DATABASE_URL: backend.database.url.replace('_test_', '_missing_') }, 'does not exist'],
      [{ TRUSTED_PROXIES: '1' }, 'TRUSTED_PROXIES must'],
      [{ PORT: new URL(backend.upstream.url).port }, 'address already in use'],
    ];
    await Promise.all(
      failures.map(([environment, expectedMessage]) =>
        expect(backend.startServer(environment)).rejects.toThrow(expectedMessage),
      ),
    );
  });
});

test('losing the database gives 503, and the same process recovers', async () => {
  const server = await backend.startServer();
  const { name } = backend.upstream.addPlayer('Stone_Fox');
  const waitForStatus = (expectedStatus) =>
    waitUntil(async () => {
      for (const path of ['/health', '/library/index.json', `/players/by-name/${name}`]) {
        expect((await server.fetchPath(path)).status).toBe(expectedStatus);
      }
    });
  await waitForStatus(200);

  await backend.database.setConnectionsAllowed(false);
  await backend.database.terminateConnections();
  await waitForStatus(503);

  await backend.database.setConnectionsAllowed(true);
  await waitForStatus(200);
});

test('a connection that drops during a query fails only that request', async () => {
  const { query, terminateConnections } = backend.database;
  const server = await backend.startServer();
  const waitForLock = (isGranted) =>
    waitUntil(async () => {
      const sql = `SELECT 1 FROM pg_locks WHERE relation = 'library_skins'::regclass AND granted = $1`;
      expect(await query(sql, [isGranted])).toHaveLength(1);
    });
  const lockQuery = query('BEGIN; LOCK library_skins; SELECT pg_sleep(60)').catch(() => {});
  await waitForLock(true);
  const blockedRequest = server.fetchPath('/library/index.json');
  await waitForLock(false);

  await terminateConnections('Lock');
  expect((await blockedRequest).status).toBe(503);
  await Promise.all([terminateConnections(), lockQuery]);
  await waitUntil(async () =>
    expect((await server.fetchPath('/library/index.json')).status).toBe(200),
  );
});

test('SIGTERM lets a request in progress finish, then exits with code 0', async () => {
  const server = await backend.startServer({ UPSTREAM_TIMEOUT_MS: '20000' });
  const { id, name } = backend.upstream.addPlayer('Slow_Reply');
  const upstreamRequest = new Promise((resolve) =>
    backend.upstream.setInterceptor((_response, sendReply) => resolve(sendReply)),
  );
  const request = server.fetchPath(`/players/by-name/${name}`);
  const sendReply = await upstreamRequest;

  const completion = server.stop();
  await waitUntil(() => expect(server.fetchPath('/health')).rejects.toThrow('fetch failed'));
  sendReply();
  expect(await (await request).json()).toEqual({ id, name });
  expect((await completion).exitCode).toBe(0);
});
