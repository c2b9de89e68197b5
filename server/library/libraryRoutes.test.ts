import path from 'node:path';

import { parseLibraryIndex } from '../../src/core/contracts/librarySkin';
import { createSkinPng } from '../../test/server/createTestBackend';
import { setUpTestBackend } from '../../test/server/setUpTestBackend';
import { waitUntil } from '../../test/server/waitUntil';

const INDEX_PATH = '/library/index.json';
const PROPAGATION_TIMEOUT_MS = 5000;

const backend = setUpTestBackend();
let servers;

beforeAll(async () => {
  const directory = await backend.writeDirectory({
    'index.json': JSON.stringify([
      { id: 'knight', title: '騎士 "Knight"', tags: ['armor'], approvedAt: '2026-03-01T12:00:00Z' },
      { id: 'draft', status: 'pending' },
    ]),
    'knight.png': createSkinPng(1, 'slim'),
    'draft.png': createSkinPng(2),
  });
  // All three processes start on an empty database, so their migrations run concurrently.
  [, ...servers] = await Promise.all([
    backend.runCli('import', directory),
    backend.startServer(),
    backend.startServer(),
  ]);
});

test('the index lists approved skins only, in the shape that the app accepts', async () => {
  const items = await (await servers[0].fetchPath(INDEX_PATH)).json();
  expect(items).toEqual([
    {
      id: 'knight',
      title: '騎士 "Knight"',
      tags: ['armor'],
      model: 'slim',
      imagePath: '/library/skins/knight.png',
      thumbPath: '/library/thumbs/knight.png',
      status: 'approved',
      approvedAt: '2026-03-01T12:00:00.000Z',
    },
  ]);
  expect(parseLibraryIndex(items)).toEqual(items);
});

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip, br;q=0', 'gzip'],
  ['identity', null],
])('Accept-Encoding "%s" selects %s', async (acceptEncoding, expectedEncoding) => {
  const headers = { 'accept-encoding': acceptEncoding };
  const response = await servers[0].fetchPath(INDEX_PATH, { headers });
  expect(response.headers.get('content-encoding')).toBe(expectedEncoding);
  expect(response.headers.get('vary')).toBe('Accept-Encoding');
  expect(await response.json()).toHaveLength(1);
});

test.each([
  [INDEX_PATH, 'application/json; charset=utf-8', 'public, no-cache'],
  ['/library/skins/knight.png', 'image/png', 'public, max-age=0, s-maxage=60'],
  ['/library/thumbs/knight.png', 'image/png', 'public, max-age=0, s-maxage=60'],
])("%s revalidates with another replica's ETag", async (urlPath, contentType, cacheControl) => {
  const { headers } = await servers[0].fetchPath(urlPath);
  expect(headers.get('content-type')).toBe(contentType);
  const etag = headers.get('etag');
  const response = await servers[1].fetchPath(urlPath, {
    headers: { 'if-none-match': `"older", ${etag}` },
  });
  expect(response.status).toBe(304);
  expect(response.headers.has('content-length')).toBe(false);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    etag,
    'cache-control': cacheControl,
    'access-control-allow-origin': '*',
  });
});

test.each(['skins/draft.png', 'thumbs/draft.png', 'skins/unknown.png', 'skins/%00.png', 'other'])(
  '/library/%s is an uncached 404',
  async (relativePath) => {
    const { status, headers } = await servers[0].fetchPath(`/library/${relativePath}`);
    expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
  },
);

test.each(['POST', 'PUT', 'DELETE'])('%s has no route', async (method) => {
  expect((await servers[0].fetchPath('/library/skins/knight.png', { method })).status).toBe(404);
});

test("a curator's changes reach both replicas within 5 seconds", async () => {
  const waitForReplicas = (assertReplica) =>
    waitUntil(() => Promise.all(servers.map(assertReplica)), PROPAGATION_TIMEOUT_MS);
  const fetchEtag = async (server, urlPath) =>
    (await server.fetchPath(urlPath)).headers.get('etag');

  const directory = await backend.writeDirectory({ 'mage.png': createSkinPng(3) });
  const { stdout } = await backend.runCli('add', path.join(directory, 'mage.png'));
  const [id] = stdout.split('\t');
  const thumbPath = `/library/thumbs/${id}.png`;
  await waitForReplicas(async (server) => {
    expect(await (await server.fetchPath(INDEX_PATH)).json()).toMatchObject([
      { id },
      { id: 'knight' },
    ]);
    expect((await server.fetchPath(thumbPath)).status).toBe(200);
  });

  const classicEtag = await fetchEtag(servers[0], thumbPath);
  await backend.runCli('update', id, '--model', 'slim');
  await waitForReplicas(async (server) =>
    expect(await fetchEtag(server, thumbPath)).not.toBe(classicEtag),
  );

  await backend.runCli('remove', id);
  await waitForReplicas(async (server) =>
    expect((await server.fetchPath(thumbPath)).status).toBe(404),
  );
});
