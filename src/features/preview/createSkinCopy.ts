import type { PreviewRoute } from './previewRoute';
import type { LocalSkin } from '../../core/skin/localSkin';
import type { NamedTexture } from '../../core/skin/namedTexture';
import type { Services } from '../../services/useServices';

/** Stores `skin`, as the preview of `route` shows it, in My Skins. */
export async function createSkinCopy(
  { skinRepository, packRepository }: Services,
  route: PreviewRoute,
  skin: NamedTexture,
): Promise<LocalSkin> {
  if (route.source === 'entry')
    return packRepository.copyEntryToMySkins(route.packId, route.id, skin);
  if (route.source === 'local') return skinRepository.duplicateSkin(route.id, skin);
  const [copy] = await skinRepository.createSkins([
    { ...skin, source: route.source, sourceRef: route.id },
  ]);
  return copy;
}
