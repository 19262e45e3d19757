import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TOUCH_GESTURE_TEST_ID } from '@/hooks/useTouchCommands';

import { chooseOption, continueSetup, enterText, flushUpdates, pressButton } from './appDriver';

const SURFACE_WIDTH = 360;
const EVENT_TYPES = { down: 1, up: 3 };

export const LEFT_FINGER = { id: 0, x: 90, y: 200 };
export const RIGHT_FINGER = { id: 1, x: 270, y: 200 };

type Finger = typeof LEFT_FINGER;

export function layOutSurface(width = SURFACE_WIDTH) {
  fireEvent(screen.getByTestId('markSurface'), 'layout', {
    nativeEvent: { layout: { width, height: 400 } },
  });
}

export async function sendTouch(type: keyof typeof EVENT_TYPES, ...fingers: Finger[]) {
  await act(async () => {
    DeviceEventEmitter.emit('onGestureHandlerEvent', {
      handlerTag: getByGestureTestId(TOUCH_GESTURE_TEST_ID).handlerTag,
      eventType: EVENT_TYPES[type],
      changedTouches: fingers,
      numberOfTouches: type === 'down' ? fingers.length : 0,
    });
  });
  await flushUpdates();
}

export async function tapSurface(...fingers: Finger[]) {
  await sendTouch('down', ...fingers);
  await sendTouch('up', ...fingers);
}

export async function markErrors(errorCount: number) {
  for (let index = 0; index < errorCount; index += 1) await tapSurface(LEFT_FINGER);
}

/** Opens an idle session for the stored student "Mia T". */
export async function openSession(
  totalWords = '100',
  kind: 'Whole passage' | 'One minute' = 'Whole passage',
) {
  await pressButton('Live Assessment');
  await chooseOption('Mia T');
  await enterText('Passage title (optional)', 'Pond Life');
  await enterText('Total words', totalWords);
  await chooseOption(kind);
  await continueSetup();
  layOutSurface();
}

export async function startSession(...args: Parameters<typeof openSession>) {
  await openSession(...args);
  await pressButton('Start');
}

export function getMarkCounts() {
  const getCount = (name: RegExp) =>
    Number(/\d+/.exec(screen.getByLabelText(name).props['aria-label'])![0]);
  return {
    errors: getCount(/^Mark an error/),
    selfCorrections: getCount(/^Mark a self-correction/),
  };
}
