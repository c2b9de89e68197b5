import { updateSkinTexture } from './skinRows';
import { createMcpackFixture, PACK_UUID, SKINS_UUID } from '../../test/packFixtures';
import { createSkinFixture } from '../../test/skinFixtures';
import { createStoredSkins } from '../../test/storedSkins';
import { openTestStorage } from '../../test/testStorage';
import { changeEntryModel } from '../core/pack/entryEdits';

const IDENTITY = { packUuid: PACK_UUID, skinsUuid: SKINS_UUID, lastExportedVersion: [1, 2, 3] };
const EDITED_TEXTURE = createSkinFixture('slim', 9);

let storage, repository, connection, skins, packId, entryIds;

beforeEach(async () => {
  storage = await openTestStorage();
  ({ packRepository: repository, connection } = storage);
  skins = await createStoredSkins(storage, ['A', 'B', 'C']);
  packId = await repository.createPack(skins.map((skin) => ({ skinId: skin.id })));
  entryIds = await listEntryValues('id');
});

async function listEntryValues(field) {
  return (await repository.getPackOutline(packId)).entries.map((entry) => entry[field]);
}

async function selectAllRows() {
  return [
    await connection.execute('SELECT * FROM packs'),
    await connection.execute('SELECT * FROM pack_entries'),
    await connection.execute(
      'SELECT entry_id, hex(pixels), hex(original_pixels) FROM pack_entry_pixels',
    ),
  ];
}

test('drafts that were never edited are not listed, and last for one launch', async () => {
  const editedId = await repository.createDraft();
  await repository.saveText(editedId, { fields: { creator: 'Fox' } });
  await repository.createDraft();
  await connection.execute("UPDATE packs SET updated_at = '2020-01-01' WHERE revision = 0");
  const draftIds = [await repository.createDraft(), await repository.createDraft()];

  expect((await repository.listPacks()).items).toMatchObject([
    { id: editedId, entryCount: 0, coverEntries: [] },
    { id: packId, entryCount: 3, coverEntries: entryIds.map((id) => ({ id })) },
  ]);
  const draftRows = await connection.execute('SELECT id FROM packs WHERE revision = 0');
  expect(draftRows.map(({ id }) => id)).toEqual(draftIds);
});

test('text is stored as typed, and other fields keep their values', async () => {
  const text = ` '); DROP TABLE packs; -- ${'🐉'.repeat(40)} `;
  await repository.saveText(packId, { fields: { name: text, creator: 'Fox' } });
  await repository.saveText(packId, {
    fields: { creator: '' },
    entryNames: { [entryIds[1]]: '007' },
  });

  expect(await repository.getPackOutline(packId)).toMatchObject({
    name: text,
    creator: '',
    revision: 3,
  });
  expect(await listEntryValues('localName')).toEqual(['A', '007', 'C']);
});

test('added entries go last, with unique names and a count of unpainted pixels', async () => {
  await repository.saveEntryOrder(packId, [entryIds[2], entryIds[0], entryIds[1]]);
  await repository.addEntries(packId, [
    { name: 'a', texture: { ...EDITED_TEXTURE, model: 'classic' } },
  ]);

  expect(await listEntryValues('localName')).toEqual(['C', 'A', 'B', 'a 2']);
  expect(await listEntryValues('unpaintedCount')).toEqual([0, 0, 0, 64]);
});

test('a batch that is too large, or has a deleted skin, adds nothing', async () => {
  const expectedRows = await selectAllRows();
  const input = { skinId: skins[0].id };

  await expect(repository.addEntries(packId, Array(998).fill(input))).rejects.toMatchObject({
    limitName: 'packEntryCount',
  });
  await expect(repository.createPack([input, { skinId: 'deleted' }])).rejects.toMatchObject({
    code: 'RECORD_NOT_FOUND',
  });
  expect(await selectAllRows()).toEqual(expectedRows);
});

test('a removed entry is restored at its position', async () => {
  const { entries } = await repository.getPack(packId);
  const removedEntry = await repository.removeEntry(packId, entryIds[1]);
  expect(await listEntryValues('localName')).toEqual(['A', 'C']);

  await repository.saveEntryOrder(packId, [entryIds[0], entryIds[2]]);
  await repository.restoreEntry(packId, removedEntry);
  expect((await repository.getPack(packId)).entries).toEqual(entries);
});

test('an entry takes a changed source only on update, keeps its name, and can go back', async () => {
  await repository.saveText(packId, { entryNames: { [entryIds[0]]: 'Knight' } });
  const expectedPack = await repository.getPack(packId);
  await updateSkinTexture(connection, skins[0].id, EDITED_TEXTURE);
  await storage.skinRepository.deleteSkins([skins[1].id]);
  expect(await listEntryValues('hasSourceChanged')).toEqual([true, false, false]);
  expect(await repository.getPack(packId)).toEqual(expectedPack);

  const previousEntries = await repository.updateEntriesFromSources(packId, [entryIds[0]]);
  expect(await repository.getEntry(packId, entryIds[0])).toEqual(
    expect.objectContaining({ localName: 'Knight', ...EDITED_TEXTURE }),
  );
  expect(await listEntryValues('hasSourceChanged')).toEqual([false, false, false]);

  await repository.restoreEntryTextures(packId, previousEntries);
  expect((await repository.getPack(packId)).entries).toEqual(expectedPack.entries);
});

test('a copy in My Skins becomes the source, and counts as changed if its texture differs', async () => {
  const copy = await repository.copyEntryToMySkins(packId, entryIds[0]);
  await repository.copyEntryToMySkins(packId, entryIds[1], EDITED_TEXTURE);

  expect(await storage.skinRepository.getSkin(copy.id)).toMatchObject({
    name: 'A',
    checksum: skins[0].checksum,
  });
  expect((await repository.getEntry(packId, entryIds[0])).sourceSkinId).toBe(copy.id);
  expect(await listEntryValues('hasSourceChanged')).toEqual([false, true, false]);
});

test('a duplicate has its own identity and entries', async () => {
  const importedId = await repository.importPack(createMcpackFixture(), IDENTITY);
  expect(await repository.getPackOutline(importedId)).toMatchObject(IDENTITY);
  expect(await repository.hasPackUuid(PACK_UUID)).toBe(true);

  const copyId = await repository.duplicatePack(importedId);
  await repository.deletePack(importedId);

  const copy = await repository.getPack(copyId);
  expect(copy).toMatchObject({
    name: 'Castle Guard copy',
    lastExportedVersion: null,
    entries: [{ localName: 'Knight' }, { localName: 'Archer' }],
  });
  expect(copy.skinsUuid).not.toBe(SKINS_UUID);
  expect(await repository.hasPackUuid(PACK_UUID)).toBe(false);
});

test('the exported version never decreases, and is not a change of content', async () => {
  await repository.saveExportedVersion(packId, [1, 0, 10]);
  await repository.saveExportedVersion(packId, [1, 0, 9]);
  expect(await repository.getPackOutline(packId)).toMatchObject({
    lastExportedVersion: [1, 0, 10],
    revision: 1,
  });
});

test.each([
  "UPDATE pack_entry_pixels SET pixels = x'00' WHERE entry_id = ?",
  "UPDATE pack_entry_pixels SET original_pixels = 'text' WHERE entry_id = ?",
  'DELETE FROM pack_entry_pixels WHERE entry_id = ?',
  "UPDATE pack_entries SET model = 'wide' WHERE id = ?",
])('a damaged entry is counted, is not overwritten and blocks the export: %s', async (sql) => {
  await connection.execute(sql, [entryIds[1]]);
  const expectedRows = await selectAllRows();
  const expectedError = { code: 'DAMAGED_RECORD' };

  expect(await repository.getPackOutline(packId)).toMatchObject({
    entries: [{ localName: 'A' }, { localName: 'C' }],
    damagedEntryCount: 1,
  });
  await expect(repository.getPack(packId)).rejects.toMatchObject(expectedError);
  await expect(repository.duplicatePack(packId)).rejects.toMatchObject(expectedError);
  await expect(repository.updateEntriesFromSources(packId, entryIds)).rejects.toMatchObject(
    expectedError,
  );
  expect(await selectAllRows()).toEqual(expectedRows);

  await repository.removeDamagedEntries(packId);
  expect((await repository.getPack(packId)).entries).toHaveLength(2);
});

test('a damaged pack does not hide the others and is not overwritten', async () => {
  const otherId = await repository.duplicatePack(packId);
  await connection.execute("UPDATE packs SET last_exported_version = '1.x' WHERE id = ?", [packId]);
  const expectedRows = await selectAllRows();
  const expectedError = { code: 'DAMAGED_RECORD' };

  expect(await repository.listPacks()).toMatchObject({ items: [{ id: otherId }], damagedCount: 1 });
  await expect(repository.saveText(packId, { fields: { name: 'New' } })).rejects.toMatchObject(
    expectedError,
  );
  await expect(repository.saveExportedVersion(packId, [1, 0, 0])).rejects.toMatchObject(
    expectedError,
  );
  expect(await selectAllRows()).toEqual(expectedRows);
});

test('a deleted pack keeps its exported version through an older import or backup', async () => {
  const importedId = await repository.importPack(createMcpackFixture(), IDENTITY);
  const backup = await storage.backupRepository.createBackup();
  await repository.saveExportedVersion(importedId, [1, 2, 10]);
  await repository.deletePack(importedId);

  const reimportedId = await repository.importPack(createMcpackFixture(), IDENTITY);
  expect((await repository.getPack(reimportedId)).lastExportedVersion).toEqual([1, 2, 10]);
  await repository.saveExportedVersion(reimportedId, [1, 2, 11]);
  await repository.deletePack(reimportedId);

  await storage.backupRepository.restoreBackup(backup.bytes);
  expect((await repository.getPack(importedId)).lastExportedVersion).toEqual([1, 2, 11]);
});

describe('with a full database', () => {
  const convertEntry = (entry) => changeEntryModel(entry, 'slim');
  const getFirstEntry = () => repository.getEntry(packId, entryIds[0]);

  const GROWING_WRITES = {
    createPack: () => repository.createPack([{ skinId: skins[0].id }]),
    importPack: () => repository.importPack(createMcpackFixture(), IDENTITY),
    duplicatePack: () => repository.duplicatePack(packId),
    saveText: () =>
      repository.saveText(packId, {
        fields: { name: 'New' },
        entryNames: { [entryIds[0]]: 'x'.repeat(9000) },
      }),
    addEntries: () => repository.addEntries(packId, [{ skinId: skins[0].id }]),
    editEntryTexture: () => repository.editEntryTexture(packId, entryIds[0], convertEntry),
    copyEntryToMySkins: () => repository.copyEntryToMySkins(packId, entryIds[0]),
    restoreEntry: async () =>
      repository.restoreEntry(packId, {
        entry: { ...(await getFirstEntry()), id: 'removed' },
        position: 0,
      }),
    restoreEntryTextures: async () =>
      repository.restoreEntryTextures(packId, [convertEntry(await getFirstEntry())]),
  };

  /** These need no new page here, but a full disk can still fail their journal. */
  const IN_PLACE_WRITES = {
    createDraft: () => repository.createDraft(),
    saveEntryOrder: () => repository.saveEntryOrder(packId, [...entryIds].reverse()),
    saveExportedVersion: () => repository.saveExportedVersion(packId, [1, 0, 0]),
    updateEntriesFromSources: () => repository.updateEntriesFromSources(packId, entryIds),
    removeEntry: () => repository.removeEntry(packId, entryIds[0]),
    removeDamagedEntries: () => repository.removeDamagedEntries(packId),
    deletePack: () => repository.deletePack(packId),
  };

  // SQLite raises a limit below the current page count to that count.
  beforeEach(() => connection.execute('PRAGMA max_page_count = 1'));

  async function expectRecoverableFailure(writeRecords, restoreSpace) {
    const expectedRows = await selectAllRows();
    await expect(writeRecords()).rejects.toMatchObject({ code: 'STORAGE_FULL' });
    expect(await selectAllRows()).toEqual(expectedRows);

    await restoreSpace();
    await writeRecords();
    expect(await selectAllRows()).not.toEqual(expectedRows);
  }

  test.each(Object.entries(GROWING_WRITES))(
    '%s changes nothing, and succeeds once there is space',
    (_, writeRecords) =>
      expectRecoverableFailure(writeRecords, () =>
        connection.execute('PRAGMA max_page_count = 100000'),
      ),
  );

  test.each(Object.entries(IN_PLACE_WRITES))(
    '%s changes nothing if its commit fails, and otherwise succeeds',
    (_, writeRecords) => {
      const { execute } = connection;
      const spy = jest
        .spyOn(connection, 'execute')
        .mockImplementation((sql, parameters) =>
          sql === 'COMMIT'
            ? Promise.reject(new Error('database or disk is full'))
            : execute(sql, parameters),
        );
      return expectRecoverableFailure(writeRecords, () => spy.mockRestore());
    },
  );

  test('deleting a pack deletes its entries and their pixels', async () => {
    await repository.saveExportedVersion(packId, [1, 0, 0]);
    await repository.deletePack(packId);
    expect(await selectAllRows()).toEqual([[], [], []]);
  });
});
