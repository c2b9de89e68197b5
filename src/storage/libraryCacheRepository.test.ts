import { IMAGE_CACHE_CAPACITY_BYTES } from './libraryCacheRepository';
import { createLibrarySkin } from '../../test/libraryFixtures';
import { openTestStorage } from '../../test/testStorage';

const SKINS = [createLibrarySkin('knight', { title: `騎士 🛡 "'); --`, tags: ['fantasy'] })];

function createImage(byteLength, fetchedAtMs) {
  return { png: new Uint8Array(byteLength).fill(fetchedAtMs % 256), fetchedAtMs };
}

let connection;
let repository;

beforeEach(async () => {
  ({ connection, libraryCacheRepository: repository } = await openTestStorage());
});

test('an empty cache gives misses', async () => {
  expect(await repository.getIndex()).toBeNull();
  expect(await repository.getImage('a')).toBeNull();
});

test('a save replaces the previous record', async () => {
  const expectedImage = createImage(20, Date.UTC(2026, 0, 1) + 7);
  await repository.saveIndex([createLibrarySkin('removed')]);
  await repository.saveIndex(SKINS);
  await repository.saveImage('a', createImage(10, 1));
  await repository.saveImage('a', expectedImage);

  expect(await repository.getIndex()).toEqual(SKINS);
  expect(await repository.getImage('a')).toEqual(expectedImage);
});

test('concurrent image saves share one transaction', async () => {
  const execute = jest.spyOn(connection, 'execute');
  await Promise.all(['a', 'b', 'c'].map((key) => repository.saveImage(key, createImage(10, 1))));

  expect(execute.mock.calls.filter(([sql]) => sql === 'COMMIT')).toHaveLength(1);
  expect(await connection.execute('SELECT 1 FROM library_images')).toHaveLength(3);
});

test('the least recently fetched images are evicted at capacity', async () => {
  for (const [index, cacheKey] of ['a', 'b', 'c', 'd', 'a', 'e', 'f'].entries()) {
    await repository.saveImage(cacheKey, createImage(IMAGE_CACHE_CAPACITY_BYTES / 4, index));
  }

  const rows = await connection.execute('SELECT cache_key FROM library_images ORDER BY 1');
  expect(rows.map((row) => row.cache_key)).toEqual(['a', 'd', 'e', 'f']);
});

test('a full database keeps the previous content, and saves succeed once there is room', async () => {
  const largeIndex = Array.from({ length: 1000 }, (_, index) => createLibrarySkin(`s${index}`));
  const saveLargeRecords = async () => {
    await repository.saveIndex(largeIndex);
    await repository.saveImage('a', createImage(100_000, 2));
  };
  await repository.saveIndex(SKINS);
  await repository.saveImage('a', createImage(10, 1));

  await connection.execute('PRAGMA max_page_count = 1');
  await saveLargeRecords();
  expect(await repository.getIndex()).toEqual(SKINS);
  expect(await repository.getImage('a')).toEqual(createImage(10, 1));

  await connection.execute('PRAGMA max_page_count = 100000');
  await saveLargeRecords();
  expect(await repository.getIndex()).toHaveLength(1000);
  expect((await repository.getImage('a')).png).toHaveLength(100_000);
});

test('damaged records are misses', async () => {
  await repository.saveIndex(SKINS);
  await repository.saveImage('a', createImage(10, 1));
  await connection.execute(`UPDATE library_index SET json = '[{"id"'`);
  await connection.execute(`UPDATE library_images SET png = 'text'`);

  expect(await repository.getIndex()).toBeNull();
  expect(await repository.getImage('a')).toBeNull();
});
