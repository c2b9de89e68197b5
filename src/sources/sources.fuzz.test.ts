import fc from 'fast-check';

import { createLibrarySource } from './createLibrarySource';
import { createPlayerSkinSource } from './createPlayerSkinSource';
import {
  assertParserIsTotal,
  createMutatedBytesArbitrary,
  FUZZ_TIMEOUT_MS,
} from '../../test/fuzzing';
import { getLibraryImagePaths } from '../core/contracts/librarySkin';
import { createBlankPixels } from '../core/skin/pixels';
import { encodeSkinPng } from '../core/skin/skinPng';

const IDENTITY = { id: '4f3a9c1e7b2d4e6f8a0b1c2d3e4f5a6b', name: 'Stone_Fox' };
const SKIN = { url: 'https://backend.test/players/textures/abc.png', metadata: { model: 'slim' } };
const LIBRARY_ITEM = {
  id: 'knight',
  title: 'Knight',
  tags: ['armor'],
  model: 'slim',
  ...getLibraryImagePaths('knight'),
  status: 'approved',
  approvedAt: '2026-01-01T00:00:00.000Z',
};
const ANY_MODEL = expect.stringMatching(/^(classic|slim)$/);
const ANY_UUID = expect.stringMatching(/^[0-9a-f]{32}$/);

const encodeJson = (value) => Buffer.from(JSON.stringify(value));

/** Generates `sample` with one field replaced by any JSON value. */
function createMutatedObjectArbitrary(sample) {
  const keys = [...Object.keys(sample), '__proto__', 'constructor', 'toString'];
  return fc
    .tuple(fc.constantFrom(...keys), fc.jsonValue())
    .map(([key, value]) => ({ ...sample, [key]: value }));
}

/** Generates the body `wrap(sample)` with damaged bytes, a wrong field or a wrong shape. */
function createBodyArbitrary(sample, wrap = (value) => value) {
  return fc.oneof(
    createMutatedBytesArbitrary([encodeJson(wrap(sample))]),
    createMutatedObjectArbitrary(sample).map(wrap).map(encodeJson),
    fc.jsonValue().map(encodeJson),
  );
}

function createClient(body) {
  return { fetchBytes: async () => body, fetchText: async () => Buffer.from(body).toString() };
}

jest.setTimeout(FUZZ_TIMEOUT_MS);

test('an index reply gives valid items or a source error', () =>
  assertParserIsTotal(
    createBodyArbitrary(LIBRARY_ITEM, (item) => [item]),
    ['UNAVAILABLE'],
    async (body) => {
      for (const skin of await createLibrarySource(createClient(body)).fetchIndex()) {
        expect(skin).toMatchObject({
          id: expect.any(String),
          title: expect.any(String),
          tags: skin.tags.map(String),
          model: ANY_MODEL,
          imagePath: expect.stringMatching(/^\/library\//),
          thumbPath: expect.stringMatching(/^\/library\//),
        });
      }
    },
  ));

test('a name reply gives a UUID or a source error', () =>
  assertParserIsTotal(createBodyArbitrary(IDENTITY), ['UNAVAILABLE'], async (body) => {
    expect(await createPlayerSkinSource(createClient(body)).fetchUuid('abc')).toEqual(ANY_UUID);
  }));

test('a profile reply gives a skin or a source error', () => {
  const wrapSkin = (skin) => ({ textures: { SKIN: skin } });
  const createProfile = (bytes) => ({
    ...IDENTITY,
    textures: Buffer.from(bytes).toString('base64'),
  });
  const bodyArbitrary = fc.oneof(
    createBodyArbitrary(createProfile(encodeJson(wrapSkin(SKIN)))),
    createBodyArbitrary(SKIN, wrapSkin).map(createProfile).map(encodeJson),
  );
  return assertParserIsTotal(bodyArbitrary, ['UNAVAILABLE', 'DEFAULT_SKIN'], async (body) => {
    expect(await createPlayerSkinSource(createClient(body)).fetchPlayerSkin(IDENTITY.id)).toEqual({
      uuid: ANY_UUID,
      name: expect.any(String),
      textureUrl: expect.any(String),
      model: ANY_MODEL,
    });
  });
});

test('an image reply gives its bytes or a source error', () => {
  const bodyArbitrary = createMutatedBytesArbitrary([encodeSkinPng(createBlankPixels(), 'slim')]);
  return assertParserIsTotal(bodyArbitrary, ['UNAVAILABLE'], async (body) => {
    const source = createLibrarySource(createClient(body));
    expect(await source.fetchImage(LIBRARY_ITEM.imagePath)).toBe(body);
  });
});
