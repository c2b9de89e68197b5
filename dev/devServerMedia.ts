import { Asset } from 'expo-asset';

import { SourceError } from '../src/sources/SourceError';

const mediaContext = require.context('./media', true, /\.(json|png)$/);
const PROBE_ASSET_PATH = '/players/legacy.png';

/** Bypasses the HTTP cache, so that the fakes lose their connection when a backend would. */
async function fetchAsset(path: string): Promise<Uint8Array> {
  const { uri } = Asset.fromModule(mediaContext(`.${path}`));
  try {
    return new Uint8Array(await (await fetch(uri, { cache: 'no-store' })).arrayBuffer());
  } catch (cause) {
    throw new SourceError('OFFLINE', `GET ${uri} failed`, { cause });
  }
}

/** Rejects with `OFFLINE` unless the server that hosts the app's assets answers. */
export async function assertServerReachable(): Promise<void> {
  await fetchAsset(PROBE_ASSET_PATH);
}

/** The app's `MediaReader`. Metro serves a PNG as an asset, but compiles JSON into the bundle. */
export async function readMediaFile(path: string): Promise<Uint8Array> {
  if (!path.endsWith('.json')) return fetchAsset(path);
  await assertServerReachable();
  return new TextEncoder().encode(JSON.stringify(mediaContext(`.${path}`)));
}
