import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createFakeLibrarySource } from './fakeLibrarySource';
import { createFakePlayerSkinSource, FAKE_PLAYERS } from './fakePlayerSkinSource';
import { readBundledMedia } from './readBundledMedia';
import { AppRoot } from '../src/bootstrap/AppRoot';
import type { Sources } from '../src/sources/types';

const sources: Sources = {
  librarySource: createFakeLibrarySource(readBundledMedia),
  playerSkinSource: createFakePlayerSkinSource(readBundledMedia),
  examplePlayerNames: FAKE_PLAYERS.map(({ name }) => name),
};

registerRootComponent(() => <AppRoot sources={sources} />);
