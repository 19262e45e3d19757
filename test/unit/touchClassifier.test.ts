import fc from 'fast-check';

import { classifyTouch, type TouchInput, type TrackedTouch } from '@/domain/touchClassifier';

const LEFT_X = 50;
const RIGHT_X = 250;

const createDown = (id: number, x: number, timeMs: number): TouchInput => ({
  kind: 'down',
  id,
  x,
  y: 0,
  timeMs,
  surfaceWidth: 300,
});
const createUp = (id: number, timeMs: number): TouchInput => ({ kind: 'up', id, timeMs });
const createTick = (timeMs: number): TouchInput => ({ kind: 'tick', timeMs });

function listCommands(...inputs: TouchInput[]) {
  let touches: TrackedTouch[] = [];
  return inputs.flatMap((input) => {
    const result = classifyTouch(touches, input);
    touches = result.touches;
    if (result.command === null) return [];
    return result.command.kind === 'mark' ? result.command.markType : result.command.kind;
  });
}

it.each([
  [149, 'error'],
  [150, 'sc'],
])('classifies a tap at x=%d of 300 as %s', (x, expectedType) => {
  expect(listCommands(createDown(0, x, 0), createUp(0, 60))).toEqual([expectedType]);
});

it.each([0, 40, 80])('classifies two fingers %d ms apart as one undo', (gapMs) => {
  expect(
    listCommands(
      createDown(0, LEFT_X, 0),
      createDown(1, RIGHT_X, gapMs),
      createUp(0, 150),
      createUp(1, 160),
    ),
  ).toEqual(['undo']);
});

it('classifies three fingers as one undo', () => {
  const downs = [0, 1, 2].map((id) => createDown(id, LEFT_X, id * 30));

  expect(listCommands(...downs, createUp(0, 150), createUp(1, 150), createUp(2, 150))).toEqual([
    'undo',
  ]);
});

it('classifies thumbs that overlap after 81 ms as two marks', () => {
  expect(
    listCommands(
      createDown(0, LEFT_X, 0),
      createDown(1, RIGHT_X, 81),
      createUp(0, 100),
      createUp(1, 160),
    ),
  ).toEqual(['error', 'sc']);
});

it('classifies two taps within 80 ms that do not overlap as two marks', () => {
  expect(
    listCommands(
      createDown(0, LEFT_X, 0),
      createUp(0, 30),
      createDown(0, LEFT_X, 60),
      createUp(0, 90),
    ),
  ).toEqual(['error', 'error']);
});

it.each([
  [699, 'error'],
  [700, 'pause'],
])('classifies a touch of %d ms as %s', (durationMs, expectedCommand) => {
  expect(listCommands(createDown(0, LEFT_X, 0), createUp(0, durationMs))).toEqual([
    expectedCommand,
  ]);
});

it('pauses once for a long press, before the lift', () => {
  expect(
    listCommands(createDown(0, LEFT_X, 0), createTick(700), createTick(800), createUp(0, 900)),
  ).toEqual(['pause']);
});

it('counts taps and does not pause while a thumb rests', () => {
  expect(
    listCommands(
      createDown(0, LEFT_X, 0),
      createDown(1, RIGHT_X, 300),
      createUp(1, 350),
      createTick(700),
      createUp(0, 2000),
    ),
  ).toEqual(['sc']);
});

it.each([
  [25, ['error']],
  [26, []],
])('classifies a touch that moves %d points as %j', (distance, expectedCommands) => {
  expect(
    listCommands(
      createDown(0, LEFT_X, 0),
      { kind: 'move', id: 0, x: LEFT_X, y: distance },
      createUp(0, 60),
    ),
  ).toEqual(expectedCommands);
});

it('ignores a two-finger tap in which one touch is canceled', () => {
  expect(
    listCommands(
      createDown(0, LEFT_X, 0),
      createDown(1, RIGHT_X, 10),
      { kind: 'cancel', id: 0 },
      createUp(1, 60),
    ),
  ).toEqual([]);
});

it('loses no tap in any sequence of separate taps', () => {
  const tapArbitrary = fc.record({
    isLeft: fc.boolean(),
    durationMs: fc.integer({ min: 1, max: 699 }),
  });
  fc.assert(
    fc.property(fc.array(tapArbitrary), (taps) => {
      let timeMs = 0;
      const inputs = taps.flatMap(({ isLeft, durationMs }) => [
        createDown(0, isLeft ? LEFT_X : RIGHT_X, timeMs),
        createUp(0, (timeMs += durationMs)),
      ]);
      expect(listCommands(...inputs)).toEqual(taps.map(({ isLeft }) => (isLeft ? 'error' : 'sc')));
    }),
  );
});
