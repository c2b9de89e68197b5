import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { str as computeCrc32 } from 'crc-32';
import JSZip from 'jszip';
import { PNG } from 'pngjs';

import { FORMAT_NAME, FORMAT_VERSION } from './backupFormat';
import { createBackupWriter } from './createBackupWriter';
import { openBackup } from './openBackup';
import { buildBackupBytes, createLocalSkin, createSkinPack } from '../../../test/backupFixtures';
import { LIMITS } from '../limits';
import { getPixelColor } from '../skin/pixels';

const skin = createLocalSkin(1, { name: 'Élan / 騎士' });

async function buildBackupWithFile(filePath, content) {
  const archive = await JSZip.loadAsync(await buildBackupBytes({ skins: [skin] }));
  return archive.file(filePath, content).generateAsync({ type: 'uint8array' });
}

const formatVersions = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

test.each(formatVersions)('reads the committed format %d fixture', async (version) => {
  const reader = await openBackup(
    await readFile(path.join(__dirname, `fixtures/format${version}.zip`)),
  );
  expect(reader).toMatchObject({ skinCount: 1, packCount: 1, entryCount: 1 });
  const { pixels, checksum, ...skinFields } = await reader.readSkin(0);
  expect(skinFields).toEqual({
    id: '00000000-0000-4000-8000-000000000001',
    name: '騎士 🛡',
    model: 'slim',
    source: 'library',
    sourceRef: 'knight',
    createdAt: '2027-01-02T03:04:05.000Z',
    updatedAt: '2027-01-03T03:04:05.000Z',
  });
  // An opaque pixel, and an unpainted Base pixel that keeps its RGB.
  expect([getPixelColor(pixels, 520), getPixelColor(pixels, 521)]).toEqual([
    0xff8126ff, 0x14503f00,
  ]);

  const { entries, ...packFields } = await reader.readPack(0);
  expect(packFields).toEqual({
    id: '00000000-0000-4000-8000-000000000002',
    packUuid: '00000000-0000-4000-8000-000000000003',
    skinsUuid: '00000000-0000-4000-8000-000000000004',
    lastExportedVersion: [1, 0, 3],
    name: 'Heroes',
    creator: 'Sam',
    description: 'Two\nlines',
    updatedAt: '2027-01-04T03:04:05.000Z',
  });
  expect(entries[0]).toMatchObject({ sourceSkinId: skinFields.id, sourceChecksum: checksum });
  expect(getPixelColor(entries[0].originalPixels, 520)).toBe(0x0000ffff);
});

test('writes textures that another decoder reads exactly', async () => {
  const archive = await JSZip.loadAsync(await buildBackupBytes({ skins: [skin] }));
  const { data } = PNG.sync.read(await archive.file('skins/1_elan.png').async('nodebuffer'));
  expect(data.equals(skin.pixels)).toBe(true);
});

test('reads a backup that was unzipped and zipped again on macOS', async () => {
  const original = await JSZip.loadAsync(await buildBackupBytes({ skins: [skin] }));
  const archive = new JSZip();
  original.forEach((filePath, file) => {
    archive.file(`__MACOSX/skins-backup/._${filePath}`, 'metadata');
    archive.file(`skins-backup/${filePath}`, file.async('uint8array'));
  });
  const reader = await openBackup(
    await archive.generateAsync({ type: 'uint8array', compression: 'DEFLATE' }),
  );
  expect((await reader.readSkin(0)).checksum).toBe(skin.checksum);
});

const newerHeader = JSON.stringify({ format: FORMAT_NAME, formatVersion: FORMAT_VERSION + 1 });

test.each([
  ['an empty file', 'NOT_A_BACKUP', () => new Uint8Array()],
  [
    'a pack',
    'NOT_A_BACKUP',
    () => new JSZip().file('manifest.json', '{}').generateAsync({ type: 'uint8array' }),
  ],
  ["another app's backup", 'NOT_A_BACKUP', () => buildBackupWithFile('backup.json', '{}')],
  ['a newer format', 'NEWER_BACKUP', () => buildBackupWithFile('backup.json', newerHeader)],
  [
    'a truncated file',
    'DAMAGED_BACKUP',
    async () => (await buildBackupBytes({ skins: [skin] })).subarray(0, -100),
  ],
  [
    'altered records',
    'DAMAGED_BACKUP',
    () => buildBackupWithFile('records.json', '{"skins":[],"packs":[]}'),
  ],
])('rejects %s with %s', async (_, code, createBytes) => {
  await expect(openBackup(await createBytes())).rejects.toMatchObject({ code });
});

test('rejects more records than a backup can be written with', async () => {
  const records = JSON.stringify({
    skins: Array(LIMITS.backupTextureCount + 1).fill({}),
    packs: [],
  });
  const header = {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    recordsCrc32: computeCrc32(records) >>> 0,
  };
  const archive = new JSZip()
    .file('backup.json', JSON.stringify(header))
    .file('records.json', records);
  await expect(
    openBackup(await archive.generateAsync({ type: 'uint8array' })),
  ).rejects.toMatchObject({ code: 'DAMAGED_BACKUP', cause: { limitName: 'backupTextureCount' } });
});

test('rejects a texture of another size', async () => {
  const png = PNG.sync.write(new PNG({ width: 128, height: 32 }));
  const reader = await openBackup(await buildBackupWithFile('skins/1_elan.png', png));
  await expect(reader.readSkin(0)).rejects.toMatchObject({ code: 'DAMAGED_BACKUP' });
});

test('refuses to write records that it could not read back', async () => {
  const writer = createBackupWriter();
  await writer.addPack(createSkinPack([], { description: 'a'.repeat(LIMITS.backupFileBytes) }));
  await expect(writer.buildArchive()).rejects.toMatchObject({ limitName: 'backupFileBytes' });
});
