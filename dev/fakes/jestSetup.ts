import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { START_TIME } from './seedData';

// The real provider renders nothing until a native view reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);

const phoneSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phoneSize, screen: phoneSize });

configure({ asyncUtilTimeout: 5_000 });

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(START_TIME) });
});

afterEach(() => {
  jest.clearAllTimers();
});
