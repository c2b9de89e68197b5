import { negotiate } from '@fastify/accept-negotiator';
import fastifyEtag from '@fastify/etag';
import type { FastifyInstance } from 'fastify';

import { createLibraryCache, type IndexEncoding } from './createLibraryCache';
import { createLibraryRepository, type SkinImages } from './libraryRepository';
import { SKIN_ID_PATTERN } from './skinId';
import { getLibraryImagePaths, LIBRARY_INDEX_PATH } from '../../src/core/contracts/librarySkin';
import type { Database } from '../database/openDatabase';
import { sendErrorStatus } from '../errorReplies';

/** Always revalidated: on Android, the app cannot bypass its HTTP cache for pull-to-refresh. */
const INDEX_CACHE_CONTROL = 'public, no-cache';
/** A CDN keeps a removed or changed image for a minute. The app has its own thumbnail cache. */
const IMAGE_CACHE_CONTROL = 'public, max-age=0, s-maxage=60';
const COMPRESSED_ENCODINGS: IndexEncoding[] = ['br', 'gzip'];

export async function registerLibraryRoutes(
  app: FastifyInstance,
  { database }: { database: Database },
): Promise<void> {
  const cache = createLibraryCache(createLibraryRepository(database));
  await app.register(fastifyEtag);

  app.get(LIBRARY_INDEX_PATH, async (request, reply) => {
    const snapshot = await cache.getSnapshot();
    const { bodies, etag } = await snapshot.getIndex();
    const encoding = negotiate(request.headers['accept-encoding'] ?? '', COMPRESSED_ENCODINGS);
    if (encoding) reply.header('content-encoding', encoding);
    reply.headers({
      'content-type': 'application/json; charset=utf-8',
      'cache-control': INDEX_CACHE_CONTROL,
      vary: 'Accept-Encoding',
      etag,
    });
    return bodies[encoding ?? 'identity'];
  });

  function addImageRoute(routePattern: string, imageName: keyof SkinImages): void {
    app.get<{ Params: { id: string } }>(routePattern, async ({ params: { id } }, reply) => {
      const snapshot = await cache.getSnapshot();
      const image = SKIN_ID_PATTERN.test(id) && (await snapshot.getImage(id, imageName));
      if (!image) return sendErrorStatus(reply, 404);
      reply.headers({
        'content-type': 'image/png',
        'cache-control': IMAGE_CACHE_CONTROL,
        etag: image.etag,
      });
      return image.body;
    });
  }

  const { imagePath, thumbPath } = getLibraryImagePaths(':id');
  addImageRoute(imagePath, 'skinPng');
  addImageRoute(thumbPath, 'thumbnailPng');
}
