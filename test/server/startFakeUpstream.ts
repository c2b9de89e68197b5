import { createHash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';

import { startHttpServer } from './startHttpServer';
import { encodeSkinPng } from '../../src/core/skin/skinPng';
import type { SkinModel } from '../../src/core/skin/types';
import { createSkinFixture } from '../skinFixtures';

/** Replaces the normal reply, or delays it by calling `sendReply` later. */
export type UpstreamInterceptor = (response: ServerResponse, sendReply: () => void) => void;

interface PlayerOptions {
  /** Null for a profile without a skin. */
  model?: SkinModel | null;
  textureUrl?: string;
}

/** Imitates the three public player services, as community documentation describes them. */
export async function startFakeUpstream() {
  const bodies = new Map<string, string | Buffer>();
  const requestPaths: string[] = [];
  let interceptor: UpstreamInterceptor | null = null;

  function handleRequest({ url: path = '' }: IncomingMessage, response: ServerResponse) {
    requestPaths.push(path);
    const sendReply = () => {
      const body = bodies.get(path.toLowerCase());
      if (body) response.end(body);
      else if (path.startsWith('/session/')) response.writeHead(204).end();
      else response.writeHead(404).end(JSON.stringify({ path, errorMessage: 'Not found' }));
    };
    if (interceptor) interceptor(response, sendReply);
    else sendReply();
  }

  const server = await startHttpServer(handleRequest);

  function addPlayer(name: string, { model = 'classic', textureUrl }: PlayerOptions = {}) {
    const id = createHash('md5').update(name).digest('hex');
    const skin = createSkinFixture(model ?? 'classic', bodies.size);
    const png = Buffer.from(encodeSkinPng(skin.pixels, skin.model));
    // Real hashes lose their leading zeros.
    const textureHash = createHash('sha256').update(png).digest('hex').slice(1);
    const SKIN = {
      url: textureUrl ?? `${server.url}/texture/${textureHash}`,
      metadata: model === 'slim' ? { model } : undefined,
    };
    const CAPE = { url: `${server.url}/texture/ca9e` };
    const textures = { profileId: id, profileName: name, textures: model ? { SKIN, CAPE } : {} };
    const value = Buffer.from(JSON.stringify(textures)).toString('base64');
    const profile = { id, name, properties: [{ name: 'textures', value }], profileActions: [] };

    const identityPath = `/minecraft/profile/lookup/name/${name.toLowerCase()}`;
    bodies.set(identityPath, JSON.stringify({ id, name }));
    bodies.set(`/session/minecraft/profile/${id}`, JSON.stringify(profile));
    bodies.set(`/texture/${textureHash}`, png);
    return { id, name, png, textureHash, pixels: skin.pixels };
  }

  return {
    ...server,
    requestPaths,
    addPlayer,
    setInterceptor(newInterceptor: UpstreamInterceptor | null) {
      interceptor = newInterceptor;
    },
  };
}
