import { createDatabase } from './database';
import { openTestConnection } from '../../test/testStorage';

async function openDatabase() {
  const database = createDatabase(await openTestConnection());
  await database.execute('CREATE TABLE items (value)');
  const listener = jest.fn();
  database.subscribe(listener);
  return { database, listener };
}

const insertValue = (executor, value) => executor.execute('INSERT INTO items VALUES (?)', [value]);

async function listValues(executor) {
  return (await executor.execute('SELECT value FROM items')).map(({ value }) => value);
}

test('runs overlapping operations in order, and a failure rolls back only its own', async () => {
  const { database, listener } = await openDatabase();
  const error = new Error('operation failed');
  const results = await Promise.allSettled([
    database.runTransaction(['skins'], async (transaction) => {
      await insertValue(transaction, 1);
      await new Promise(setImmediate);
      await insertValue(transaction, 2);
    }),
    database.runTransaction(['packs'], async (transaction) => {
      await insertValue(transaction, 3);
      await new Promise(setImmediate);
      throw error;
    }),
    insertValue(database, 4),
    listValues(database),
  ]);
  expect(results[1].reason).toBe(error);
  expect(results[3].value).toEqual([1, 2, 4]);
  expect(listener.mock.calls).toEqual([[['skins']]]);
});

test('reports a full database, keeps its rows, and writes once there is room', async () => {
  const { database, listener } = await openDatabase();
  await insertValue(database, 1);
  await database.execute('PRAGMA max_page_count = 3');
  const largeValue = new Uint8Array(65_536);
  const writeRows = () =>
    database.runTransaction(['skins'], async (transaction) => {
      await insertValue(transaction, 2);
      await insertValue(transaction, largeValue);
    });

  await expect(writeRows()).rejects.toMatchObject({ code: 'STORAGE_FULL' });
  await expect(insertValue(database, largeValue)).rejects.toMatchObject({ code: 'STORAGE_FULL' });
  expect(await listValues(database)).toEqual([1]);
  expect(listener).not.toHaveBeenCalled();

  await database.execute('PRAGMA max_page_count = 100');
  await writeRows();
  expect(await listValues(database)).toHaveLength(3);
});
