import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useServices } from '../services/useServices';
import { useStoredData } from '../services/useStoredData';

/** Opens the player's own work if there is any, and the Library otherwise. */
export function LaunchRedirect(): ReactElement | null {
  const { skinRepository } = useServices();
  const { data, isLoading } = useStoredData(['firstSkin'], [], () =>
    skinRepository.listSkins({ limit: 1 }),
  );
  if (isLoading) return null;
  return <Redirect href={data?.items.length === 0 ? '/library' : '/skins'} />;
}
