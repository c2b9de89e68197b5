import { Asset } from 'expo-asset';
import { Platform } from 'react-native';

import { SourceError } from '../src/sources/SourceError';

const mediaContext = require.context('./media', true, /\.(json|png)$/);

async function readAsset(asset: Asset): Promise<Uint8Array> {
  if (Platform.OS === 'web') return new Uint8Array(await (await fetch(asset.uri)).arrayBuffer());
  const { File } = await import('expo-file-system');
  const { localUri, uri } = await asset.downloadAsync();
  return new File(localUri ?? uri).bytes();
}

/** The app's `MediaReader`. Metro bundles JSON as a module and a PNG as an asset. */
export async function readBundledMedia(path: string): Promise<Uint8Array> {
  const mediaModule = mediaContext(`.${path}`);
  if (path.endsWith('.json')) return new TextEncoder().encode(JSON.stringify(mediaModule));
  return readAsset(Asset.fromModule(mediaModule)).catch((cause: unknown) => {
    throw new SourceError('OFFLINE', `asset ${path} could not be downloaded`, { cause });
  });
}
