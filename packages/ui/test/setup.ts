import { jest } from '@jest/globals';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  ...jest.requireActual<object>('expo-font'),
  isLoaded: () => true,
}));
// Metro compiles the theme's CSS, so its variables do not exist under Jest.
jest.mock('uniwind', () => ({
  ...jest.requireActual<object>('uniwind'),
  useCSSVariable: (name: string | string[]) =>
    Array.isArray(name) ? name.map(() => '#000') : '#000',
}));
