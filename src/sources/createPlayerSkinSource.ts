import { SourceError } from './SourceError';
import type { BackendClient, PlayerSkinResult, PlayerSkinSource } from './types';
import { fetchJson, fetchPng } from './validatedRequests';
import {
  decodeTextures,
  isCustomSkin,
  parsePlayerIdentity,
  parsePlayerProfile,
} from '../core/contracts/playerProfile';

function parsePlayerSkin(body: unknown): PlayerSkinResult {
  const { id, name, textures } = parsePlayerProfile(body);
  const skin = decodeTextures(textures);
  if (!isCustomSkin(skin)) throw new SourceError('DEFAULT_SKIN', `player ${id} has no custom skin`);
  return { uuid: id, name, textureUrl: skin.url, model: skin.model };
}

export function createPlayerSkinSource(client: BackendClient): PlayerSkinSource {
  return {
    async fetchUuid(name) {
      const path = `/players/by-name/${encodeURIComponent(name)}`;
      return (await fetchJson(client, path, parsePlayerIdentity)).id;
    },
    fetchPlayerSkin: (uuid) =>
      fetchJson(client, `/players/${encodeURIComponent(uuid)}`, parsePlayerSkin),
    fetchTexture: (textureUrl) => fetchPng(client, textureUrl),
  };
}
