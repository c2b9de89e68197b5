import fc from 'fast-check';
import JSZip from 'jszip';

import {
  buildBackupBytes,
  createLocalSkin,
  createSkinPack,
  openStorageWithRecords,
  readAllRecords,
} from '../../test/backupFixtures';
import { openTestStorage } from '../../test/testStorage';
import { LIMITS } from '../core/limits';
import { SKIN_SOURCES } from '../core/skin/localSkin';
import { TEXTURE_BYTE_LENGTH } from '../core/skin/pixels';
import { SKIN_MODELS } from '../core/skin/types';

/** Compares pixels as Base64, because Jest compares typed arrays slowly. */
function expectEqualRecords(actual, expected) {
  const serializeRecords = (records) =>
    JSON.parse(
      JSON.stringify(records, (_, value) =>
        ArrayBuffer.isView(value) ? Buffer.from(value).toString('base64') : value,
      ),
    );
  expect(serializeRecords(actual)).toEqual(serializeRecords(expected));
}

const textArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 50 }),
  fc.constantFrom('../a', '"\\\n', 'Knight'),
);
const pixelsArbitrary = fc
  .uint8Array({ minLength: 1, maxLength: 61 })
  .map((bytes) =>
    new Uint8Array(TEXTURE_BYTE_LENGTH).map((_, index) => bytes[index % bytes.length]),
  );
const versionArbitrary = fc.option(fc.tuple(fc.nat(), fc.nat(), fc.nat()));
const skinArbitrary = fc
  .record({
    name: textArbitrary,
    model: fc.constantFrom(...SKIN_MODELS),
    pixels: pixelsArbitrary,
    source: fc.constantFrom(...SKIN_SOURCES),
    sourceRef: fc.option(textArbitrary),
  })
  .map((fields) => createLocalSkin(0, fields));
const packArbitrary = fc
  .tuple(
    fc.array(skinArbitrary, { maxLength: 3 }),
    fc.option(pixelsArbitrary),
    fc.record({
      name: textArbitrary,
      creator: textArbitrary,
      description: textArbitrary,
      lastExportedVersion: versionArbitrary,
    }),
  )
  .map(([skins, originalPixels, fields]) => {
    const pack = createSkinPack(skins, fields);
    return { ...pack, entries: pack.entries.map((entry) => ({ ...entry, originalPixels })) };
  });

test('backup then restore keeps every skin and pack, and a second restore adds nothing', async () => {
  const recordsArbitrary = fc.record({
    skins: fc.array(skinArbitrary, { maxLength: 4 }),
    packs: fc.array(packArbitrary, { maxLength: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      const source = await openStorageWithRecords(records);
      const { bytes } = await source.backupRepository.createBackup();
      const target = await openTestStorage();
      for (const { backupRepository, connection } of [target, target, source]) {
        await backupRepository.restoreBackup(bytes);
        expectEqualRecords(await readAllRecords(connection), records);
      }
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('keeps both versions of changed records, once, and links the copies', async () => {
  const skin = createLocalSkin(1);
  const pack = createSkinPack([skin]);
  const bytes = await buildBackupBytes({ skins: [skin], packs: [pack] });
  const localSkin = createLocalSkin(2, { id: skin.id, name: skin.name });
  const localPack = { ...pack, description: 'Edited' };
  const { backupRepository, connection } = await openStorageWithRecords({
    skins: [localSkin],
    packs: [localPack],
  });

  expect(await backupRepository.restoreBackup(bytes)).toMatchObject({ copyCount: 2 });
  expect(await backupRepository.restoreBackup(bytes)).toEqual({
    skinCount: 0,
    packCount: 0,
    copyCount: 0,
    unchangedCount: 2,
  });

  const { skins, packs } = await readAllRecords(connection);
  expectEqualRecords(skins, [localSkin, { ...skin, id: skins[1].id }]);
  expect(packs).toHaveLength(2);
  expectEqualRecords(packs[0], localPack);
  for (const key of ['id', 'packUuid', 'skinsUuid']) expect(packs[1][key]).not.toBe(pack[key]);
  expect(packs[1].entries[0].sourceSkinId).toBe(skins[1].id);
});

test('restores each of several identical skins', async () => {
  const skins = [createLocalSkin(1), createLocalSkin(1), createLocalSkin(1)];
  const bytes = await buildBackupBytes({ skins });
  const { backupRepository } = await openStorageWithRecords({ skins: [skins[1]] });
  expect(await backupRepository.restoreBackup(bytes)).toMatchObject({ skinCount: 2 });
  expect(await backupRepository.restoreBackup(bytes)).toMatchObject({ skinCount: 0 });
});

test.each([
  { local: [1, 0, 10], backup: [1, 0, 9], description: '', expected: [1, 0, 10] },
  { local: [1, 0, 9], backup: [1, 0, 10], description: '', expected: [1, 0, 10] },
  { local: [1, 0, 2], backup: null, description: '', expected: [1, 0, 2] },
  { local: null, backup: [2, 0, 0], description: 'Edited', expected: [2, 0, 0] },
])('keeps the higher of versions $local and $backup', async (testCase) => {
  const pack = createSkinPack([createLocalSkin(1)], { lastExportedVersion: testCase.backup });
  const { backupRepository, connection } = await openStorageWithRecords({
    packs: [{ ...pack, description: testCase.description, lastExportedVersion: testCase.local }],
  });
  await backupRepository.restoreBackup(await buildBackupBytes({ packs: [pack] }));
  const { packs } = await readAllRecords(connection);
  expect(packs[0].lastExportedVersion).toEqual(testCase.expected);
});

test('reports damaged rows, and restores good copies without overwriting them', async () => {
  const skins = [createLocalSkin(1), createLocalSkin(2)];
  const packs = [createSkinPack(skins), createSkinPack([], { name: 'Empty' })];
  const { backupRepository, connection } = await openStorageWithRecords({ skins, packs });
  const { bytes } = await backupRepository.createBackup();
  await connection.execute("UPDATE skins SET pixels = x'00' WHERE rowid = 1");
  await connection.execute("UPDATE pack_entry_pixels SET pixels = x'00' WHERE rowid = 1");
  await connection.execute("UPDATE packs SET last_exported_version = 'x' WHERE rowid = 2");

  const { skinCount, packCount, damagedCount } = await backupRepository.createBackup();
  expect([skinCount, packCount, damagedCount]).toEqual([1, 1, 3]);
  expect(await backupRepository.restoreBackup(bytes)).toMatchObject({ copyCount: 3 });
  expect(await backupRepository.restoreBackup(bytes)).toMatchObject({ unchangedCount: 4 });
  expect(await connection.execute("SELECT id FROM skins WHERE pixels = x'00'")).toEqual([
    { id: skins[0].id },
  ]);
});

test('stores nothing if the last texture is missing', async () => {
  const skins = [createLocalSkin(1)];
  const archive = await JSZip.loadAsync(
    await buildBackupBytes({ skins, packs: [createSkinPack(skins)] }),
  );
  const bytes = await archive
    .remove('packs/1_heroes/1_skin_1.png')
    .generateAsync({ type: 'uint8array' });
  const { backupRepository, connection } = await openTestStorage();
  await expect(backupRepository.restoreBackup(bytes)).rejects.toMatchObject({
    code: 'DAMAGED_BACKUP',
  });
  expect(await readAllRecords(connection)).toEqual({ skins: [], packs: [] });
});

test('a full database can be backed up, restores nothing, and restores once there is room', async () => {
  const localRecords = { skins: [createLocalSkin(0)], packs: [] };
  const { backupRepository, connection } = await openStorageWithRecords(localRecords);
  const skins = [1, 2, 3].map((variant) => createLocalSkin(variant));
  const bytes = await buildBackupBytes({ skins, packs: [createSkinPack(skins)] });
  const [{ page_count: pageCount }] = await connection.execute('PRAGMA page_count');
  await connection.execute(`PRAGMA max_page_count = ${pageCount + 18}`);

  await expect(backupRepository.restoreBackup(bytes)).rejects.toMatchObject({
    code: 'STORAGE_FULL',
  });
  expectEqualRecords(await readAllRecords(connection), localRecords);
  expect((await backupRepository.createBackup()).skinCount).toBe(1);

  await connection.execute('PRAGMA max_page_count = 100000');
  expect(await backupRepository.restoreBackup(bytes)).toMatchObject({ skinCount: 3, packCount: 1 });
});

test('restores more textures than a pack may hold, with progress', async () => {
  const skin = createLocalSkin(0, { pixels: new Uint8Array(TEXTURE_BYTE_LENGTH) });
  const pack = createSkinPack(Array(LIMITS.packEntryCount).fill(skin));
  const source = await openStorageWithRecords({ skins: [skin], packs: [pack] });
  const { backupRepository, connection } = await openTestStorage();
  const fractions = [];
  const recordProgress = ({ completedCount, totalCount }) =>
    void fractions.push(completedCount / totalCount);

  const { bytes } = await source.backupRepository.createBackup(recordProgress);
  expect(fractions.splice(0).at(-1)).toBe(1);
  await backupRepository.restoreBackup(bytes, recordProgress);
  expect(fractions.at(-1)).toBe(1);
  expect(await connection.execute('SELECT count(*) AS count FROM pack_entries')).toEqual([
    { count: LIMITS.packEntryCount },
  ]);
});
