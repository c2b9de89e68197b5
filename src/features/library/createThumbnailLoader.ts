import { LRUCache } from 'lru-cache';

import { downloadImage, type ImageReference, type LibraryServices } from './libraryDownloads';
import { createPngDataUri } from '../../core/png/createPngDataUri';
import type { CachedImage } from '../../storage/libraryCacheRepository';

/** An HTTP cache can serve the previous image for a while after the index has changed. */
export const THUMBNAIL_MAX_AGE_MS = 24 * 60 * 60 * 1000;
/** The per-host connection limit on iOS. A request queued in the network stack cannot be dropped. */
export const MAX_CONCURRENT_DOWNLOADS = 4;
const MEMORY_CACHE_ENTRY_COUNT = 200;

interface Thumbnail {
  uri: string;
  fetchedAtMs: number;
}

export interface DownloadPolicy {
  canDownload: boolean;
  /** A thumbnail fetched before this time is stale, whatever its age. */
  refreshedAtMs: number;
}

interface ThumbnailRequest extends DownloadPolicy, ImageReference {
  /** Aborting drops a download that has not started, and stops calls of `onLoad`. */
  signal: AbortSignal;
  /** Receives the cached thumbnail, and then the downloaded one if the cached one is stale. */
  onLoad: (uri: string) => void;
}

export interface ThumbnailLoader {
  /** Returns the thumbnail if it is in memory. */
  getUri(cacheKey: string): string | undefined;
  /** A failed download leaves the cached thumbnail, if any. Never rejects. */
  requestThumbnail(request: ThumbnailRequest): Promise<void>;
}

/** Loads thumbnails from memory, then the database, then the network. */
export function createThumbnailLoader(services: LibraryServices): ThumbnailLoader {
  const memoryCache = new LRUCache<string, Thumbnail>({ max: MEMORY_CACHE_ENTRY_COUNT });
  const downloadQueue: ThumbnailRequest[] = [];
  let workerCount = 0;

  function cacheInMemory(cacheKey: string, image: CachedImage | null): Thumbnail | undefined {
    if (!image) return undefined;
    const thumbnail = { uri: createPngDataUri(image.png), fetchedAtMs: image.fetchedAtMs };
    memoryCache.set(cacheKey, thumbnail);
    return thumbnail;
  }

  async function runDownloadWorker(): Promise<void> {
    workerCount++;
    for (let request = downloadQueue.shift(); request; request = downloadQueue.shift()) {
      const { cacheKey, signal, onLoad } = request;
      if (signal.aborted) continue;
      const thumbnail = cacheInMemory(
        cacheKey,
        await downloadImage(services, request).catch(() => null),
      );
      if (thumbnail && !signal.aborted) onLoad(thumbnail.uri);
    }
    workerCount--;
  }

  return {
    getUri: (cacheKey) => memoryCache.peek(cacheKey)?.uri,

    async requestThumbnail(request) {
      const { cacheKey, signal, onLoad, canDownload, refreshedAtMs } = request;
      const thumbnail =
        memoryCache.get(cacheKey) ??
        cacheInMemory(cacheKey, await services.libraryCacheRepository.getImage(cacheKey));
      if (signal.aborted) return;
      if (thumbnail) onLoad(thumbnail.uri);

      const staleBeforeMs = Math.max(refreshedAtMs, Date.now() - THUMBNAIL_MAX_AGE_MS);
      if (!canDownload || (thumbnail && thumbnail.fetchedAtMs >= staleBeforeMs)) return;
      downloadQueue.push(request);
      if (workerCount < MAX_CONCURRENT_DOWNLOADS) void runDownloadWorker();
    },
  };
}
