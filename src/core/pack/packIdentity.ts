import type { PackIdentity } from './types';

export function createPackIdentity(createUuid: () => string): PackIdentity {
  return { packUuid: createUuid(), skinsUuid: createUuid(), lastExportedVersion: null };
}
