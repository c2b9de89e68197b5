import { setImmediate as flushPromises } from 'node:timers/promises';

import {
  createThumbnailLoader,
  MAX_CONCURRENT_DOWNLOADS,
  THUMBNAIL_MAX_AGE_MS,
} from './createThumbnailLoader';
import { openTestStorage } from '../../../test/testStorage';
import { createPngDataUri } from '../../core/png/createPngDataUri';

const CACHED_PNG = Uint8Array.of(1);
const REMOTE_PNG = Uint8Array.of(2);

let storage;
let fetchImage;
let loader;

beforeEach(async () => {
  storage = await openTestStorage();
  fetchImage = jest.fn(async () => REMOTE_PNG);
  loader = createThumbnailLoader({ ...storage, librarySource: { fetchImage } });
});

async function loadUris(cacheKey, overrides = {}) {
  const uris = [];
  await loader.requestThumbnail({
    path: `/library/thumbs/${cacheKey}.png`,
    cacheKey,
    canDownload: true,
    refreshedAtMs: 0,
    signal: new AbortController().signal,
    onLoad: (uri) => uris.push(uri),
    ...overrides,
  });
  await flushPromises();
  return uris;
}

function cacheImage(ageMs) {
  return storage.libraryCacheRepository.saveImage('a', {
    png: CACHED_PNG,
    fetchedAtMs: Date.now() - ageMs,
  });
}

test('a thumbnail is downloaded once and stored', async () => {
  expect(await loadUris('a')).toEqual([createPngDataUri(REMOTE_PNG)]);
  expect(await loadUris('a')).toEqual([createPngDataUri(REMOTE_PNG)]);
  expect(fetchImage).toHaveBeenCalledTimes(1);
  expect((await storage.libraryCacheRepository.getImage('a')).png).toEqual(REMOTE_PNG);
});

test('an expired thumbnail is shown until its replacement arrives', async () => {
  await cacheImage(THUMBNAIL_MAX_AGE_MS + 1);
  expect(await loadUris('a')).toEqual([CACHED_PNG, REMOTE_PNG].map(createPngDataUri));
});

test('a recent thumbnail is downloaded again only after a refresh', async () => {
  await cacheImage(1000);
  expect(await loadUris('a')).toEqual([createPngDataUri(CACHED_PNG)]);
  expect(await loadUris('a', { refreshedAtMs: Date.now() })).toEqual(
    [CACHED_PNG, REMOTE_PNG].map(createPngDataUri),
  );
});

test('a failed download keeps the expired thumbnail', async () => {
  await cacheImage(THUMBNAIL_MAX_AGE_MS + 1);
  fetchImage.mockRejectedValue(new Error('offline'));
  expect(await loadUris('a')).toEqual([createPngDataUri(CACHED_PNG)]);
});

test('nothing is downloaded without canDownload', async () => {
  expect(await loadUris('a', { canDownload: false })).toEqual([]);
  expect(fetchImage).not.toHaveBeenCalled();
});

test('aborting drops the queued downloads', async () => {
  const resolvers = [];
  fetchImage.mockImplementation(() => new Promise((resolve) => resolvers.push(resolve)));
  const controller = new AbortController();
  for (let index = 0; index < 20; index++)
    await loadUris(`s${index}`, { signal: controller.signal });

  controller.abort();
  resolvers.forEach((resolve) => resolve(REMOTE_PNG));
  await flushPromises();

  expect(fetchImage).toHaveBeenCalledTimes(MAX_CONCURRENT_DOWNLOADS);
});
