import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from './src/bootstrap/AppRoot';
import { createHttpClient } from './src/sources/createHttpClient';
import { createLibrarySource } from './src/sources/createLibrarySource';
import { createPlayerSkinSource } from './src/sources/createPlayerSkinSource';
import type { Sources } from './src/sources/types';

const client = createHttpClient(process.env.EXPO_PUBLIC_API_URL);

const sources: Sources = {
  librarySource: createLibrarySource(client),
  playerSkinSource: createPlayerSkinSource(client),
};

registerRootComponent(() => <AppRoot sources={sources} />);
