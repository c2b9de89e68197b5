import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { assertServerReachable, readMediaFile } from './devServerMedia';
import { createFakeLibrarySource } from './fakeLibrarySource';
import { createFakePlayerSkinSource, FAKE_PLAYERS } from './fakePlayerSkinSource';
import { AppRoot } from '../src/bootstrap/AppRoot';
import type { Sources } from '../src/sources/types';

const sources: Sources = {
  librarySource: createFakeLibrarySource(readMediaFile),
  playerSkinSource: createFakePlayerSkinSource(readMediaFile, assertServerReachable),
  examplePlayerNames: FAKE_PLAYERS.map(({ name }) => name),
};

registerRootComponent(() => <AppRoot sources={sources} />);
