import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from './src/bootstrap/AppRoot';
import type { Sources } from './src/sources/types';

const sources = {} as Sources;

registerRootComponent(() => <AppRoot sources={sources} />);
