import useSWR, { type SWRResponse, useSWRConfig } from 'swr';

import {
  downloadImage,
  downloadIndex,
  getImageReference,
  type LibraryServices,
} from './libraryDownloads';
import { LIBRARY_INDEX_KEY } from './useLibraryIndex';
import { hasErrorCode } from '../../core/CodedError';
import type { LibrarySkin } from '../../core/contracts/librarySkin';
import type { NamedTexture } from '../../core/skin/namedTexture';
import { decodeSkinPng } from '../../core/skin/skinPng';
import { useServices } from '../../services/useServices';
import { SourceError } from '../../sources/SourceError';

async function findLibrarySkin(
  services: LibraryServices,
  skinId: string,
  loadedSkins: LibrarySkin[] | undefined,
): Promise<LibrarySkin> {
  const hasSkinId = ({ id }: LibrarySkin): boolean => id === skinId;
  const skin =
    (loadedSkins ?? (await services.libraryCacheRepository.getIndex()))?.find(hasSkinId) ??
    (await downloadIndex(services)).find(hasSkinId);
  if (!skin) throw new SourceError('NOT_FOUND', `the library index has no skin with id ${skinId}`);
  return skin;
}

/** Prefers the network, so that a copy starts from the current image. */
async function loadTexture(services: LibraryServices, skin: LibrarySkin): Promise<NamedTexture> {
  const image = getImageReference(skin, 'imagePath');
  const { png } = await downloadImage(services, image).catch(async (error: unknown) => {
    const cachedImage = await services.libraryCacheRepository.getImage(image.cacheKey);
    if (!cachedImage || hasErrorCode(error, 'NOT_FOUND')) throw error;
    return cachedImage;
  });
  return { name: skin.title, pixels: decodeSkinPng(png).pixels, model: skin.model };
}

/** Loads a library skin on mount and on `mutate` only, so a covered screen sends no request. */
export function useLibrarySkin(skinId: string): SWRResponse<NamedTexture, unknown> {
  const services = useServices();
  const { cache } = useSWRConfig();
  return useSWR<NamedTexture, unknown>(
    ['librarySkin', skinId],
    async () => {
      const skin = await findLibrarySkin(services, skinId, cache.get(LIBRARY_INDEX_KEY)?.data);
      return loadTexture(services, skin);
    },
    { revalidateOnFocus: false, revalidateOnReconnect: false, shouldRetryOnError: false },
  );
}
