import { createThumbnailLoader } from './createThumbnailLoader';
import { createSkinFixture } from '../../../test/skinFixtures';
import { createStoredSkins } from '../../../test/storedSkins';
import { openTestStorage } from '../../../test/testStorage';
import { createPngDataUri } from '../../core/png/createPngDataUri';
import { renderThumbnailPng } from '../../core/thumbnail/renderThumbnailPng';

const { signal } = new AbortController();

const renderUri = (texture) => createPngDataUri(renderThumbnailPng(texture));

const createRequest = (skin) => ({
  recordId: skin.id,
  checksum: skin.checksum,
  loadTexture: jest.fn(async () => skin),
});

async function setUpLoader() {
  const storage = await openTestStorage();
  const skins = await createStoredSkins(storage, ['Fox', 'Owl']);
  return { ...storage, skins, loader: createThumbnailLoader(storage.thumbnailRepository) };
}

test('a thumbnail is rendered once, across concurrent requests and sessions', async () => {
  const { loader, skins, thumbnailRepository } = await setUpLoader();
  const request = createRequest(skins[0]);
  await Promise.all([loader.loadThumbnail(request, signal), loader.loadThumbnail(request, signal)]);
  const actual = await createThumbnailLoader(thumbnailRepository).loadThumbnail(request, signal);

  expect(actual.uri).toBe(renderUri(skins[0]));
  expect(request.loadTexture).toHaveBeenCalledTimes(1);
});

test('a new checksum renders again', async () => {
  const { loader, skins } = await setUpLoader();
  await loader.loadThumbnail(createRequest(skins[0]), signal);
  const editedSkin = { ...skins[0], ...createSkinFixture('slim'), checksum: 1 };

  expect((await loader.loadThumbnail(createRequest(editedSkin), signal)).uri).toBe(
    renderUri(editedSkin),
  );
});

test('a request that is aborted in the queue reads no pixels', async () => {
  const { loader, skins } = await setUpLoader();
  const [firstRequest, secondRequest] = skins.map(createRequest);
  const controller = new AbortController();
  void loader.loadThumbnail(firstRequest, signal);
  const result = loader.loadThumbnail(secondRequest, controller.signal);
  controller.abort();

  expect(await result).toBeUndefined();
  expect(secondRequest.loadTexture).not.toHaveBeenCalled();
});

test('a failed request and a full database do not affect later thumbnails', async () => {
  const { connection, loader, skins, thumbnailRepository } = await setUpLoader();
  await connection.execute('PRAGMA max_page_count = 1');
  const [failingRequest, request] = skins.map(createRequest);
  failingRequest.loadTexture.mockRejectedValue(new Error('read failed'));

  await expect(loader.loadThumbnail(failingRequest, signal)).rejects.toThrow('read failed');
  expect((await loader.loadThumbnail(request, signal)).uri).toBe(renderUri(skins[1]));
  expect(await thumbnailRepository.getThumbnail(request.recordId, request.checksum)).toBeNull();
});

test('the memory cache evicts the least recently used image', async () => {
  const { loader } = await setUpLoader();
  const png = new Uint8Array(500_000);
  for (let index = 0; index < 20; index++) {
    loader.cacheThumbnail({ recordId: `${index}`, checksum: 0, png });
  }

  expect(loader.getCachedThumbnail('0')).toBeUndefined();
  expect(loader.getCachedThumbnail('19')).toBeDefined();
});
