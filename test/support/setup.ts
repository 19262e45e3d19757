import { format } from 'node:util';

import fc from 'fast-check';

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
