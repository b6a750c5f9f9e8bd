import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Preview } from './src/preview';

registerRootComponent(Preview);
