import { LRUCache } from 'lru-cache';

import { createSerialQueue } from '../../core/createSerialQueue';
import { createPngDataUri } from '../../core/png/createPngDataUri';
import type { SkinTexture } from '../../core/skin/types';
import { renderThumbnailPng } from '../../core/thumbnail/renderThumbnailPng';
import type { StoredThumbnail, ThumbnailRepository } from '../../storage/thumbnailRepository';

const MAX_CACHED_URI_CHARACTERS = 4_000_000;
const MAX_WRITE_BATCH_SIZE = 12;

export interface ThumbnailRequest {
  /** The id of a local skin or of a pack entry. With `checksum` it is the cache key. */
  recordId: string;
  checksum: number;
  /** Called only on a cache miss. */
  loadTexture: () => Promise<SkinTexture>;
}

export interface Thumbnail extends Omit<StoredThumbnail, 'png'> {
  uri: string;
}

export interface ThumbnailLoader {
  /** Returns the record's most recent image in memory, whatever its checksum. */
  getCachedThumbnail(recordId: string): Thumbnail | undefined;
  cacheThumbnail(storedThumbnail: StoredThumbnail): Thumbnail;
  /** Tries memory, then storage, then renders. Gives undefined if `signal` aborts before that. */
  loadThumbnail(request: ThumbnailRequest, signal: AbortSignal): Promise<Thumbnail | undefined>;
}

export function createThumbnailLoader(repository: ThumbnailRepository): ThumbnailLoader {
  const cache = new LRUCache<string, Thumbnail>({
    maxSize: MAX_CACHED_URI_CHARACTERS,
    sizeCalculation: ({ uri }) => uri.length,
  });
  // One request at a time keeps the database's queue free for saves, however fast a list scrolls.
  const enqueueRequest = createSerialQueue();
  let queuedRequestCount = 0;
  const unsavedRenderings: StoredThumbnail[] = [];

  function findCurrentThumbnail({ recordId, checksum }: ThumbnailRequest): Thumbnail | undefined {
    const thumbnail = cache.get(recordId);
    return thumbnail?.checksum === checksum ? thumbnail : undefined;
  }

  /** Writes in batches, because a commit waits for the disk and the next read waits for it. */
  function finishRequest(): void {
    queuedRequestCount--;
    if (unsavedRenderings.length < (queuedRequestCount > 0 ? MAX_WRITE_BATCH_SIZE : 1)) return;
    // After a failed write, the only cost is rendering again in a later session.
    repository.saveRenderings(unsavedRenderings.splice(0)).catch(() => undefined);
  }

  function cacheThumbnail({ png, ...fields }: StoredThumbnail): Thumbnail {
    const thumbnail = { ...fields, uri: createPngDataUri(png) };
    cache.set(thumbnail.recordId, thumbnail);
    return thumbnail;
  }

  async function readOrRenderThumbnail(
    { recordId, checksum, loadTexture }: ThumbnailRequest,
    signal: AbortSignal,
  ): Promise<Thumbnail | undefined> {
    if (signal.aborted) return undefined;
    const storedThumbnail = await repository.getThumbnail(recordId, checksum);
    if (storedThumbnail) return cacheThumbnail(storedThumbnail);

    const texture = await loadTexture();
    // Rendering blocks the thread, so pending touches and frames go first.
    await new Promise((resolve) => setTimeout(resolve));
    if (signal.aborted) return undefined;
    const rendering = { recordId, checksum, png: renderThumbnailPng(texture) };
    unsavedRenderings.push(rendering);
    return cacheThumbnail(rendering);
  }

  return {
    getCachedThumbnail: (recordId) => cache.get(recordId),
    cacheThumbnail,

    async loadThumbnail(request, signal) {
      const cachedThumbnail = findCurrentThumbnail(request);
      if (cachedThumbnail) return cachedThumbnail;
      queuedRequestCount++;
      return enqueueRequest(
        async () => findCurrentThumbnail(request) ?? readOrRenderThumbnail(request, signal),
      ).finally(finishRequest);
    },
  };
}
