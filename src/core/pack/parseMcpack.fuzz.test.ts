import fc from 'fast-check';

import { formatLang, parseLang } from './langFile';
import { escapeName } from './packText';
import { parseMcpack } from './parseMcpack';
import { validatePack } from './validatePack';
import {
  assertParserIsTotal,
  createMutatedBytesArbitrary,
  FUZZ_TIMEOUT_MS,
} from '../../../test/fuzzing';
import { createPackFiles, encodeTexture, zipFiles } from '../../../test/packFixtures';
import { createBlankPixels, TEXTURE_BYTE_LENGTH } from '../skin/pixels';

jest.setTimeout(FUZZ_TIMEOUT_MS);

const ERROR_CODES = ['INVALID_PACK', 'LIMIT_EXCEEDED'];
/** One small texture, so that most mutations hit the archive's structure and text. */
const FILES = {
  ...createPackFiles(),
  'knight.png': encodeTexture(createBlankPixels()),
  'archer.png': undefined,
};

async function assertPackIsUsable(bytes) {
  const { pack } = await parseMcpack(bytes);
  expect(validatePack(pack)?.entryNames ?? {}).toEqual({});
  for (const { pixels } of pack.entries) expect(pixels).toHaveLength(TEXTURE_BYTE_LENGTH);
}

test('a mutated archive gives a usable pack or a typed error', async () => {
  const samples = [await zipFiles(FILES, 'STORE'), await zipFiles(FILES, 'DEFLATE')];
  await assertParserIsTotal(createMutatedBytesArbitrary(samples), ERROR_CODES, assertPackIsUsable);
});

test('a mutated text file gives a usable pack or a typed error', async () => {
  const fileArbitraries = ['manifest.json', 'skins.json', 'texts/en_US.lang'].map((path) => {
    const text = path.endsWith('.json') ? JSON.stringify(FILES[path]) : FILES[path];
    return fc.record({ [path]: createMutatedBytesArbitrary([Buffer.from(text)]) });
  });
  await assertParserIsTotal(fc.oneof(...fileArbitraries), ERROR_CODES, async (file) =>
    assertPackIsUsable(await zipFiles({ ...FILES, ...file }, 'STORE')),
  );
});

test('a JSON value of any type in any field gives a usable pack or a typed error', async () => {
  const fieldArbitrary = fc.constantFrom(...new Set(JSON.stringify(FILES).match(/[a-z_]+(?=":)/g)));
  const valueArbitrary = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom({ toString: 0 }, [{ toString: 0 }], '§', '\u200b', '__proto__'),
  );
  await assertParserIsTotal(
    fc.tuple(fieldArbitrary, valueArbitrary),
    ERROR_CODES,
    async ([field, replacement]) => {
      const files = { ...FILES };
      for (const path of ['manifest.json', 'skins.json']) {
        files[path] = JSON.stringify(FILES[path], (key, value) =>
          key === field ? replacement : value,
        );
      }
      await assertPackIsUsable(await zipFiles(files, 'STORE'));
    },
  );
});

test('each value of a mutated lang file can be written and read again', async () => {
  const sample = Buffer.from('\uFEFFa=§b騎士\t#note\r\n## b=c\nd=100%\\n~LINEBREAK~ ## e\nf==#');
  await assertParserIsTotal(createMutatedBytesArbitrary([sample]), [], (bytes) => {
    const text = Buffer.from(bytes).toString();
    for (const value of [text, ...parseLang(text).values()]) {
      expect([...parseLang(formatLang([['key', value]]))]).toEqual([['key', escapeName(value)]]);
    }
  });
});
