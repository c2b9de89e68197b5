import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance, FastifyRequest } from 'fastify';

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

/**
 * The weak comparison of RFC 9110, for a list of tags too. @fastify/etag matches no list, which
 * CDNs send, and puts `Content-Length: 0` on its 304.
 */
function isNotModified(request: FastifyRequest, quotedTag: string): boolean {
  return request.headers['if-none-match']?.includes(quotedTag) ?? false;
}

export async function registerLibraryRoutes(
  app: FastifyInstance,
  { database }: { database: Database },
): Promise<void> {
  const cache = createLibraryCache(createLibraryRepository(database));

  app.get(LIBRARY_INDEX_PATH, async (request, reply) => {
    const snapshot = await cache.getSnapshot();
    const { bodies, etag } = await snapshot.getIndex();
    // The tag is weak because the encodings share it.
    reply.headers({
      'cache-control': INDEX_CACHE_CONTROL,
      vary: 'Accept-Encoding',
      etag: `W/${etag}`,
    });
    if (isNotModified(request, etag)) return reply.code(304).send();

    const encoding = negotiate(request.headers['accept-encoding'] ?? '', COMPRESSED_ENCODINGS);
    if (encoding) reply.header('content-encoding', encoding);
    reply.type('application/json; charset=utf-8');
    return bodies[encoding ?? 'identity'];
  });

  function addImageRoute(routePattern: string, imageName: keyof SkinImages): void {
    app.get<{ Params: { id: string } }>(routePattern, async (request, reply) => {
      const { id } = request.params;
      const snapshot = await cache.getSnapshot();
      const image = SKIN_ID_PATTERN.test(id) && (await snapshot.getImage(id, imageName));
      if (!image) return sendErrorStatus(reply, 404);
      reply.header('cache-control', IMAGE_CACHE_CONTROL).header('etag', image.etag);
      if (isNotModified(request, image.etag)) return reply.code(304).send();
      reply.type('image/png');
      return image.body;
    });
  }

  const { imagePath, thumbPath } = getLibraryImagePaths(':id');
  addImageRoute(imagePath, 'skinPng');
  addImageRoute(thumbPath, 'thumbnailPng');
}
