import fc from 'fast-check';

import { buildMcpack } from './buildMcpack';
import { escapeName, normalizeDescription } from './packText';
import { getNextVersion } from './packVersion';
import { parseMcpack } from './parseMcpack';
import { validatePack } from './validatePack';
import {
  createMcpackFixture,
  PACK_UUID,
  readExportedPack,
  SKINS_UUID,
} from '../../../test/packFixtures';
import { createSkinFixture, listChangedPixelIndices } from '../../../test/skinFixtures';
import { createExportedPixels } from '../skin/exportedPixels';
import { decodeSkinPng } from '../skin/skinPng';

async function exportFixture(overrides = {}) {
  return readExportedPack(await buildMcpack({ ...createMcpackFixture(), ...overrides }));
}

test('writes the documented files at the root, without a BOM', async () => {
  const actual = await exportFixture();

  expect(actual.paths).toEqual([
    'manifest.json',
    'skins.json',
    'texts/languages.json',
    'texts/en_US.lang',
    'skin0_custom.png',
    'skin1_customSlim.png',
  ]);
  expect(actual.manifest).toEqual({
    format_version: 2,
    header: { name: 'Castle Guard', description: 'On duty', uuid: PACK_UUID, version: [1, 2, 3] },
    modules: [{ type: 'skin_pack', uuid: SKINS_UUID, version: [1, 2, 3] }],
    metadata: { authors: ['Stone Fox'] },
  });
  expect(actual.skinList).toEqual({
    serialize_name: 'castle_guard_3f2a9c1e',
    localization_name: 'castle_guard_3f2a9c1e',
    skins: [
      {
        localization_name: 'skin0',
        geometry: 'geometry.humanoid.custom',
        texture: 'skin0_custom.png',
        type: 'free',
      },
      {
        localization_name: 'skin1',
        geometry: 'geometry.humanoid.customSlim',
        texture: 'skin1_customSlim.png',
        type: 'free',
      },
    ],
  });
  expect(actual.languages).toEqual(['en_US']);
  expect(actual.langText.split('\n')).toEqual([
    'skinpack.castle_guard_3f2a9c1e=Castle Guard',
    'skinpack.castle_guard_3f2a9c1e.by=Stone Fox',
    'skin.castle_guard_3f2a9c1e.skin0=Knight',
    'skin.castle_guard_3f2a9c1e.skin1=Archer',
    '',
  ]);
  expect(actual.skins.map((skin) => decodeSkinPng(skin.png).model)).toEqual(['classic', 'slim']);
});

test.each([
  ['港の仲間', 'pack_3f2a9c1e'],
  [' §bÉté  2.0! ', 'ete_2_0_3f2a9c1e'],
  ['../a=b\nc', 'a_b_c_3f2a9c1e'],
])('the pack name %j gives the key %s', async (name, expectedKey) => {
  expect((await exportFixture({ name })).skinList.localization_name).toBe(expectedKey);
});

test.each([
  ['A\nskin.other=B\t#C', 'A skin.other=B #C'],
  ['§cRed§r §', 'Red'],
  ['#§a# 1', '＃＃ 1'],
  ['100%s', '100％s'],
  ['A\\nB', 'A＼nB'],
  ['~LINEBREAK~LINEBREAK~ ~', '～LINEBREAK～LINEBREAK～ ~'],
  ['فارس 🐉 騎士', 'فارس 🐉 騎士'],
])('the entry name %j is written as %j', async (name, expectedName) => {
  const { skins, langText } = await exportFixture(createMcpackFixture([name]));
  expect(skins[0].name).toBe(expectedName);
  expect(langText.trimEnd().split('\n')).toHaveLength(3);
});

test('entries keep their keys when they are reordered', async () => {
  const { skins } = await exportFixture({ entries: createMcpackFixture().entries.reverse() });
  expect(skins).toMatchObject([
    { key: 'skin1', name: 'Archer' },
    { key: 'skin0', name: 'Knight' },
  ]);
});

test('entry ids with the same prefix get different keys and textures', async () => {
  const ids = ['aaaaaaaa-1', 'AAAAAAAA-2', '', '../'];
  const entries = createMcpackFixture(['A', 'B', 'C', 'D']).entries.map((entry, index) => ({
    ...entry,
    id: ids[index],
    model: 'classic',
  }));
  const { skins, paths } = await exportFixture({ entries });

  expect(skins.map((skin) => skin.name)).toEqual(['A', 'B', 'C', 'D']);
  expect(paths.filter((path) => /^\w+\.png$/.test(path))).toHaveLength(4);
});

test('the first version is 1.0.0, and each later one raises the patch number', () => {
  expect(getNextVersion(null)).toEqual([1, 0, 0]);
  expect(getNextVersion([2, 5, 9])).toEqual([2, 5, 10]);
});

test('building then parsing keeps the identity, text, order, models and exported pixels', async () => {
  const textArbitrary = fc.string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      fc.constantFrom(...'ab #=%§\\"\n\t'),
    ),
    minLength: 1,
  });
  const modelArbitrary = fc.constantFrom('classic', 'slim');
  const entryArbitrary = fc.record({
    id: fc.uuid(),
    localName: textArbitrary,
    model: modelArbitrary,
    pixels: fc
      .tuple(modelArbitrary, fc.nat(99))
      .map(([model, variant]) => createSkinFixture(model, variant).pixels),
  });
  const packArbitrary = fc
    .record({
      packUuid: fc.uuid({ version: 4 }),
      skinsUuid: fc.constant(SKINS_UUID),
      version: fc.tuple(fc.nat(999), fc.nat(999), fc.nat(999)),
      name: textArbitrary,
      creator: textArbitrary,
      description: textArbitrary,
      entries: fc.array(entryArbitrary, { minLength: 1, maxLength: 4 }),
    })
    .filter((pack) => validatePack(pack) === null);

  await fc.assert(
    fc.asyncProperty(packArbitrary, async (expected) => {
      const actual = await parseMcpack(await buildMcpack(expected));
      expect(actual).toMatchObject({
        pack: {
          ...expected,
          name: escapeName(expected.name),
          creator: escapeName(expected.creator),
          description: normalizeDescription(expected.description),
          entries: expected.entries.map(({ localName, model }) => ({
            localName: escapeName(localName),
            model,
          })),
        },
        hasValidIdentity: true,
        skippedEntries: [],
        omittedFeatures: [],
        changedTexts: [],
        adjustedEntries: [],
      });
      expected.entries.forEach((entry, index) =>
        expect(
          listChangedPixelIndices(createExportedPixels(entry), actual.pack.entries[index].pixels),
        ).toEqual([]),
      );
    }),
    { seed: 1, numRuns: 60 },
  );
});
