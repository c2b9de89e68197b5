import { setUpTestBackend } from '../../test/server/setUpTestBackend';

const backend = setUpTestBackend();
let nameCount = 0;

/** Looks up a new, unknown name: 404 means that the request reached upstream. */
async function fetchLookupStatus(server, forwardedFor) {
  const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
  return (await server.fetchPath(`/players/by-name/unknown${++nameCount}`, { headers })).status;
}

describe('the upstream limit', () => {
  let servers;

  beforeAll(async () => {
    const environment = { UPSTREAM_REQUESTS_PER_MINUTE: '2' };
    servers = await Promise.all([0, 1].map(() => backend.startServer(environment)));
  });

  afterEach(() => backend.database.query('DELETE FROM upstream_token_buckets'));

  test('is shared by replicas, and refills only to its capacity', async () => {
    const fetchBurstStatuses = async () =>
      (
        await Promise.all([...servers, ...servers].map((server) => fetchLookupStatus(server)))
      ).sort();
    expect(await fetchBurstStatuses()).toEqual([404, 404, 429, 429]);
    await backend.database.query(
      `UPDATE upstream_token_buckets SET refilled_at = refilled_at - interval '1 hour'`,
    );
    expect(await fetchBurstStatuses()).toEqual([404, 404, 429, 429]);
    expect(backend.upstream.requestPaths).toHaveLength(4);
  });

  test("pauses every replica for upstream's Retry-After", async () => {
    backend.upstream.setInterceptor((response) =>
      response.writeHead(429, { 'retry-after': '300' }).end(),
    );
    expect(await fetchLookupStatus(servers[0])).toBe(429);
    backend.upstream.setInterceptor(null);
    expect(await fetchLookupStatus(servers[1])).toBe(429);
    await backend.database.query('UPDATE upstream_token_buckets SET paused_until = now()');
    expect(await fetchLookupStatus(servers[1])).toBe(404);
  });
});

describe('the client limit', () => {
  test('ignores X-Forwarded-For by default, and does not apply to the library', async () => {
    const server = await backend.startServer({ CLIENT_REQUESTS_PER_MINUTE: '1' });
    expect(await fetchLookupStatus(server, '203.0.113.1')).toBe(404);
    expect(await fetchLookupStatus(server, '203.0.113.2')).toBe(429);

    const { headers } = await server.fetchPath(`/players/${'0'.repeat(32)}`);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
    expect(headers.get('access-control-allow-origin')).toBe('*');
    expect((await server.fetchPath('/library/index.json')).status).toBe(200);
  });

  test('counts each client behind a trusted proxy', async () => {
    const server = await backend.startServer({
      CLIENT_REQUESTS_PER_MINUTE: '1',
      TRUSTED_PROXIES: '10.0.0.0/8, 127.0.0.1',
    });
    expect(await fetchLookupStatus(server, '203.0.113.1')).toBe(404);
    expect(await fetchLookupStatus(server, '203.0.113.2, 10.1.2.3')).toBe(404);
    expect(await fetchLookupStatus(server, '203.0.113.3, 203.0.113.1')).toBe(429);
  });
});
