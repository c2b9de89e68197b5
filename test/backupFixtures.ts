import { randomUUID } from 'node:crypto';

import { createSkinFixture } from './skinFixtures';
import { openTestStorage } from './testStorage';
import { createBackupWriter } from '../src/core/backup/createBackupWriter';
import { computeTextureChecksum } from '../src/core/skin/pixels';
import { insertPack, selectPack } from '../src/storage/packRows';
import { insertSkin, selectSkin } from '../src/storage/skinRows';

export function createLocalSkin(variant: number, overrides = {}) {
  const skin = {
    id: randomUUID(),
    name: `Skin ${variant}`,
    ...createSkinFixture('classic', variant),
    source: 'import',
    sourceRef: null,
    createdAt: '2027-01-02T03:04:05.000Z',
    updatedAt: '2027-01-03T03:04:05.000Z',
    ...overrides,
  };
  return { ...skin, checksum: computeTextureChecksum(skin) };
}

/** Returns a pack with one entry for each of `sourceSkins`. */
export function createSkinPack(sourceSkins, overrides = {}) {
  return {
    id: randomUUID(),
    packUuid: randomUUID(),
    skinsUuid: randomUUID(),
    lastExportedVersion: [1, 0, 3],
    name: 'Heroes',
    creator: 'Sam',
    description: '',
    updatedAt: '2027-01-04T03:04:05.000Z',
    entries: sourceSkins.map(({ id, name, model, pixels, checksum }) => ({
      id: randomUUID(),
      localName: name,
      model,
      pixels,
      originalPixels: null,
      sourceSkinId: id,
      sourceChecksum: checksum,
    })),
    ...overrides,
  };
}

export async function buildBackupBytes({ skins = [], packs = [] }) {
  const writer = createBackupWriter();
  skins.forEach(writer.addSkin);
  for (const pack of packs) await writer.addPack(pack);
  return (await writer.buildArchive()).bytes;
}

export async function openStorageWithRecords({ skins = [], packs = [] }) {
  const storage = await openTestStorage();
  for (const skin of skins) await insertSkin(storage.connection, skin);
  for (const pack of packs) await insertPack(storage.connection, pack);
  return storage;
}

/** Reads every skin and pack, in insertion order. */
export async function readAllRecords(connection) {
  const readTable = async (table, selectRecord) => {
    const rows = await connection.execute(`SELECT id FROM ${table} ORDER BY rowid`);
    return Promise.all(rows.map(({ id }) => selectRecord(connection, id)));
  };
  return {
    skins: await readTable('skins', selectSkin),
    packs: await readTable('packs', selectPack),
  };
}
