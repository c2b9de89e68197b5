import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createBrowserAdapters } from '../platform/browser/createBrowserAdapters';
import { createPhoneAdapters } from '../platform/phone/createPhoneAdapters';
import type { Services } from '../services/useServices';
import type { Sources } from '../sources/types';
import { openExpoConnection } from '../storage/openExpoConnection';
import { openStorage } from '../storage/openStorage';

export async function createServices(sources: Sources): Promise<Services> {
  const adapters = Platform.OS === 'web' ? createBrowserAdapters() : createPhoneAdapters();
  const storage = await openStorage(await openExpoConnection(), randomUUID);
  return { ...storage, ...adapters, ...sources, createUuid: randomUUID };
}
