import { buildZip } from './buildZip';
import { openZip } from './openZip';
import { zipFiles } from '../../../test/packFixtures';
import { LIMITS } from '../limits';

const ZIP_LIMITS = {
  fileLimitName: 'inflatedFileBytes',
  totalLimitName: 'inflatedTotalBytes',
  maxFileCount: 3,
};
const DECLARED_SIZE_OFFSET = 24;

function setDeclaredSize(archive, byteLength) {
  archive.writeUInt32LE(byteLength, archive.lastIndexOf('PK\x01\x02') + DECLARED_SIZE_OFFSET);
  return archive;
}

test('reads what buildZip wrote, including surrogate pairs on a block boundary', async () => {
  const text = `a${'🐉'.repeat(10_000)}`;
  const archive = await buildZip([
    { path: 'texts/名前.txt', content: text },
    { path: 'data.bin', content: Uint8Array.of(0, 255) },
  ]);
  const zip = await openZip(archive, ZIP_LIMITS);

  expect(zip.paths).toEqual(['texts/名前.txt', 'data.bin']);
  expect(Buffer.from(await zip.readFile('texts/名前.txt')).toString()).toBe(text);
  expect([...(await zip.readFile('data.bin'))]).toEqual([0, 255]);
});

test.each(['absent.txt', 'constructor'])('rejects the missing path %s', async (path) => {
  const zip = await openZip(await zipFiles({ 'a.txt': 'a' }), ZIP_LIMITS);
  await expect(zip.readFile(path)).rejects.toMatchObject({ code: 'INVALID_ZIP' });
});

test('stops at the file limit although the archive declares a small size', async () => {
  const archive = await zipFiles({ large: new Uint8Array(LIMITS.inflatedFileBytes + 1) });
  const zip = await openZip(setDeclaredSize(archive, 10), ZIP_LIMITS);
  await expect(zip.readFile('large')).rejects.toMatchObject({ limitName: 'inflatedFileBytes' });
});

test('counts every read toward the total limit', async () => {
  const archive = await zipFiles({ half: new Uint8Array(LIMITS.inflatedFileBytes / 2) }, 'STORE');
  const zip = await openZip(archive, { ...ZIP_LIMITS, totalLimitName: 'inflatedFileBytes' });

  await zip.readFile('half');
  await zip.readFile('half');
  await expect(zip.readFile('half')).rejects.toMatchObject({ code: 'LIMIT_EXCEEDED' });
});

test('rejects a file whose content does not have the declared size', async () => {
  const zip = await openZip(setDeclaredSize(await zipFiles({ a: 'text' }), 2 ** 30), ZIP_LIMITS);
  await expect(zip.readFile('a')).rejects.toMatchObject({ code: 'INVALID_ZIP' });
});

test('rejects other formats, truncated archives and too many files', async () => {
  const truncatedArchive = (await zipFiles({ a: 'text' })).subarray(0, -10);
  const largeArchive = await zipFiles({ a: '', b: '', c: '', d: '' });
  for (const bytes of [new Uint8Array(), Buffer.from('text'), truncatedArchive, largeArchive]) {
    await expect(openZip(bytes, ZIP_LIMITS)).rejects.toMatchObject({ code: 'INVALID_ZIP' });
  }
});

test('rejects a ZIP64 end record with a field of negative length, on which JSZip never returns', async () => {
  const zip64EndRecord = Buffer.alloc(62);
  zip64EndRecord.write('PK\x06\x06');
  zip64EndRecord.writeUInt32LE(50, 4);
  zip64EndRecord.writeInt32LE(-6, 58);
  const locator = Buffer.alloc(20);
  locator.write('PK\x06\x07');
  const endRecord = Buffer.alloc(22).fill(0xff, 4, 20);
  endRecord.write('PK\x05\x06');

  await expect(
    openZip(Buffer.concat([zip64EndRecord, locator, endRecord]), ZIP_LIMITS),
  ).rejects.toMatchObject({ code: 'INVALID_ZIP' });
});
