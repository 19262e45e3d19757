import type { MarkType } from './liveSession';

const MULTI_TOUCH_WINDOW_MS = 80;
export const LONG_PRESS_MS = 700;
const MAX_TAP_DISTANCE = 25;

export type TouchInput =
  | { kind: 'down'; id: number; x: number; y: number; timeMs: number; surfaceWidth: number }
  | { kind: 'move'; id: number; x: number; y: number }
  | { kind: 'up'; id: number; timeMs: number }
  | { kind: 'cancel'; id: number }
  /** Reports that time has passed, so that a long press is recognized before the lift. */
  | { kind: 'tick'; timeMs: number };

export type TouchCommand =
  { kind: 'mark'; markType: MarkType; startMs: number } | { kind: 'undo' } | { kind: 'pause' };

export interface TrackedTouch {
  id: number;
  startX: number;
  startY: number;
  startMs: number;
  markType: MarkType;
  /** The `startMs` of the first finger of a multi-finger tap, or null for a single finger. */
  groupStartMs: number | null;
  /** True if another finger was down at the same time, which rules out a long press. */
  hasOverlap: boolean;
  /** True if the touch can no longer produce a command. */
  isConsumed: boolean;
}

export interface ClassifierResult {
  touches: TrackedTouch[];
  command: TouchCommand | null;
}

function isShort(touch: TrackedTouch, timeMs: number): boolean {
  return timeMs - touch.startMs < LONG_PRESS_MS;
}

function isLongPress(touch: TrackedTouch, timeMs: number): boolean {
  return !touch.isConsumed && !touch.hasOverlap && !isShort(touch, timeMs);
}

function isInSameGroup(touch: TrackedTouch, other: TrackedTouch): boolean {
  return (
    touch === other || (touch.groupStartMs !== null && touch.groupStartMs === other.groupStartMs)
  );
}

function consumeGroup(touches: TrackedTouch[], member: TrackedTouch): TrackedTouch[] {
  return touches.map((touch) =>
    isInSameGroup(touch, member) ? { ...touch, isConsumed: true } : touch,
  );
}

function handleDown(
  touches: TrackedTouch[],
  input: Extract<TouchInput, { kind: 'down' }>,
): TrackedTouch[] {
  const others = touches.filter((touch) => touch.id !== input.id);
  const partner = others.find(
    (touch) => !touch.isConsumed && input.timeMs - touch.startMs <= MULTI_TOUCH_WINDOW_MS,
  );
  const groupStartMs = partner ? (partner.groupStartMs ?? partner.startMs) : null;
  return [
    ...others.map((touch) => ({
      ...touch,
      hasOverlap: true,
      groupStartMs: touch === partner ? groupStartMs : touch.groupStartMs,
    })),
    {
      id: input.id,
      startX: input.x,
      startY: input.y,
      startMs: input.timeMs,
      markType: input.x < input.surfaceWidth / 2 ? 'error' : 'sc',
      groupStartMs,
      // A finger that has rested for longer than a long press does not affect later touches.
      hasOverlap: others.some((touch) => isShort(touch, input.timeMs)),
      isConsumed: false,
    },
  ];
}

function handleUp(touches: TrackedTouch[], lifted: TrackedTouch, timeMs: number): ClassifierResult {
  const remaining = touches.filter((touch) => touch !== lifted);
  if (isLongPress(lifted, timeMs)) return { touches: remaining, command: { kind: 'pause' } };
  if (lifted.isConsumed || !isShort(lifted, timeMs)) {
    return { touches: consumeGroup(remaining, lifted), command: null };
  }
  if (lifted.groupStartMs === null) {
    const { markType, startMs } = lifted;
    return { touches: remaining, command: { kind: 'mark', markType, startMs } };
  }
  const isLastOfGroup = !remaining.some((touch) => isInSameGroup(touch, lifted));
  return { touches: remaining, command: isLastOfGroup ? { kind: 'undo' } : null };
}

/** Reduces one raw touch input to the next tracked touches and at most one command. */
export function classifyTouch(touches: TrackedTouch[], input: TouchInput): ClassifierResult {
  if (input.kind === 'down') return { touches: handleDown(touches, input), command: null };
  if (input.kind === 'tick') {
    const held = touches.find((touch) => isLongPress(touch, input.timeMs));
    if (!held) return { touches, command: null };
    return { touches: consumeGroup(touches, held), command: { kind: 'pause' } };
  }

  const tracked = touches.find((touch) => touch.id === input.id);
  if (!tracked) return { touches, command: null };
  switch (input.kind) {
    case 'up':
      return handleUp(touches, tracked, input.timeMs);
    case 'cancel': {
      const remaining = touches.filter((touch) => touch !== tracked);
      return { touches: consumeGroup(remaining, tracked), command: null };
    }
    case 'move': {
      const distance = Math.hypot(input.x - tracked.startX, input.y - tracked.startY);
      const isSwipe = distance > MAX_TAP_DISTANCE;
      return { touches: isSwipe ? consumeGroup(touches, tracked) : touches, command: null };
    }
  }
}
