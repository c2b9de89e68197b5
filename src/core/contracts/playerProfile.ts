import { Buffer } from 'buffer';

import { object, type Schema, string } from 'yup';

import { DEFAULT_SKIN_HASHES } from './defaultSkinHashes';
import { playerUuidSchema } from './lookupInput';
import { MalformedReplyError } from './MalformedReplyError';
import type { SkinModel } from '../skin/types';

/** The body of `/players/by-name/{name}`. */
export interface PlayerIdentity {
  /** 32 lowercase hex digits. */
  id: string;
  name: string;
}

/** The body of `/players/{uuid}`. */
export interface PlayerProfile extends PlayerIdentity {
  /** Base64 JSON; see `decodeTextures`. */
  textures: string;
}

export interface SkinReference {
  url: string;
  model: SkinModel;
}

/** Leading zeros are dropped, so a hash may have fewer than 64 digits. */
export const TEXTURE_HASH_PATTERN = /^[0-9a-f]{1,64}$/;

// Some old accounts have names that break today's rules, so a reply's name is only bounded.
const identitySchema = object({ id: playerUuidSchema, name: string().required().max(64) });
const profileSchema = identitySchema.shape({ textures: string().required() });
const texturesSchema = object({
  textures: object({
    SKIN: object({
      url: string().required(),
      metadata: object({ model: string().nullable() }).nullable(),
    })
      .optional()
      .default(undefined),
  })
    .default(undefined)
    .required(),
});

/** Throws `MALFORMED_REPLY` with a message that omits the body, which may hold a player's name. */
function validateReply<Value>(label: string, schema: Schema<Value>, read: () => unknown): Value {
  try {
    return schema.validateSync(read(), { stripUnknown: true });
  } catch {
    throw new MalformedReplyError(`${label} does not match its schema`);
  }
}

export function parsePlayerIdentity(body: unknown): PlayerIdentity {
  return validateReply('player identity', identitySchema, () => body);
}

export function parsePlayerProfile(body: unknown): PlayerProfile {
  return validateReply('player profile', profileSchema, () => body);
}

/** Returns the skin that a profile's `textures` value names, or null if it names none. */
export function decodeTextures(textures: string): SkinReference | null {
  const skin = validateReply('textures value', texturesSchema, () =>
    JSON.parse(Buffer.from(textures, 'base64').toString('utf8')),
  ).textures.SKIN;
  if (!skin) return null;
  return { url: skin.url, model: skin.metadata?.model === 'slim' ? 'slim' : 'classic' };
}

/** The inverse of `decodeTextures`. As upstream, Classic has no `metadata`. */
export function encodeTextures(skin: SkinReference | null): string {
  const metadata = skin?.model === 'slim' ? { model: 'slim' } : undefined;
  const textures = skin ? { SKIN: { url: skin.url, metadata } } : {};
  return Buffer.from(JSON.stringify({ textures })).toString('base64');
}

/** Returns the hash that ends an upstream or backend texture URL, or null if there is none. */
export function getTextureHash(textureUrl: string): string | null {
  const fileName = textureUrl.slice(textureUrl.lastIndexOf('/') + 1).toLowerCase();
  const hash = fileName.replace(/\.png$/, '');
  return TEXTURE_HASH_PATTERN.test(hash) ? hash : null;
}

/** False if the profile names no skin, or names one of the game's default characters. */
export function isCustomSkin(skin: SkinReference | null): skin is SkinReference {
  return skin !== null && !DEFAULT_SKIN_HASHES.has(getTextureHash(skin.url) ?? '');
}
