import type { PreviewRoute } from './previewRoute';
import { createSkinName, type LocalSkin } from '../../core/skin/localSkin';
import type { NamedTexture } from '../../core/skin/namedTexture';
import type { Services } from '../../services/useServices';

/** Stores `skin`, as the preview of `route` shows it, in My Skins. */
export async function createSkinCopy(
  { skinRepository, packRepository }: Services,
  route: PreviewRoute,
  skin: NamedTexture,
): Promise<LocalSkin> {
  if (route.source === 'entry') return packRepository.copyEntryToMySkins(route.packId, route.id);
  const newSkin =
    route.source === 'local'
      ? {
          ...(await skinRepository.getSkin(route.id)),
          ...skin,
          name: createSkinName(skin.name, ' copy'),
        }
      : { ...skin, source: route.source, sourceRef: route.id };
  const [copy] = await skinRepository.createSkins([newSkin]);
  return copy;
}
