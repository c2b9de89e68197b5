import { coerceArray, coerceObject, coerceText, type JsonObject } from './packJson';
import { parseVersion } from './packVersion';
import type { Mcpack } from './types';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
/** Leaves room for later exports within a 32-bit integer. */
const MAX_VERSION_PART = 2_000_000_000;

function readUuid(value: unknown): string | null {
  const uuid = coerceText(value).trim().toLowerCase();
  return UUID_PATTERN.test(uuid) && uuid !== NIL_UUID ? uuid : null;
}

/** Returns null unless the manifest has two different, valid UUIDs and a valid version. */
export function readPackIdentity(
  manifest: JsonObject,
): Pick<Mcpack, 'packUuid' | 'skinsUuid' | 'version'> | null {
  const header = coerceObject(manifest.header);
  const skinModule = coerceArray(manifest.modules)
    .map(coerceObject)
    .find(({ type }) => type === 'skin_pack');
  const packUuid = readUuid(header.uuid);
  const skinsUuid = readUuid(skinModule?.uuid);
  // Manifest format 3 writes the version as a string.
  const version = parseVersion(
    coerceText(header.version) || coerceArray(header.version).map(coerceText).join('.'),
  );
  return packUuid &&
    skinsUuid &&
    packUuid !== skinsUuid &&
    version?.every((part) => part <= MAX_VERSION_PART)
    ? { packUuid, skinsUuid, version }
    : null;
}
