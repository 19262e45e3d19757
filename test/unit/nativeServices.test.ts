import { impactAsync, notificationAsync } from 'expo-haptics';
import { Alert, Appearance } from 'react-native';

import { nativeServices } from '@/services/nativeServices';

jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('haptics', () => {
  const listImpactStyles = () => jest.mocked(impactAsync).mock.calls.flat();

  it.each([
    ['error', ['light']],
    ['selfCorrection', ['light', 'light']],
    ['undo', ['heavy']],
  ] as const)('plays %s as %j', (pattern, expectedStyles) => {
    nativeServices.haptics.play(pattern);
    jest.runAllTimers();

    expect(listImpactStyles()).toEqual(expectedStyles);
  });

  it('plays a refusal as the system warning', () => {
    nativeServices.haptics.play('warning');

    expect(notificationAsync).toHaveBeenCalledWith('warning');
  });

  it('cancels a pending second pulse when the next pattern starts', () => {
    nativeServices.haptics.play('selfCorrection');
    nativeServices.haptics.play('undo');
    jest.runAllTimers();

    expect(listImpactStyles()).toEqual(['light', 'heavy']);
  });
});

it.each([
  ['Keep', false],
  ['Delete', true],
])('resolves a confirmation answered with %s to %s', async (buttonText, expectedAnswer) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons?.find(({ text }) => text === buttonText)?.onPress?.(),
    );

  const answer = nativeServices.confirm({
    title: 'Delete?',
    message: '',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep',
    isDestructive: true,
  });

  expect(await answer).toBe(expectedAnswer);
});

it('applies the System theme as unspecified', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  nativeServices.applyTheme('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

it('reports no backup exclusion when the native module is absent', async () => {
  expect(await nativeServices.excludeStorageFromBackup()).toBe(false);
});
