import { transferBlobsAsHex } from './transferBlobsAsHex';
import { openTestConnection } from '../../../test/testStorage';

test('returns the same rows in the same order without transferring a BLOB', async () => {
  const connection = await openTestConnection();
  const allBytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  const values = [allBytes, new Uint8Array(), 'b00', '', '騎士', -1.5, 7, null];
  await connection.execute('CREATE TABLE items (value)');
  for (const value of values) await connection.execute('INSERT INTO items VALUES (?)', [value]);
  const executor = transferBlobsAsHex({
    listColumnNames: async () => ['value'],
    async execute(sql, parameters) {
      const rows = await connection.execute(sql, parameters);
      expect(rows.some(({ value }) => ArrayBuffer.isView(value))).toBe(false);
      return rows;
    },
  });

  const rows = await executor.execute('SELECT * FROM items WHERE rowid > ? ORDER BY -rowid', [0]);
  expect(rows.map(({ value }) => value)).toEqual(values.toReversed());
});
