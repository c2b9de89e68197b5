import type { LibrarySkin } from '../../core/contracts/librarySkin';
import type { Services } from '../../services/useServices';
import type { CachedImage } from '../../storage/libraryCacheRepository';

export type LibraryServices = Pick<Services, 'librarySource' | 'libraryCacheRepository'>;

export interface ImageReference {
  path: string;
  cacheKey: string;
}

/** A replaced image keeps its path, but its skin gets another `model` or `approvedAt`. */
export function getImageReference(
  skin: LibrarySkin,
  field: 'imagePath' | 'thumbPath',
): ImageReference {
  return { path: skin[field], cacheKey: `${skin[field]} ${skin.model} ${skin.approvedAt}` };
}

/** Fetches the index and caches it. */
export async function downloadIndex(services: LibraryServices): Promise<LibrarySkin[]> {
  const skins = await services.librarySource.fetchIndex();
  void services.libraryCacheRepository.saveIndex(skins);
  return skins;
}

/** Fetches an image and caches it. */
export async function downloadImage(
  services: LibraryServices,
  { path, cacheKey }: ImageReference,
): Promise<CachedImage> {
  const image = { png: await services.librarySource.fetchImage(path), fetchedAtMs: Date.now() };
  void services.libraryCacheRepository.saveImage(cacheKey, image);
  return image;
}
