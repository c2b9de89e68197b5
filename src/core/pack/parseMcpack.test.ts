import { randomBytes } from 'node:crypto';

import { resolveImportIdentity } from './packIdentity';
import { parseMcpack } from './parseMcpack';
import {
  createMcpackFixture,
  createPackFiles,
  encodeTexture,
  PACK_UUID,
  SKINS_UUID,
  zipFiles,
} from '../../../test/packFixtures';
import { assemblePng, createPngHeader } from '../../../test/pngFixtures';
import { LIMITS } from '../limits';

const LANG_PATH = 'texts/en_US.lang';
const CLEAN_RESULT = {
  pack: createMcpackFixture(),
  hasValidIdentity: true,
  skippedEntries: [],
  omittedFeatures: [],
  changedTexts: [],
  adjustedEntries: [],
};
const NEW_IDENTITY = { packUuid: 'new', skinsUuid: 'new', lastExportedVersion: null };

/** Parses the clean fixture after `editFiles` has changed it in place. */
async function parseEditedPack(editFiles) {
  const files = createPackFiles();
  editFiles(files, { skins: files['skins.json'].skins, header: files['manifest.json'].header });
  return parseMcpack(await zipFiles(files));
}

/** Compares pixels as text, which is far faster than Jest's comparison of typed arrays. */
function expectResult(actual, expected) {
  const encodePixels = (key, value) =>
    key === 'pixels' ? Buffer.from(value).toString('base64') : value;
  const serializeResult = (result) => JSON.parse(JSON.stringify(result, encodePixels));
  expect(serializeResult(actual)).toEqual(serializeResult(expected));
}

const renameFiles = (mapPath) => (files) => {
  for (const [path, content] of Object.entries(files)) {
    delete files[path];
    files[mapPath(path)] = content;
  }
};
const editLang = (mapText) => (files) => (files[LANG_PATH] = mapText(files[LANG_PATH]));
const editJsonText = (mapText) => (files) => {
  for (const path of ['manifest.json', 'skins.json'])
    files[path] = mapText(JSON.stringify(files[path], null, 2));
};
const resolveIdentity = (parsed, isAlreadyStored = false) =>
  resolveImportIdentity(parsed, isAlreadyStored, () => 'new');

test.each(
  Object.entries({
    'no untidiness': () => undefined,
    'a nested root directory': renameFiles((path) => `My Packs/Castle/${path}`),
    'macOS metadata': (files) => {
      renameFiles((path) => `Castle/${path}`)(files);
      for (const path of ['__MACOSX/skins.json', 'Castle/texts/._en_US.lang', 'Castle/.DS_Store'])
        files[path] = '\0';
    },
    'leading slashes': renameFiles((path) => `/${path}`),
    backslashes: renameFiles((path) => `.\\Castle\\${path.replace('/', '\\')}`),
    'other letter case': renameFiles((path) => path.toUpperCase()),
    'a decomposed file name': (files, { skins }) => {
      renameFiles((path) => path.replace('knight', 'art/e\u0301'))(files);
      skins[0].texture = './art\\é.png';
    },
    'textures that differ only in case': (files, { skins }) => {
      renameFiles((path) => path.replace('archer', 'Knight'))(files);
      skins[1].texture = 'Knight.png';
    },
    'JSON comments': editJsonText((text) => `// header\n${text.replace('{', '{ /* note */')}`),
    'trailing commas': editJsonText((text) => text.replace(/\n\s*[}\]]/g, ',$&')),
    'a BOM in JSON': editJsonText((text) => `\uFEFF${text}`),
    'a BOM in the lang file': editLang((text) => `\uFEFF${text}`),
    CRLF: editLang((text) => text.replaceAll('\n', '\r\n')),
    'lang comments': editLang(
      (text) => `${text.replace('=Knight', '=Knight\t#first')} ## last\n## skinpack.castle=Old`,
    ),
    'spaces around lang keys': editLang((text) => text.replaceAll('=', ' = ')),
    'formatting codes': editLang((text) => text.replace(/=(.*)/g, '=§l§b$1§r')),
    'a lang file in another language only': renameFiles((path) => path.replace('en_US', 'ja_JP')),
    'lang keys from serialize_name': (files) => (files['skins.json'].localization_name = 'other'),
    'lang keys from localization_name': (files) => (files['skins.json'].serialize_name = 'other'),
    'a translated description': (files, { header }) => {
      header.description = 'pack.description';
      files[LANG_PATH] += '\npack.description=On duty';
    },
    'an uppercase UUID and a string version': (_, { header }) =>
      Object.assign(header, { uuid: PACK_UUID.toUpperCase(), version: '1.2.3' }),
    'no geometry': (_, { skins }) => skins.forEach((skin) => delete skin.geometry),
  }),
)('a pack with %s gives the clean result', async (_, editFiles) => {
  expectResult(await parseEditedPack(editFiles), CLEAN_RESULT);
});

test('without translations, names come from the manifest and the skin keys', async () => {
  const { pack } = await parseEditedPack((files, { header }) => {
    delete files[LANG_PATH];
    Object.assign(header, { name: 'Manifest Name', description: 'pack.description' });
    files['manifest.json'].metadata = { authors: ['Fox', 'Owl'] };
  });
  expect(pack).toMatchObject({
    name: 'Manifest Name',
    creator: 'Fox, Owl',
    description: '',
    entries: [{ localName: 'knight' }, { localName: 'archer' }],
  });
});

test('shortened names, suffixes and converted pixels are reported, and keep the identity', async () => {
  const longName = '騎'.repeat(40);
  const parsed = await parseEditedPack((files) => {
    editLang((text) => text.replace(/Knight|Archer/g, longName))(files);
    files['knight.png'] = encodeTexture(CLEAN_RESULT.pack.entries[0].pixels.slice(0, 64 * 32 * 4));
  });

  expect(parsed.changedTexts).toEqual([
    { before: longName, after: '騎'.repeat(32) },
    { before: longName, after: `${'騎'.repeat(30)} 2` },
  ]);
  expect(parsed.adjustedEntries).toMatchObject([{ appliedNormalizations: ['legacyLayout'] }]);
  expect(resolveIdentity(parsed)).toEqual({
    identity: { packUuid: PACK_UUID, skinsUuid: SKINS_UUID, lastExportedVersion: [1, 2, 3] },
    copyReason: null,
  });
});

test('a declared model wins over the detected one', async () => {
  const { pack } = await parseEditedPack((_, { skins }) => (skins[1].geometry = skins[0].geometry));
  expect(pack.entries[1].model).toBe('classic');
});

test.each([
  [{ reason: 'missingTexture' }, undefined],
  [{ reason: 'invalidTexture' }, 'text'],
  [
    { reason: 'unsupportedSize', width: 128, height: 128 },
    encodeTexture(new Uint8Array(128 * 128 * 4), 128),
  ],
])('an entry is skipped with %j, which makes the pack a copy', async (expected, content) => {
  const parsed = await parseEditedPack((files) => (files['knight.png'] = content));

  expect(parsed.skippedEntries).toEqual([{ localName: 'Knight', ...expected }]);
  expect(parsed.pack.entries).toMatchObject([{ localName: 'Archer' }]);
  expect(resolveIdentity(parsed)).toEqual({ identity: NEW_IDENTITY, copyReason: 'incomplete' });
});

test('a pack without a usable entry gives an empty list', async () => {
  const parsed = await parseEditedPack((files) => (files['skins.json'].skins = [null, 7, {}]));
  expect(parsed.pack.entries).toEqual([]);
  expect(parsed.skippedEntries).toHaveLength(3);
});

test.each(
  Object.entries({
    customGeometry: (_, { skins }) => (skins[1].geometry = 'geometry.dragon'),
    capes: (_, { skins }) => (skins[0].cape = 'cape.png'),
    animations: (_, { skins }) => (skins[0].animations = { 'move.arms': 'animation.zombie' }),
    lockedSkins: (_, { skins }) => (skins[0].type = 'paid'),
    otherLanguages: (files) => (files['texts/de_DE.lang'] = 'skinpack.castle=Burgwache'),
    packIcon: (files) => (files['pack_icon.png'] = files['knight.png']),
    otherPacks: (files) => (files['extra/skins.json'] = { skins: [] }),
  }),
)('%s is reported as omitted, which makes the pack a copy', async (feature, editFiles) => {
  const parsed = await parseEditedPack(editFiles);

  expectResult(parsed, { ...CLEAN_RESULT, omittedFeatures: [feature] });
  expect(resolveIdentity(parsed)).toEqual({ identity: NEW_IDENTITY, copyReason: 'incomplete' });
});

test.each(
  Object.entries({
    'no manifest': (files) => delete files['manifest.json'],
    'a malformed UUID': (_, { header }) => (header.uuid = '<FIRST UUID>'),
    'equal UUIDs': (_, { header }) => (header.uuid = SKINS_UUID),
    'a version of two parts': (_, { header }) => (header.version = [1, 0]),
    'a negative version': (_, { header }) => (header.version = [1, 0, -1]),
    'a version that cannot be raised': (_, { header }) => (header.version = [1, 0, 2 ** 53]),
  }),
)('a pack with %s becomes a copy', async (_, editFiles) => {
  expect(resolveIdentity(await parseEditedPack(editFiles))).toEqual({
    identity: NEW_IDENTITY,
    copyReason: 'invalidIdentity',
  });
});

test('a pack that is already stored becomes a copy', () => {
  expect(resolveIdentity(CLEAN_RESULT, true)).toEqual({
    identity: NEW_IDENTITY,
    copyReason: 'alreadyStored',
  });
});

test.each([
  [{ kind: 'notSkinPack' }, { 'manifest.json': { modules: [{ type: 'resources' }] } }],
  [{ kind: 'nestedArchive' }, { 'Castle.mcpack': 'PK' }],
  [{ kind: 'backup' }, { 'backup.json': {} }],
  [
    { kind: 'invalidEncoding', fileName: 'skins.json' },
    { 'skins.json': Buffer.from('\ufeff{}', 'utf16le') },
  ],
  [
    { kind: 'invalidEncoding', fileName: 'texts/en_us.lang' },
    { 'skins.json': { skins: [] }, 'texts/en_US.lang': Buffer.from('a=Café\n', 'latin1') },
  ],
  [{ kind: 'missingSkinList' }, { 'skins.json': { skins: {} } }],
  [
    { kind: 'invalidJson', fileName: 'skins.json', lineNumber: 3 },
    { 'skins.json': '{\r\n"a": 1\r\n"skins": []}' },
  ],
  [
    { kind: 'invalidJson', fileName: 'manifest.json', lineNumber: 1 },
    { 'skins.json': {}, 'manifest.json': '' },
  ],
  [
    { kind: 'invalidJson', fileName: 'skins.json', lineNumber: 1 },
    { 'skins.json': '['.repeat(100_000) },
  ],
])('rejects with the reason %j', async (reason, files) => {
  await expect(parseMcpack(await zipFiles(files))).rejects.toMatchObject({
    code: 'INVALID_PACK',
    reason,
  });
});

test('rejects a file that is not an archive', async () => {
  await expect(parseMcpack(createPackFiles()['knight.png'])).rejects.toMatchObject({
    code: 'INVALID_PACK',
    reason: { kind: 'invalidArchive' },
  });
});

test('accepts entries up to the limit, and no more', async () => {
  const parseEntries = (entryCount) =>
    parseEditedPack(
      (files, { skins }) => (files['skins.json'].skins = Array(entryCount).fill(skins[0])),
    );

  expect((await parseEntries(1000)).pack.entries.at(-1).localName).toBe('Knight 1000');
  await expect(parseEntries(1001)).rejects.toMatchObject({ limitName: 'packEntryCount' });
});

test('enforces the limits on the archive, a text file and an inflated texture', async () => {
  await expect(
    parseMcpack(await zipFiles({ 'skins.json': ' '.repeat(LIMITS.packTextFileBytes + 1) })),
  ).rejects.toMatchObject({ limitName: 'packTextFileBytes' });
  await expect(parseMcpack(new Uint8Array(LIMITS.packArchiveBytes + 1))).rejects.toMatchObject({
    limitName: 'packArchiveBytes',
  });
  await expect(
    parseEditedPack(
      (files) => (files['knight.png'] = new Uint8Array(LIMITS.inflatedFileBytes + 1)),
    ),
  ).rejects.toMatchObject({ limitName: 'inflatedFileBytes' });
});

test('stops once its damaged PNGs could have inflated beyond the total limit', async () => {
  const png = assemblePng(createPngHeader(), [...randomBytes(60_000)]);
  const skins = Array.from({ length: 5 }, (_, index) => ({ texture: `${index}.png` }));
  const textures = Object.fromEntries(skins.map(({ texture }) => [texture, png]));
  await expect(
    parseMcpack(await zipFiles({ 'skins.json': { skins }, ...textures })),
  ).rejects.toMatchObject({ limitName: 'inflatedTotalBytes' });
});
