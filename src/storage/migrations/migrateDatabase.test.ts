import { migrateDatabase, SCHEMA_VERSION } from './migrateDatabase';
import { openTestConnection } from '../../../test/testStorage';
import { createDatabase } from '../database';

const openDatabase = async () => createDatabase(await openTestConnection());

test('creates the schema, and writes nothing when it is current', async () => {
  const database = await openDatabase();
  await migrateDatabase(database);
  await database.execute('PRAGMA foreign_keys = OFF');
  await database.execute('PRAGMA query_only = ON');
  await migrateDatabase(database);
  expect(await database.execute('PRAGMA user_version')).toEqual([{ user_version: SCHEMA_VERSION }]);
  expect(await database.execute('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

test('refuses a newer schema after reading only its version', async () => {
  const connection = await openTestConnection();
  await connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  const executeSpy = jest.spyOn(connection, 'execute');
  await expect(migrateDatabase(createDatabase(connection))).rejects.toMatchObject({
    code: 'NEWER_SCHEMA',
  });
  expect(executeSpy.mock.calls.map(([sql]) => sql)).toEqual(['PRAGMA user_version']);
});

test('leaves no partial schema on a full disk', async () => {
  const database = await openDatabase();
  await database.execute('PRAGMA max_page_count = 6');
  await expect(migrateDatabase(database)).rejects.toMatchObject({ code: 'STORAGE_FULL' });
  expect(await database.execute('SELECT name FROM sqlite_schema')).toEqual([]);
  expect(await database.execute('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
});
