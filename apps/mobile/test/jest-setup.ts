import { readFileSync } from 'node:fs';

import { configure } from '@testing-library/react-native';
import { View } from 'react-native';
import { Uniwind } from 'uniwind';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The timeout counts fake time, so it does not depend on the machine's speed.
configure({ asyncUtilTimeout: 5_000 });

// Only Metro compiles the CSS. Each colour variable gets a placeholder value.
const tokens = readFileSync(require.resolve('@gaugewalk/ui/tokens.css'), 'utf8');
const colorVariables = Object.fromEntries(
  Array.from(tokens.matchAll(/--color-[a-z-]+/g), ([name]) => [name, '#808080']),
);
Uniwind.updateCSSVariables('light', colorVariables);
Uniwind.updateCSSVariables('dark', colorVariables);

// The dropdown opens its list only after it has been measured.
jest
  .mocked(View.prototype.measureInWindow)
  .mockImplementation((callback) => callback(16, 200, 358, 52));

// The rows of a virtualized list ignore presses until they have been measured.
jest.mocked(View.prototype.measure).mockImplementation((callback) => callback(0, 0, 390, 60, 0, 0));
