import type { MediaReader } from './fakeLibrarySource';
import {
  encodeTextures,
  type PlayerIdentity,
  type PlayerProfile,
  type SkinReference,
} from '../src/core/contracts/playerProfile';
import { createPlayerSkinSource } from '../src/sources/createPlayerSkinSource';
import { SourceError } from '../src/sources/SourceError';
import type { PlayerSkinSource } from '../src/sources/types';

interface FakePlayer extends PlayerIdentity {
  /** Null for a player who uses a default skin. */
  skin: SkinReference | null;
}

export const FAKE_PLAYERS: readonly FakePlayer[] = [
  {
    id: '4f3a9c1e7b2d4e6f8a0b1c2d3e4f5a6b',
    name: 'Stone_Fox',
    skin: { url: '/players/classic.png', model: 'classic' },
  },
  {
    id: '8c1d5e2f9a3b4c7d9e0f1a2b3c4d5e6f',
    name: 'Willow_Wren',
    skin: { url: '/players/slim.png', model: 'slim' },
  },
  {
    id: '2b7e6d4c1a9f4b3ea5c8d0e1f2a3b4c5',
    name: 'OldMiner2011',
    skin: { url: '/players/legacy.png', model: 'classic' },
  },
  { id: 'd9a04b6e3c5f4a18b7d2e6f0a1c3b5d7', name: 'Fresh_Spawn', skin: null },
];

function getReply(path: string): PlayerIdentity | PlayerProfile {
  for (const { id, name, skin } of FAKE_PLAYERS) {
    if (path.toLowerCase() === `/players/by-name/${name.toLowerCase()}`) return { id, name };
    if (path.toLowerCase().replace(/-/g, '') === `/players/${id}`) {
      return { id, name, textures: encodeTextures(skin) };
    }
  }
  throw new SourceError('NOT_FOUND', `no fake player at ${path}`);
}

/** Answers for `FAKE_PLAYERS` in the backend's reply shapes, unless `assertReachable` rejects. */
export function createFakePlayerSkinSource(
  readFile: MediaReader,
  assertReachable?: () => Promise<void>,
): PlayerSkinSource {
  return createPlayerSkinSource({
    async fetchText(path) {
      await assertReachable?.();
      return JSON.stringify(getReply(path));
    },
    async fetchBytes(url) {
      if (FAKE_PLAYERS.some(({ skin }) => skin?.url === url)) return readFile(url);
      throw new SourceError('NOT_FOUND', `no fake texture at ${url}`);
    },
  });
}
