import { createContext, useContext } from 'react';

import type { PlatformAdapters } from '../platform/types';
import type { Sources } from '../sources/types';
import type { Storage } from '../storage/openStorage';

export interface Services extends Storage, PlatformAdapters, Sources {
  createUuid(): string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
