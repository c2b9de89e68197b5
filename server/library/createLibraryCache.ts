import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { LRUCache } from 'lru-cache';

import type { LibraryRepository, SkinImages } from './libraryRepository';
import { getLibraryImagePaths } from '../../src/core/contracts/librarySkin';
import { BYTES_PER_MEGABYTE, LIMITS } from '../../src/core/limits';
import { createCoalescer } from '../createCoalescer';

/** The longest that a replica serves from memory without asking the database for changes. */
const REVISION_CHECK_INTERVAL_MS = 1000;
const IMAGE_CACHE_BYTES = 256 * BYTES_PER_MEGABYTE;
/** The default quality, 11, takes many seconds for a full index. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } };

export type IndexEncoding = 'br' | 'gzip' | 'identity';

interface CachedIndex {
  bodies: Record<IndexEncoding, Buffer>;
  etag: string;
}

interface CachedImage {
  body: Buffer;
  etag: string;
}

/** Lazily loaded replies that are valid for one revision of the library. */
interface LibrarySnapshot {
  revision: string;
  getIndex(): Promise<CachedIndex>;
  getImage(id: string, imageName: keyof SkinImages): Promise<CachedImage | undefined>;
}

interface LibraryCache {
  getSnapshot(): Promise<LibrarySnapshot>;
}

/** Derived from the content, so that every replica gives the same tag. */
function computeEtag(body: Buffer): string {
  return `"${createHash('sha256').update(body).digest('base64url').slice(0, 22)}"`;
}

async function buildIndex(repository: LibraryRepository): Promise<CachedIndex> {
  const skins = await repository.listSkins({ isApproved: true, maxCount: LIMITS.librarySkinCount });
  const items = skins.map((skin) => ({
    ...skin,
    ...getLibraryImagePaths(skin.id),
    status: 'approved',
  }));
  const body = Buffer.from(JSON.stringify(items));
  const [brotliBody, gzipBody] = await Promise.all([
    promisify(brotliCompress)(body, BROTLI_OPTIONS),
    promisify(gzip)(body),
  ]);
  return { bodies: { br: brotliBody, gzip: gzipBody, identity: body }, etag: computeEtag(body) };
}

function createSnapshot(repository: LibraryRepository, revision: string): LibrarySnapshot {
  const coalesceIndexLoad = createCoalescer<CachedIndex>();
  const coalesceImageLoad = createCoalescer<CachedImage | undefined>();
  const images = new LRUCache<string, CachedImage>({
    maxSize: IMAGE_CACHE_BYTES,
    sizeCalculation: ({ body }) => body.length,
  });
  let index: CachedIndex | undefined;

  return {
    revision,
    async getIndex() {
      index ??= await coalesceIndexLoad('index', () => buildIndex(repository));
      return index;
    },
    async getImage(id, imageName) {
      const key = `${imageName}/${id}`;
      return (
        images.get(key) ??
        coalesceImageLoad(key, async () => {
          const body = await repository.getApprovedImage(id, imageName);
          const image = body && { body, etag: computeEtag(body) };
          images.set(key, image);
          return image;
        })
      );
    },
  };
}

/** Keeps the approved library in memory, and discards it when the database's revision changes. */
export function createLibraryCache(repository: LibraryRepository): LibraryCache {
  const coalesceCheck = createCoalescer<LibrarySnapshot>();
  let snapshot: LibrarySnapshot | undefined;
  let nextCheckTimeMs = 0;

  async function checkRevision(): Promise<LibrarySnapshot> {
    const revision = await repository.getRevision();
    if (revision !== snapshot?.revision) snapshot = createSnapshot(repository, revision);
    nextCheckTimeMs = performance.now() + REVISION_CHECK_INTERVAL_MS;
    return snapshot;
  }

  return {
    getSnapshot: async () =>
      snapshot && performance.now() < nextCheckTimeMs
        ? snapshot
        : coalesceCheck('revision', checkRevision),
  };
}
