import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';

import { App } from '@/App';
import type { Storage } from '@/database/storage';
import type { Settings } from '@/domain/settings';
import { useDraftStore } from '@/stores/draftStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { useSetupStore } from '@/stores/setupStore';
import { useToastStore } from '@/stores/toastStore';

import { NOW } from './builders';
import { createFakeServices } from './fakeServices';
import { openSqliteStorage, type StoredData } from './storage';

const PHONE_WIDTH = 393;
export const TABLET_WIDTH = 1194;

type Name = string | RegExp;
type FakeServices = ReturnType<typeof createFakeServices>['services'];

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Advances the fake clock, and renders the updates that follow. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending promises and zero-delay timers without advancing the clock. */
export async function flushUpdates() {
  for (let pass = 0; pass < 4; pass += 1) await advanceTime(0);
}

async function setWindowWidth(width: number) {
  const size = { width, height: 852, scale: 3, fontScale: 1 };
  await act(async () => Dimensions.set({ window: size, screen: size }));
}

export async function setAppState(state: AppStateStatus) {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
  await flushUpdates();
}

async function mountApp(services: FakeServices) {
  useDraftStore.setState(useDraftStore.getInitialState());
  useSettingsStore.setState(useSettingsStore.getInitialState());
  useSetupStore.setState(useSetupStore.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
  render(<App services={services} />);
  await flushUpdates();
}

interface LaunchOptions extends StoredData {
  settings?: Partial<Settings>;
  storage?: Storage;
  windowWidth?: number;
  configureServices?(services: FakeServices): void;
}

/** Renders the whole app at `NOW`, with fake timers, on SQLite unless `storage` is given. */
export async function launchApp(options: LaunchOptions = {}) {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
  await setWindowWidth(options.windowWidth ?? PHONE_WIDTH);
  const storage = options.storage ?? (await openSqliteStorage(options));
  await storage.repository.updateSettings(options.settings ?? {});
  const { services, device } = createFakeServices(storage);
  options.configureServices?.(services);
  await mountApp(services);

  /** Ends the process without warning, as iOS can, and launches it again. */
  async function relaunch() {
    screen.unmount();
    await mountApp(services);
  }
  return { ...storage, storage, services, device, relaunch };
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

async function pressRole(role: 'button' | 'radio' | 'tab' | 'checkbox', name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name: Name) => pressRole('button', name);
export const chooseOption = (name: Name) => pressRole('radio', name);
export const toggleCheckbox = (name: Name) => pressRole('checkbox', name);
export const openTab = (name: string) => pressRole('tab', name);

export async function fireOnLabel(label: Name, eventName: string, ...args: unknown[]) {
  fireEvent(screen.getByLabelText(label), eventName, ...args);
  await flushUpdates();
}

export const enterText = (label: Name, text: string) => fireOnLabel(label, 'changeText', text);
export const setSwitch = (label: Name, value: boolean) => fireOnLabel(label, 'valueChange', value);

/** The sheet's animation needs native layout, so the test reports its end. */
async function completeSheetClosing() {
  await act(async () =>
    screen.UNSAFE_getAllByProps({ keyboardBehavior: 'extend' })[0]!.props.onClose(),
  );
  await flushUpdates();
}

export async function continueSetup() {
  await pressButton('Continue');
  await completeSheetClosing();
}

export async function openStudent(name: string) {
  await openTab('Students');
  await pressButton(new RegExp(`^${name}, `));
}

/** Opens Manual Entry for the stored student "Mia T". */
export async function openManualEntry(totalWords: string, passageTitle = '') {
  await pressButton('Manual Entry');
  await chooseOption('Mia T');
  await enterText('Passage title (optional)', passageTitle);
  await enterText('Total words', totalWords);
  await continueSetup();
}

export async function layOutCharts() {
  for (const frame of screen.getAllByTestId('chartFrame')) {
    fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 330, height: 210 } } });
  }
  await flushUpdates();
}
