import type { SWRResponse } from 'swr';
import useSWRImmutable from 'swr/immutable';

import type { NamedTexture } from '../../core/skin/namedTexture';
import { decodeSkinPng } from '../../core/skin/skinPng';
import { useServices } from '../../services/useServices';
import { isConnectionError } from '../../sources/isConnectionError';
import type { PlayerSkinSource } from '../../sources/types';

const MAX_RETRY_COUNT = 3;

export function getPlayerSkinKey(uuid: string): string[] {
  return ['playerSkin', uuid];
}

/** The profile's model takes precedence over the one detected from the pixels. */
export async function loadPlayerSkin(
  source: PlayerSkinSource,
  uuid: string,
): Promise<NamedTexture> {
  const { name, model, textureUrl } = await source.fetchPlayerSkin(uuid);
  return { name, model, pixels: decodeSkinPng(await source.fetchTexture(textureUrl)).pixels };
}

/** Returns the result of the latest lookup of `uuid`, or fetches it, as after a reload. */
export function usePlayerSkin(uuid: string): SWRResponse<NamedTexture, unknown> {
  const { playerSkinSource } = useServices();
  return useSWRImmutable<NamedTexture, unknown>(
    getPlayerSkinKey(uuid),
    () => loadPlayerSkin(playerSkinSource, uuid),
    { shouldRetryOnError: isConnectionError, errorRetryCount: MAX_RETRY_COUNT },
  );
}
