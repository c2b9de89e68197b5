import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { createPlayerLookup } from './createPlayerLookup';
import { playerNameSchema, playerUuidSchema } from '../../src/core/contracts/lookupInput';
import {
  encodeTextures,
  type PlayerProfile,
  TEXTURE_HASH_PATTERN,
} from '../../src/core/contracts/playerProfile';
import type { Database } from '../database/openDatabase';
import { sendErrorStatus } from '../errorReplies';
import type { ServerSettings } from '../settings';

/** No cache between the app and the server keeps a record of who was looked up. */
const LOOKUP_CACHE_CONTROL = 'no-store';
/** A texture's URL is the hash of its content. */
const TEXTURE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

function getTexturePath(hash: string): string {
  return `/players/textures/${hash}.png`;
}

export async function registerPlayerRoutes(
  app: FastifyInstance,
  { database, settings }: { database: Database; settings: ServerSettings },
): Promise<void> {
  const lookup = createPlayerLookup(database, settings, app.log);

  // The counters are in memory, so that client addresses never reach the database.
  await app.register(fastifyRateLimit, { global: false });
  const clientLimit = { max: settings.CLIENT_REQUESTS_PER_MINUTE, timeWindow: '1 minute' };
  const limitLookups = app.rateLimit(clientLimit);
  const limitTextures = app.rateLimit(clientLimit);

  app.get<{ Params: { name: string } }>(
    '/players/by-name/:name',
    { onRequest: limitLookups },
    async (request, reply) => {
      const identity = await lookup.getIdentity(playerNameSchema.validateSync(request.params.name));
      if (!identity) return sendErrorStatus(reply, 404);
      return reply.header('cache-control', LOOKUP_CACHE_CONTROL).send(identity);
    },
  );

  app.get<{ Params: { uuid: string } }>(
    '/players/:uuid',
    { onRequest: limitLookups },
    async (request, reply) => {
      const profile = await lookup.getProfile(playerUuidSchema.validateSync(request.params.uuid));
      if (!profile) return sendErrorStatus(reply, 404);
      const { id, name, skin } = profile;
      const baseUrl = settings.PUBLIC_BASE_URL ?? `${request.protocol}://${request.host}`;
      const textures = encodeTextures(
        skin && { url: baseUrl + getTexturePath(skin.textureHash), model: skin.model },
      );
      const body: PlayerProfile = { id, name, textures };
      return reply.header('cache-control', LOOKUP_CACHE_CONTROL).send(body);
    },
  );

  app.get<{ Params: { hash: string } }>(
    getTexturePath(':hash'),
    { onRequest: limitTextures },
    async ({ params: { hash } }, reply) => {
      if (!TEXTURE_HASH_PATTERN.test(hash)) return sendErrorStatus(reply, 400);
      const texture = await lookup.getTexture(hash);
      if (!texture) return sendErrorStatus(reply, 404);
      return reply.type('image/png').header('cache-control', TEXTURE_CACHE_CONTROL).send(texture);
    },
  );
}
