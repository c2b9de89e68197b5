import { array, mixed, object, string } from 'yup';

import { MalformedReplyError } from '../../src/core/contracts/MalformedReplyError';
import {
  decodeTextures,
  getTextureHash,
  parsePlayerIdentity,
  parsePlayerProfile,
  type PlayerIdentity,
} from '../../src/core/contracts/playerProfile';
import { decodeSkinPng } from '../../src/core/skin/skinPng';
import type { SkinModel } from '../../src/core/skin/types';
import type { ServerSettings } from '../settings';

/** Holds the texture's hash, not its URL, because replicas may have different base URLs. */
export interface CachedProfile extends PlayerIdentity {
  skin: { textureHash: string; model: SkinModel } | null;
}

interface UpstreamResource {
  /** Resources with one bucket share one rate limit. */
  tokenBucket: string;
  ttlSeconds: number;
  /** `id` must be validated: it is written into the path as it is. */
  getUrl(id: string, settings: ServerSettings): string;
  /** Returns the bytes to cache. Throws if `body` is malformed. */
  parseBody(body: Buffer, id: string): Buffer;
}

const upstreamProfileSchema = object({
  properties: array(object({ name: string(), value: mixed() })).required(),
});

function parseUpstreamProfile(body: unknown, uuid: string): CachedProfile {
  const { properties, ...identity } = upstreamProfileSchema.validateSync(body);
  const { id, name, textures } = parsePlayerProfile({
    ...identity,
    textures: properties.find((property) => property.name === 'textures')?.value,
  });
  if (id !== uuid) throw new MalformedReplyError('id must equal the requested UUID');

  const skin = decodeTextures(textures);
  if (!skin) return { id, name, skin: null };
  const textureHash = getTextureHash(skin.url);
  if (!textureHash) throw new MalformedReplyError('SKIN.url must end with a hex hash');
  return { id, name, skin: { textureHash, model: skin.model } };
}

function transformJson(body: Buffer, transform: (value: unknown) => unknown): Buffer {
  return Buffer.from(JSON.stringify(transform(JSON.parse(body.toString()))));
}

export type ResourceName = 'identity' | 'profile' | 'texture';

export const UPSTREAM_RESOURCES: Record<ResourceName, UpstreamResource> = {
  identity: {
    tokenBucket: 'api',
    ttlSeconds: 60 * 60,
    getUrl: (name, settings) =>
      `${settings.PLAYER_NAME_ORIGIN}/minecraft/profile/lookup/name/${name}`,
    parseBody: (body) => transformJson(body, parsePlayerIdentity),
  },
  profile: {
    tokenBucket: 'api',
    // Short, because players change their skin and then look themselves up.
    ttlSeconds: 2 * 60,
    getUrl: (uuid, settings) =>
      `${settings.PLAYER_PROFILE_ORIGIN}/session/minecraft/profile/${uuid}`,
    parseBody: (body, uuid) => transformJson(body, (value) => parseUpstreamProfile(value, uuid)),
  },
  texture: {
    tokenBucket: 'textures',
    ttlSeconds: 24 * 60 * 60,
    getUrl: (hash, settings) => `${settings.PLAYER_TEXTURE_ORIGIN}/texture/${hash}`,
    parseBody(body) {
      decodeSkinPng(body);
      return body;
    },
  },
};
