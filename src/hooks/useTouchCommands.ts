import { useEffect, useLayoutEffect, useState } from 'react';
import { AppState, type LayoutChangeEvent } from 'react-native';
import { Gesture, type ManualGesture, type TouchData } from 'react-native-gesture-handler';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import {
  classifyTouch,
  LONG_PRESS_MS,
  type TouchCommand,
  type TouchInput,
  type TrackedTouch,
} from '@/domain/touchClassifier';

export const TOUCH_GESTURE_TEST_ID = 'touchGesture';

/** Covers the rounding between the timer and the two clocks. */
const LONG_PRESS_TIMER_MARGIN_MS = 5;

interface TouchListeners {
  onCommand(command: TouchCommand): void;
  /** Called whenever a finger lands or lifts. */
  onActivity(): void;
}

/**
 * Converts a `Date.now()` reading of the UI runtime to this runtime's `performance.now()`. The UI
 * runtime's own `performance.now()` is not comparable: on iOS it reads a different system clock.
 */
function convertToMonotonicMs(wallClockMs: number): number {
  return performance.now() - Math.max(0, Date.now() - wallClockMs);
}

class TouchTracker {
  private touches: TrackedTouch[] = [];
  private surfaceWidth = 0;
  private listeners: TouchListeners | null = null;

  setListeners(listeners: TouchListeners | null): void {
    this.listeners = listeners;
  }

  handleLayout = (event: LayoutChangeEvent): void => {
    this.surfaceWidth = event.nativeEvent.layout.width;
  };

  discardTouches(): void {
    this.touches = [];
  }

  receiveTouches = (
    kind: 'down' | 'move' | 'up' | 'cancel',
    touches: TouchData[],
    wallClockMs: number,
  ): void => {
    const timeMs = convertToMonotonicMs(wallClockMs);
    for (const { id, x, y } of touches) {
      this.classify({ kind, id, x, y, timeMs, surfaceWidth: this.surfaceWidth });
    }
    if (kind === 'down') setTimeout(this.requestTick, LONG_PRESS_MS + LONG_PRESS_TIMER_MARGIN_MS);
    if (kind !== 'move') this.listeners?.onActivity();
  };

  private receiveTick = (wallClockMs: number): void => {
    this.classify({ kind: 'tick', timeMs: convertToMonotonicMs(wallClockMs) });
  };

  /** Goes through the UI runtime, so that a lift that a JavaScript stall delayed arrives first. */
  private requestTick = (): void => {
    if (this.touches.length === 0) return;
    const { receiveTick } = this;
    scheduleOnUI(() => {
      'worklet';
      scheduleOnRN(receiveTick, Date.now());
    });
  };

  private classify(input: TouchInput): void {
    const { touches, command } = classifyTouch(this.touches, input);
    this.touches = touches;
    if (command) this.listeners?.onCommand(command);
  }
}

/** Each touch is timestamped in a worklet, so that a JavaScript stall cannot change its meaning. */
function createGesture({ receiveTouches }: TouchTracker): ManualGesture {
  return Gesture.Manual()
    .withTestId(TOUCH_GESTURE_TEST_ID)
    .onTouchesDown((event) => {
      scheduleOnRN(receiveTouches, 'down', event.changedTouches, Date.now());
    })
    .onTouchesMove((event) => {
      scheduleOnRN(receiveTouches, 'move', event.changedTouches, Date.now());
    })
    .onTouchesUp((event, stateManager) => {
      scheduleOnRN(receiveTouches, 'up', event.changedTouches, Date.now());
      // A manual gesture never ends by itself. Failing it leaves touches on buttons unaffected.
      if (event.numberOfTouches === 0) stateManager.fail();
    })
    .onTouchesCancelled((event, stateManager) => {
      scheduleOnRN(receiveTouches, 'cancel', event.changedTouches, Date.now());
      stateManager.fail();
    });
}

export function useTouchCommands(listeners: TouchListeners): {
  gesture: ManualGesture;
  handleLayout(event: LayoutChangeEvent): void;
} {
  const [tracker] = useState(() => new TouchTracker());
  const [gesture] = useState(() => createGesture(tracker));

  useLayoutEffect(() => {
    tracker.setListeners(listeners);
    return () => tracker.setListeners(null);
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') tracker.discardTouches();
    });
    return () => subscription.remove();
  }, [tracker]);

  return { gesture, handleLayout: tracker.handleLayout };
}
