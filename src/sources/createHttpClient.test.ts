import { createHttpClient } from './createHttpClient';
import { createLibrarySource } from './createLibrarySource';
import { startHttpServer } from '../../test/server/startHttpServer';

let server;
let requests;
let sendReply;

beforeEach(async () => {
  requests = [];
  sendReply = (response) => response.end('[]');
  server = await startHttpServer((request, response) => {
    requests.push(`${request.method} ${request.url}`);
    sendReply(response);
  });
});

afterEach(() => {
  server.close();
  jest.restoreAllMocks();
});

test.each([
  ['', '/file'],
  ['/', '/file'],
  ['/api/v1', '/api/v1/file'],
  ['/api/v1/ \n', '/api/v1/file'],
])('resolves paths and URLs under a base URL that ends with %j', async (suffix, expectedPath) => {
  const client = createHttpClient(server.url + suffix);
  await client.fetchText('/file');
  await client.fetchBytes(server.url + expectedPath);
  expect(requests).toEqual([`GET ${expectedPath}`, `GET ${expectedPath}`]);
});

test.each([undefined, '', 'localhost:3000'])('is unavailable with base URL %j', async (baseUrl) => {
  const request = createHttpClient(baseUrl).fetchText('/file');
  await expect(request).rejects.toMatchObject({ code: 'UNAVAILABLE' });
});

test.each([
  'https://other.test/file',
  'https://backend.test.other.test/file',
  'https://backend.test@other.test/file',
  'https://backend.test:8443/file',
])('sends no request for %s', async (location) => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(''));
  const request = createHttpClient('https://backend.test').fetchBytes(location);
  await expect(request).rejects.toMatchObject({ code: 'UNAVAILABLE' });
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('omits credentials', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  await createHttpClient(server.url).fetchText('/file');
  expect(fetchSpy.mock.calls[0][1]).toMatchObject({ credentials: 'omit' });
});

test.each([
  [404, 'NOT_FOUND'],
  [302, 'UNAVAILABLE'],
  [403, 'UNAVAILABLE'],
  [429, 'UNAVAILABLE'],
  [503, 'UNAVAILABLE'],
])('maps status %i to %s without a second request', async (status, code) => {
  sendReply = (response) => response.writeHead(status, { location: '/other' }).end();
  await expect(createHttpClient(server.url).fetchText('/file')).rejects.toMatchObject({ code });
  expect(requests).toEqual(['GET /file']);
});

test.each([
  ['drops the connection', 'OFFLINE', undefined, (response) => response.destroy()],
  [
    'drops the body',
    'OFFLINE',
    undefined,
    (response) => response.write('[', () => response.destroy()),
  ],
  ['sends no headers', 'TIMEOUT', 100, () => {}],
  ['stalls in the body', 'TIMEOUT', 100, (response) => response.write('[')],
])('reports a server that %s as %s', async (_label, code, timeoutMs, handleResponse) => {
  sendReply = handleResponse;
  const request = createHttpClient(server.url, timeoutMs).fetchText('/file');
  await expect(request).rejects.toMatchObject({ code });
});

test('times out when an aborted body read never settles, as on Android', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status: 200, text: () => new Promise(() => {}) });
  const request = createHttpClient(server.url, 10).fetchText('/file');
  await expect(request).rejects.toMatchObject({ code: 'TIMEOUT' });
});

test('does not take a Wi-Fi sign-in page for an index or an image', async () => {
  sendReply = (response) => response.end('<html>Sign in to this network</html>');
  const source = createLibrarySource(createHttpClient(server.url));
  const expected = { code: 'UNAVAILABLE' };
  await expect(source.fetchIndex()).rejects.toMatchObject(expected);
  await expect(source.fetchImage('/library/thumbs/a.png')).rejects.toMatchObject(expected);
});
