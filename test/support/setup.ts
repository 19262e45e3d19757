import { format } from 'node:util';

import fc from 'fast-check';
import { View } from 'react-native';

import { MOCK_VIEW_BOUNDS } from './builders';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// setGestureState needs the native gesture handler, and only logs a warning under Jest.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  setGestureState: () => undefined,
}));

// The preset's mock components have no native handle and no DOM-like methods.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
Object.assign(View.prototype, { getBoundingClientRect: () => MOCK_VIEW_BOUNDS });

fc.configureGlobal({ seed: 20270112, numRuns: 200 });

let loggedProblems: string[] = [];

beforeEach(() => {
  loggedProblems = [];
  for (const method of ['warn', 'error'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => loggedProblems.push(format(...args)));
  }
});

afterEach(() => {
  jest.useRealTimers();
  expect(loggedProblems).toEqual([]);
});
