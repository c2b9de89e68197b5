import type { SqlExecutor, SqlValue } from '../database';

export interface DescribingExecutor extends SqlExecutor {
  /** Returns the names of the result columns of `sql` without running it. */
  listColumnNames(sql: string): Promise<string[]>;
}

const BLOB_TAG = 'b';
const TEXT_TAG = 't';

/** SQLite keeps a subquery's order when the outer query has no join, aggregate or ORDER BY. */
function createTaggingQuery(sql: string, columnNames: string[]): string {
  if (columnNames.length === 0) return sql;
  const aliases = columnNames.map((_, index) => `column${index}`);
  const expressions = aliases.map(
    (alias, index) => `CASE typeof(${alias})
      WHEN 'blob' THEN '${BLOB_TAG}' || hex(${alias})
      WHEN 'text' THEN '${TEXT_TAG}' || ${alias}
      ELSE ${alias} END AS "${columnNames[index].replaceAll('"', '""')}"`,
  );
  return `WITH untagged (${aliases.join()}) AS (${sql}\n) SELECT ${expressions.join()} FROM untagged`;
}

function parseHexDigit(charCode: number): number {
  return charCode <= 0x39 ? charCode - 0x30 : charCode - 0x41 + 10;
}

function decodeTaggedValue(value: SqlValue): SqlValue {
  if (typeof value !== 'string') return value;
  if (value[0] === TEXT_TAG) return value.slice(1);
  const bytes = new Uint8Array((value.length - 1) / 2);
  for (let index = 0; index < bytes.length; index++) {
    const highDigit = parseHexDigit(value.charCodeAt(index * 2 + 1));
    bytes[index] = highDigit * 16 + parseHexDigit(value.charCodeAt(index * 2 + 2));
  }
  return bytes;
}

/**
 * expo-sqlite's browser worker returns a BLOB as a view of the WebAssembly heap, which the next row
 * overwrites and which `postMessage` copies whole. Queries therefore return BLOBs as hex text.
 * A RETURNING clause cannot be wrapped, so it must not return a BLOB.
 */
export function transferBlobsAsHex(connection: DescribingExecutor): SqlExecutor {
  const taggingQueries = new Map<string, string>();
  return {
    async execute(sql, parameters) {
      if (!/^\s*(SELECT|WITH)\b/i.test(sql)) return connection.execute(sql, parameters);
      const query =
        taggingQueries.get(sql) ?? createTaggingQuery(sql, await connection.listColumnNames(sql));
      taggingQueries.set(sql, query);
      const rows = await connection.execute(query, parameters);
      for (const row of rows) {
        for (const column in row) row[column] = decodeTaggedValue(row[column]);
      }
      return rows;
    },
  };
}
