import { updateSkinTexture } from './skinRows';
import { createSkinFixture } from '../../test/skinFixtures';
import { createStoredSkins } from '../../test/storedSkins';
import { openTestStorage } from '../../test/testStorage';
import { createBlankPixels } from '../core/skin/pixels';

async function listNames({ skinRepository }, query?) {
  const { items } = await skinRepository.listSkins(query);
  return items.map((skin) => skin.name);
}

afterEach(() => jest.useRealTimers());

test('a created skin is read back with a normalized name', async () => {
  const storage = await openTestStorage();
  const [{ id }] = await createStoredSkins(storage, ['  Red\tknight ']);

  expect(await storage.skinRepository.getSkin(id)).toMatchObject({
    ...createSkinFixture(),
    name: 'Red knight',
  });
});

test('skins sort by modification, by creation and by name with numbers in numeric order', async () => {
  const storage = await openTestStorage();
  jest.useFakeTimers();
  const skins = [];
  for (const name of ['first', 'Skin 10', 'Élan', 'skin 2']) {
    skins.push(...(await createStoredSkins(storage, [name])));
    jest.advanceTimersByTime(1000);
  }
  await storage.skinRepository.renameSkin(skins[0].id, 'Fox');

  expect(await listNames(storage)).toEqual(['Fox', 'skin 2', 'Élan', 'Skin 10']);
  expect(await listNames(storage, { sortOrder: 'created' })).toEqual([
    'skin 2',
    'Élan',
    'Skin 10',
    'Fox',
  ]);
  expect(await listNames(storage, { sortOrder: 'name', limit: 3 })).toEqual([
    'Élan',
    'Fox',
    'skin 2',
  ]);
});

test.each(['modified', 'created', 'name'])(
  'sortOrder %s reads an index instead of sorting',
  async (sortOrder) => {
    const { connection, skinRepository } = await openTestStorage();
    const execute = jest.spyOn(connection, 'execute');
    await skinRepository.listSkins({ sortOrder, limit: 40 });
    const [sql, parameters] = execute.mock.lastCall;

    const queryPlan = JSON.stringify(
      await connection.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    );
    expect(queryPlan).toContain('USING INDEX');
    expect(queryPlan).not.toContain('TEMP B-TREE');
  },
);

test.each([
  [' KNIGHT  red ', ['Red Knight']],
  ['zoe', ['Zoë']],
  ['ﾅｲﾄ', ['ナイト']],
  ['%', ['100% "fox"']],
  ['"fox', ['100% "fox"']],
  ['_', []],
  ["' OR 1=1 --", []],
])('searchText %j matches %j', async (searchText, expectedNames) => {
  const storage = await openTestStorage();
  await createStoredSkins(storage, ['Red Knight', 'Blue Knight', 'Zoë', 'ナイト', '100% "fox"']);

  expect(await listNames(storage, { searchText })).toEqual(expectedNames);
});

test('blank skins are transparent and get distinct names', async () => {
  const { skinRepository } = await openTestStorage();
  const skins = await Promise.all([
    skinRepository.createBlankSkin(),
    skinRepository.createBlankSkin(),
  ]);

  expect(skins.map((skin) => skin.name)).toEqual(['New skin', 'New skin 2']);
  expect(await skinRepository.getSkin(skins[0].id)).toMatchObject({
    source: 'blank',
    pixels: createBlankPixels(),
  });
});

test('duplicates outlive the original and get distinct names of at most 40 code points', async () => {
  const storage = await openTestStorage();
  const { skinRepository } = storage;
  const [original] = await createStoredSkins(storage, ['🦊'.repeat(40)]);
  const firstCopy = await skinRepository.duplicateSkin(original.id);
  const secondCopy = await skinRepository.duplicateSkin(original.id);
  await skinRepository.deleteSkins([original.id]);

  expect(firstCopy.name).toBe(`${'🦊'.repeat(35)} copy`);
  expect(secondCopy.name).toBe(`${'🦊'.repeat(33)} copy 2`);
  expect((await skinRepository.getSkin(secondCopy.id)).pixels).toEqual(original.pixels);
  await expect(skinRepository.renameSkin(original.id, 'Fox')).rejects.toMatchObject({
    code: 'RECORD_NOT_FOUND',
  });
});

test('a duplicate can have another texture', async () => {
  const storage = await openTestStorage();
  const [original] = await createStoredSkins(storage, ['Fox']);
  const { id } = await storage.skinRepository.duplicateSkin(original.id, createSkinFixture('slim'));

  expect(await storage.skinRepository.getSkin(id)).toMatchObject(createSkinFixture('slim'));
  expect(await storage.skinRepository.getSkin(original.id)).toEqual(original);
});

test.each(["pixels = x'0102'", "model = 'wide'"])(
  'a row with %s hides no other row and is never overwritten',
  async (assignment) => {
    const storage = await openTestStorage();
    const { connection, skinRepository } = storage;
    const [{ id }] = await createStoredSkins(storage, ['Damaged', 'Intact']);
    const expectedRows = await connection.execute(
      `UPDATE skins SET ${assignment} WHERE id = ? RETURNING *`,
      [id],
    );

    expect(await skinRepository.listSkins()).toMatchObject({
      items: [{ name: 'Intact' }],
      damagedCount: 1,
    });
    for (const runOperation of [
      () => skinRepository.getSkin(id),
      () => skinRepository.renameSkin(id, 'Renamed'),
      () => skinRepository.duplicateSkin(id),
      () => updateSkinTexture(connection, id, createSkinFixture()),
    ]) {
      await expect(runOperation()).rejects.toMatchObject({ code: 'DAMAGED_RECORD' });
    }
    expect(await connection.execute('SELECT * FROM skins WHERE id = ?', [id])).toEqual(
      expectedRows,
    );
  },
);

describe('on a full database', () => {
  async function openFullStorage() {
    const storage = await openTestStorage();
    const skins = await createStoredSkins(
      storage,
      Array.from({ length: 30 }, (_, index) => `${index}`),
    );
    // SQLite raises a limit below the current page count to that count.
    await storage.connection.execute('PRAGMA max_page_count = 1');
    return { storage, skins };
  }

  const selectAllRows = async ({ connection }) => [
    await connection.execute('SELECT id, name, checksum, updated_at, hex(pixels) FROM skins'),
    await connection.execute('SELECT record_id FROM thumbnails'),
  ];

  test.each(
    Object.entries({
      createSkins: (storage) => createStoredSkins(storage, ['Fox', 'Owl']),
      createBlankSkin: ({ skinRepository }) => skinRepository.createBlankSkin(),
      duplicateSkin: ({ skinRepository }, { id }) => skinRepository.duplicateSkin(id),
      renameSkin: ({ skinRepository }, { id }) => skinRepository.renameSkin(id, '🦊'.repeat(40)),
      savePicture: ({ thumbnailRepository }, { id, checksum }) =>
        thumbnailRepository.savePicture(id, checksum, new Uint8Array(20_000)),
    }),
  )(
    '%s gives STORAGE_FULL, changes nothing, and succeeds once there is space',
    async (_name, writeRecord) => {
      const { storage, skins } = await openFullStorage();
      let skin, expectedRows, actualError;
      // A small write can fit into existing pages, so repeat until one needs a new page.
      for (skin of skins) {
        expectedRows = await selectAllRows(storage);
        await writeRecord(storage, skin).catch((error) => (actualError = error));
        if (actualError) break;
      }

      expect(actualError).toMatchObject({ code: 'STORAGE_FULL' });
      expect(await selectAllRows(storage)).toEqual(expectedRows);

      await storage.connection.execute('PRAGMA max_page_count = 100000');
      await writeRecord(storage, skin);
      expect(await selectAllRows(storage)).not.toEqual(expectedRows);
    },
  );

  test('deleting frees space, and a batch that only partly fits stores nothing', async () => {
    const { storage, skins } = await openFullStorage();
    await storage.skinRepository.deleteSkins([skins[0].id, skins[1].id]);

    await expect(createStoredSkins(storage, Array(5).fill('Owl'))).rejects.toMatchObject({
      code: 'STORAGE_FULL',
    });
    await createStoredSkins(storage, ['Owl']);
    expect(await listNames(storage, { searchText: 'Owl' })).toEqual(['Owl']);
  });
});
