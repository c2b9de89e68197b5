import type { PackVersion } from './types';

const VERSION_PATTERN = /^(\d+)\.(\d+)\.(\d+)$/;

export function getNextVersion(lastExportedVersion: PackVersion | null): PackVersion {
  if (!lastExportedVersion) return [1, 0, 0];
  const [major, minor, patch] = lastExportedVersion;
  return [major, minor, patch + 1];
}

export function formatVersion(version: PackVersion): string {
  return version.join('.');
}

/** Returns null unless `text` has the form `1.2.3`. */
export function parseVersion(text: string): PackVersion | null {
  const match = VERSION_PATTERN.exec(text);
  return match && [Number(match[1]), Number(match[2]), Number(match[3])];
}

/** Returns a positive number if `left` is the higher version, and 0 if both are equal. */
export function compareVersions(left: PackVersion, right: PackVersion): number {
  return left[0] - right[0] || left[1] - right[1] || left[2] - right[2];
}
