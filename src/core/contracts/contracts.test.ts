import { DEFAULT_SKIN_HASHES } from './defaultSkinHashes';
import { getLibraryImagePaths, parseLibraryIndex } from './librarySkin';
import { parseLookupInput } from './lookupInput';
import { decodeTextures, encodeTextures, isCustomSkin, parsePlayerIdentity } from './playerProfile';

const UUID = '4f3a9c1e7b2d4e6f8a0b1c2d3e4f5a6b';
const DASHED_UUID = '4F3A9C1E-7B2D-4E6F-8A0B-1C2D3E4F5A6B';
const MALFORMED_REPLY = expect.objectContaining({ code: 'MALFORMED_REPLY' });

describe('parseLibraryIndex', () => {
  const createItem = (id) => ({
    id,
    title: 'Knight',
    tags: ['armor'],
    model: 'slim',
    ...getLibraryImagePaths(id),
    status: 'approved',
    approvedAt: '2026-01-01T00:00:00.000Z',
  });

  test.each([
    { id: 7 },
    { id: 'first' },
    { title: '' },
    { tags: 'armor' },
    { tags: [null] },
    { model: 'wide' },
    { status: 'pending' },
    { approvedAt: undefined },
    { imagePath: 'https://other.test/skin.png' },
    { thumbPath: '//other.test/thumb.png' },
  ])('omits only the item with %j', (fields) => {
    const expected = [createItem('first'), createItem('last')];
    const body = [expected[0], { ...createItem('middle'), ...fields }, null, 5, expected[1]];
    expect(parseLibraryIndex(body)).toEqual(expected);
  });

  test('rejects a body that is not an array', () => {
    expect(() => parseLibraryIndex({ items: [] })).toThrow(MALFORMED_REPLY);
  });

  test('accepts 50,000 items and rejects one more', () => {
    const items = Array.from({ length: 50_001 }, (_, index) => createItem(`skin${index}`));
    expect(parseLibraryIndex(items.slice(1))).toHaveLength(50_000);
    expect(() => parseLibraryIndex(items)).toThrow('librarySkinCount must be at most 50000');
  });
});

describe('parseLookupInput', () => {
  test.each([
    ['  Stone_FOX\n', 'name', 'stone_fox'],
    ['\u3000Ｓｔｏｎｅ＿Ｆｏｘ\u200b', 'name', 'stone_fox'],
    ['abc', 'name', 'abc'],
    ['0123456789abcdef', 'name', '0123456789abcdef'],
    [UUID, 'uuid', UUID],
    [` ${DASHED_UUID} `, 'uuid', UUID],
  ])('reads %j as a %s', (text, kind, value) => {
    expect(parseLookupInput(text)).toEqual({ kind, value });
  });

  test.each([
    [' ', 'Enter a player name or UUID'],
    ['ab', 'A name has 3 to 16 characters'],
    ['seventeen_letters', 'A name has 3 to 16 characters'],
    ['Stone Fox', 'Use only letters, digits and _'],
    ['../health', 'Use only letters, digits and _'],
    [UUID.slice(1), 'A UUID has 32 characters'],
  ])('rejects %j', (text, expectedMessage) => {
    expect(() => parseLookupInput(text)).toThrow(expectedMessage);
  });
});

describe('player replies', () => {
  const encodeJson = (value) => Buffer.from(JSON.stringify(value)).toString('base64');
  const url = 'https://backend.test/players/textures/abc123.png';

  test('normalizes the UUID and accepts a name that predates the naming rules', () => {
    const body = { id: DASHED_UUID, name: 'a.', legacy: true };
    expect(parsePlayerIdentity(body)).toEqual({ id: UUID, name: 'a.' });
  });

  test.each([null, { url, model: 'classic' }, { url, model: 'slim' }])('round-trips %j', (skin) => {
    expect(decodeTextures(encodeTextures(skin))).toEqual(skin);
  });

  test('reads any model but "slim" as Classic', () => {
    const textures = encodeJson({ textures: { SKIN: { url, metadata: { model: 'default' } } } });
    expect(decodeTextures(textures)).toEqual({ url, model: 'classic' });
  });

  test.each(['', '!', ...[null, {}, { textures: { SKIN: {} } }].map(encodeJson)])(
    'does not mistake the textures value %j for a default skin',
    (textures) => expect(() => decodeTextures(textures)).toThrow(MALFORMED_REPLY),
  );

  test('detects a default skin by its absence or its hash', () => {
    const [hash] = DEFAULT_SKIN_HASHES;
    expect(isCustomSkin(null)).toBe(false);
    expect(isCustomSkin({ url: url.replace('abc123', hash), model: 'slim' })).toBe(false);
    expect(isCustomSkin({ url, model: 'slim' })).toBe(true);
  });
});
