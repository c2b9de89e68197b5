import { decodeTextures } from '../../src/core/contracts/playerProfile';
import { setUpTestBackend } from '../../test/server/setUpTestBackend';
import { waitUntil } from '../../test/server/waitUntil';

const PUBLIC_BASE_URL = 'https://skins.test/api';

const backend = setUpTestBackend();
let server;
let replica;
let shortTimeoutServer;
let playerCount = 0;

beforeAll(async () => {
  [server, replica, shortTimeoutServer] = await Promise.all([
    backend.startServer(),
    backend.startServer({ PUBLIC_BASE_URL: `${PUBLIC_BASE_URL}/`, LOOKUP_CACHE_MAX_ROWS: '5' }),
    backend.startServer({ UPSTREAM_TIMEOUT_MS: '100' }),
  ]);
});

beforeEach(() => {
  backend.upstream.requestPaths.length = 0;
});

function addPlayer(options) {
  const player = backend.upstream.addPlayer(`Secret_Name${++playerCount}`, options);
  const paths = {
    identity: `/players/by-name/${player.name}`,
    profile: `/players/${player.id}`,
    texture: `/players/textures/${player.textureHash}.png`,
  };
  return { ...player, paths };
}

async function fetchJson(target, path) {
  return (await target.fetchPath(path)).json();
}

function fetchStatuses(target, paths) {
  return Promise.all(
    Object.values(paths).map(async (path) => (await target.fetchPath(path)).status),
  );
}

function expireCache() {
  return backend.database.query('UPDATE lookup_cache SET expires_at = now()');
}

describe('lookups', () => {
  test.each(['classic', 'slim'])('resolve a name to a %s texture on this server', async (model) => {
    const { id, name, png, paths } = addPlayer({ model });
    expect(await fetchJson(server, `/players/by-name/${name.toUpperCase()}`)).toEqual({ id, name });

    const dashedUuid = id.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-').toUpperCase();
    const profile = await fetchJson(server, `/players/${dashedUuid}`);
    expect(profile).toEqual({ id, name, textures: expect.any(String) });
    expect(decodeTextures(profile.textures)).toEqual({ url: server.url + paths.texture, model });
    expect(atob(profile.textures)).not.toContain(backend.upstream.url);

    const response = await server.fetchPath(paths.texture);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'image/png',
      'cache-control': expect.stringContaining('immutable'),
      'access-control-allow-origin': '*',
    });
    expect(Buffer.from(await response.arrayBuffer()).equals(png)).toBe(true);
  });

  test('keep only the hash of the upstream URL, under PUBLIC_BASE_URL', async () => {
    const { paths } = addPlayer({ textureUrl: `${backend.upstream.url}/other/abc123` });
    const { url } = decodeTextures((await fetchJson(replica, paths.profile)).textures);
    expect(url).toBe(`${PUBLIC_BASE_URL}/players/textures/abc123.png`);
    await replica.fetchPath(url.slice(PUBLIC_BASE_URL.length));
    expect(backend.upstream.requestPaths.at(-1)).toBe('/texture/abc123');
  });

  test('pass on a profile without a skin', async () => {
    const { paths } = addPlayer({ model: null });
    expect(decodeTextures((await fetchJson(server, paths.profile)).textures)).toBeNull();
  });

  test('reject invalid input without calling upstream', async () => {
    const paths = ['by-name/ab', 'by-name/a%2Fb%00', 'not-a-uuid', 'textures/a%2Fb.png'];
    const statuses = await fetchStatuses(
      server,
      paths.map((path) => `/players/${path}`),
    );
    expect(statuses).toEqual([400, 400, 400, 400]);
    expect(backend.upstream.requestPaths).toEqual([]);
  });
});

describe('the cache', () => {
  test('is shared by replicas until it expires', async () => {
    const { paths } = addPlayer();
    await fetchStatuses(server, paths);
    expect(await fetchStatuses(replica, paths)).toEqual([200, 200, 200]);
    expect(backend.upstream.requestPaths).toHaveLength(3);
    await expireCache();
    await fetchStatuses(replica, paths);
    expect(backend.upstream.requestPaths).toHaveLength(6);
  });

  test('stores upstream 404 and 204 as 404, but not as a fallback', async () => {
    const paths = ['/players/by-name/nobody', `/players/${'0'.repeat(32)}`];
    expect(await fetchStatuses(server, paths)).toEqual([404, 404]);
    expect(await fetchStatuses(server, paths)).toEqual([404, 404]);
    expect(backend.upstream.requestPaths).toHaveLength(2);
    await expireCache();
    backend.upstream.setInterceptor((response) => response.writeHead(500).end());
    expect(await fetchStatuses(server, paths)).toEqual([429, 429]);
  });

  test('keeps the newest LOOKUP_CACHE_MAX_ROWS entries', async () => {
    const names = Array.from({ length: 8 }, (_, index) => `bounded${index}`);
    for (const name of names) await replica.fetchPath(`/players/by-name/${name}`);
    const rows = await backend.database.query('SELECT key FROM lookup_cache ORDER BY key');
    expect(rows).toEqual(names.slice(3).map((name) => ({ key: `identity/${name}` })));
  });

  test('neither serves nor keeps an entry after its retention time', async () => {
    const { paths } = addPlayer();
    await fetchStatuses(server, paths);
    await backend.database.query(`UPDATE lookup_cache SET fetched_at = now() - interval '8 days'`);
    backend.upstream.setInterceptor((response) => response.writeHead(500).end());
    expect(await fetchStatuses(server, paths)).toEqual([429, 429, 429]);
    backend.upstream.setInterceptor(null);
    await server.fetchPath(paths.identity);
    expect(await backend.database.query('SELECT key FROM lookup_cache')).toHaveLength(1);
  });

  test('makes one upstream request for concurrent lookups on two replicas', async () => {
    const { paths } = addPlayer();
    const heldReplies = [];
    backend.upstream.setInterceptor((_response, sendReply) => heldReplies.push(sendReply));
    const requests = [server, replica].map((target) =>
      fetchStatuses(target, Array(10).fill(paths.identity)),
    );
    await waitUntil(() => expect(heldReplies).not.toEqual([]));
    // A round trip through each replica, so that both have started their lookups.
    await Promise.all([server, replica].map((target) => target.fetchPath('/health')));
    heldReplies.forEach((sendReply) => sendReply());
    expect((await Promise.all(requests)).flat()).toEqual(Array(20).fill(200));
    expect(backend.upstream.requestPaths).toHaveLength(1);
  });

  test('takes over the expired lease of a crashed replica', async () => {
    const { id, paths } = addPlayer();
    await backend.database.query('INSERT INTO lookup_leases VALUES ($1, now())', [`profile/${id}`]);
    expect((await server.fetchPath(paths.profile)).status).toBe(200);
    expect(await backend.database.query('SELECT key FROM lookup_leases')).toEqual([]);
  });
});

describe('an upstream failure gives 429 or the stale answer, and is not cached', () => {
  async function assertFailureHandling(target, sendFailure) {
    const player = addPlayer();
    const { paths } = player;
    const interceptor = (response) => sendFailure(response, player);
    backend.upstream.setInterceptor(interceptor);
    expect(await fetchStatuses(target, paths)).toEqual([429, 429, 429]);

    backend.upstream.setInterceptor(null);
    expect(await fetchStatuses(server, paths)).toEqual([200, 200, 200]);

    await expireCache();
    backend.upstream.setInterceptor(interceptor);
    expect(await fetchStatuses(target, paths)).toEqual([200, 200, 200]);
    expect(await fetchJson(target, paths.identity)).toEqual({ id: player.id, name: player.name });
    expect(backend.upstream.requestPaths).not.toContain('/redirect-target');
  }

  test.each([302, 400, 403, 429, 500, 503])('status %i', (status) =>
    assertFailureHandling(server, (response) =>
      response.writeHead(status, { location: '/redirect-target' }).end('<html>Refused</html>'),
    ),
  );

  test.each([
    ['an empty body', (response) => response.end()],
    ['an HTML body', (response, { name }) => response.end(`<html>${name}</html>`)],
    ['JSON of another shape', (response, { name }) => response.end(JSON.stringify({ id: name }))],
    ['an oversized body', (response, { png }) => response.end(Buffer.concat([png], 1024 * 1024))],
    ['a dropped connection', (response) => response.destroy()],
  ])('%s', (_label, sendFailure) => assertFailureHandling(server, sendFailure));

  test.each([
    ['before the headers', () => {}],
    ['in the body', (response) => response.write('{')],
  ])('a timeout %s', (_label, sendFailure) =>
    assertFailureHandling(shortTimeoutServer, sendFailure),
  );
});

test('logs hold no client address, name or UUID', async () => {
  const loggingServer = await backend.startServer({ TRUSTED_PROXIES: '127.0.0.1' });
  const { id, name, paths } = addPlayer();
  const fetchAsClient = (path) =>
    loggingServer.fetchPath(path, { headers: { 'x-forwarded-for': '203.0.113.9' } });
  await fetchAsClient(paths.identity);
  for (const suffix of ['!', '/unknown', '%E0%A4']) await fetchAsClient(paths.identity + suffix);
  backend.upstream.setInterceptor((response) => response.end(`${name} ${id}`));
  await fetchAsClient(paths.profile);
  await backend.database.query('ALTER TABLE lookup_cache RENAME TO renamed_cache');
  await fetchAsClient(paths.identity);
  await backend.database.query('ALTER TABLE renamed_cache RENAME TO lookup_cache');
  await loggingServer.stop();

  const log = loggingServer.getLog().replace(loggingServer.url, '');
  expect(log).toContain('malformed body');
  expect(log).toContain('"route":"/players/by-name/:name","statusCode":503');
  expect(log).not.toMatch(new RegExp(`secret_name|${id}|203.0.113.9|127.0.0.1`, 'i'));
});
