import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createHttpClient } from './createHttpClient';
import { createLibrarySource } from './createLibrarySource';
import { createPlayerSkinSource } from './createPlayerSkinSource';
import { createFakeLibrarySource } from '../../dev/fakeLibrarySource';
import { createFakePlayerSkinSource, FAKE_PLAYERS } from '../../dev/fakePlayerSkinSource';
import { setUpTestBackend } from '../../test/server/setUpTestBackend';
import { LIBRARY_INDEX_PATH } from '../core/contracts/librarySkin';
import { decodePng } from '../core/png/pngCodec';
import { decodeSkinPng } from '../core/skin/skinPng';

const MEDIA_DIRECTORY = path.resolve(__dirname, '../../dev/media');
const CUSTOM_SKIN_PLAYERS = FAKE_PLAYERS.filter(({ skin }) => skin);
const NOT_FOUND = { code: 'NOT_FOUND' };

const readMediaFile = (mediaPath) => readFile(path.join(MEDIA_DIRECTORY, mediaPath));

function testSourceContract(createSources) {
  let librarySource;
  let playerSkinSource;

  beforeAll(async () => {
    [librarySource, playerSkinSource] = await createSources();
  });

  test('lists the starter library', async () => {
    const expected = JSON.parse(await readMediaFile(LIBRARY_INDEX_PATH));
    expect(await librarySource.fetchIndex()).toEqual(expected);
  });

  test("serves each skin's image and thumbnail", async () => {
    const skins = await librarySource.fetchIndex();
    for (const imagePath of skins.flatMap((skin) => [skin.imagePath, skin.thumbPath])) {
      const actual = decodePng(await librarySource.fetchImage(imagePath)).pixels;
      const expected = decodePng(await readMediaFile(imagePath)).pixels;
      expect([imagePath, Buffer.compare(actual, expected)]).toEqual([imagePath, 0]);
    }
  });

  test.each(CUSTOM_SKIN_PLAYERS)(
    'resolves $name, in any case, to a skin',
    async ({ name, skin }) => {
      const uuid = await playerSkinSource.fetchUuid(name.toUpperCase());
      expect(uuid).toMatch(/^[0-9a-f]{32}$/);
      const result = await playerSkinSource.fetchPlayerSkin(uuid);
      expect(result).toEqual({ uuid, name, model: skin.model, textureUrl: expect.any(String) });
      const texture = decodeSkinPng(await playerSkinSource.fetchTexture(result.textureUrl));
      expect(texture.model).toBe(skin.model);
    },
  );

  test('reports a default skin', async () => {
    const uuid = await playerSkinSource.fetchUuid(FAKE_PLAYERS.find(({ skin }) => !skin).name);
    await expect(playerSkinSource.fetchPlayerSkin(uuid)).rejects.toMatchObject({
      code: 'DEFAULT_SKIN',
    });
  });

  test('reports an unknown image, name, UUID or texture', async () => {
    await expect(librarySource.fetchImage('/library/skins/none.png')).rejects.toMatchObject(
      NOT_FOUND,
    );
    await expect(playerSkinSource.fetchUuid('Nobody')).rejects.toMatchObject(NOT_FOUND);
    await expect(playerSkinSource.fetchPlayerSkin('0'.repeat(32))).rejects.toMatchObject(NOT_FOUND);
    await expect(playerSkinSource.fetchTexture('/players/textures/abc.png')).rejects.toMatchObject(
      NOT_FOUND,
    );
  });
}

describe('the fakes', () => {
  testSourceContract(() => [
    createFakeLibrarySource(readMediaFile),
    createFakePlayerSkinSource(readMediaFile),
  ]);
});

describe('the real server', () => {
  const backend = setUpTestBackend();

  testSourceContract(async () => {
    for (const { name, skin } of FAKE_PLAYERS) {
      backend.upstream.addPlayer(name, { model: skin?.model ?? null });
    }
    const [server] = await Promise.all([
      backend.startServer(),
      backend.runCli('import', MEDIA_DIRECTORY),
    ]);
    const client = createHttpClient(server.url);
    return [createLibrarySource(client), createPlayerSkinSource(client)];
  });
});
