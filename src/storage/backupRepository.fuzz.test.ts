import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buf as computeCrc32 } from 'crc-32';
import fc from 'fast-check';
import JSZip from 'jszip';

import { readAllRecords } from '../../test/backupFixtures';
import {
  assertParserIsTotal,
  createMutatedBytesArbitrary,
  FUZZ_TIMEOUT_MS,
} from '../../test/fuzzing';
import { openTestStorage } from '../../test/testStorage';
import { FORMAT_NAME } from '../core/backup/backupFormat';

const ERROR_CODES = ['NOT_A_BACKUP', 'DAMAGED_BACKUP', 'NEWER_BACKUP'];
const sample = readFileSync(path.join(__dirname, '../core/backup/fixtures/format1.zip'));

/** Replaces the records and updates their CRC, so that a mutation reaches the record schemas. */
async function replaceRecords(recordsBytes) {
  const recordsCrc32 = computeCrc32(recordsBytes) >>> 0;
  return (await JSZip.loadAsync(sample))
    .file('records.json', recordsBytes)
    .file('backup.json', JSON.stringify({ format: FORMAT_NAME, formatVersion: 1, recordsCrc32 }))
    .generateAsync({ type: 'uint8array' });
}

/** Replaces the node at `nodeIndex` in traversal order. Without a value, an array is doubled. */
function replaceJsonNode(json, nodeIndex, replacement) {
  let index = 0;
  const replaceNode = (_, value) => {
    if (index++ !== nodeIndex) return value;
    return replacement === undefined && Array.isArray(value) ? [...value, ...value] : replacement;
  };
  return Buffer.from(JSON.stringify(JSON.parse(json), replaceNode) ?? '');
}

test(
  'a mutated backup restores readable records, or nothing with a typed error',
  async () => {
    const records = await (await JSZip.loadAsync(sample)).file('records.json').async('nodebuffer');
    const inputArbitrary = fc.oneof(
      fc.record({ archiveBytes: createMutatedBytesArbitrary([sample]) }),
      fc.record({ recordsBytes: createMutatedBytesArbitrary([records]) }),
      fc.record({
        recordsBytes: fc
          .tuple(
            fc.noBias(fc.nat(30)),
            fc.option(fc.jsonValue({ maxDepth: 1 }), { nil: undefined }),
          )
          .map(([nodeIndex, value]) => replaceJsonNode(records, nodeIndex, value)),
      }),
    );
    const { backupRepository, connection } = await openTestStorage();

    await assertParserIsTotal(inputArbitrary, ERROR_CODES, async (input) => {
      const bytes = input.archiveBytes ?? (await replaceRecords(input.recordsBytes));
      let expected = { skinCount: 0, packCount: 0 };
      try {
        expected = await backupRepository.restoreBackup(bytes);
      } finally {
        const { skins, packs } = await readAllRecords(connection);
        expect([skins.length, packs.length]).toEqual([expected.skinCount, expected.packCount]);
        await connection.execute('DELETE FROM skins');
        await connection.execute('DELETE FROM packs');
      }
    });
  },
  FUZZ_TIMEOUT_MS,
);
