import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { SCHEMA_VERSION } from './migrateDatabase';
import { readPixelGrid } from '../../../test/pixelGrid';
import { openTestConnection, openTestStorage } from '../../../test/testStorage';
import { applyPatch } from '../../core/editor/patch';
import { openStorage } from '../openStorage';

const SCHEMA_QUERY = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
const versions = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);
const readFaceRow = ({ pixels }) => readPixelGrid(pixels, { x: 8, y: 8, width: 3, height: 1 })[0];

// Each fixture is a database file that its schema version wrote, with the records asserted here.
test.each(versions)('a version %i database opens whole', async (version) => {
  const connection = await openTestConnection(
    gunzipSync(readFileSync(`${__dirname}/fixtures/v${version}.sqlite.gz`)),
  );
  const storage = await openStorage(connection, randomUUID);
  const newStorage = await openTestStorage();
  expect(await connection.execute(SCHEMA_QUERY)).toEqual(
    await newStorage.connection.execute(SCHEMA_QUERY),
  );

  const [{ id: skinId }] = (await storage.skinRepository.listSkins()).items;
  const { skin, history } = await storage.editHistoryRepository.getSkinWithHistory(skinId);
  expect(skin).toMatchObject({ name: 'Knight 騎士', model: 'slim', sourceRef: 'knight' });
  expect(readFaceRow(skin)).toBe('RG.');
  applyPatch(skin, history.redoStack[0], 'after');
  applyPatch(skin, history.undoStack[0], 'before');
  expect(readFaceRow(skin)).toBe('R.B');

  const [{ id: packId }] = (await storage.packRepository.listPacks()).items;
  const pack = await storage.packRepository.getPack(packId);
  expect(pack).toMatchObject({
    name: 'Castle',
    creator: 'Stone_Fox',
    description: 'Two skins',
    lastExportedVersion: [1, 0, 3],
    entries: [
      { localName: 'Knight 騎士', model: 'slim', sourceSkinId: skinId },
      { localName: 'Squire', model: 'classic', sourceSkinId: null },
    ],
  });
  expect(pack.entries.map(readFaceRow)).toEqual(['R..', 'W..']);
  expect(await storage.settingsRepository.getSetting('skinSortOrder')).toBe('name');
});
