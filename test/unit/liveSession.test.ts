import fc from 'fast-check';

import {
  addMark,
  canFinishSession,
  countMarks,
  createSession,
  createSessionSnapshot,
  getElapsedMs,
  pauseSession,
  startSession,
  undoMark,
} from '@/domain/liveSession';

const START_MS = 5000;

function createRunningSession(wordCount = 100, timeLimitMs: number | null = null) {
  return startSession(createSession(wordCount, timeLimitMs), START_MS);
}

describe('timer', () => {
  it('excludes paused intervals', () => {
    const resumed = startSession(
      pauseSession(createRunningSession(), START_MS + 2000),
      START_MS + 9000,
    );

    expect(getElapsedMs(resumed, START_MS + 10_000)).toBe(3000);
  });

  it('pauses at exactly 60 minutes when the pause comes late', () => {
    expect(pauseSession(createRunningSession(), START_MS + 3_700_000)).toMatchObject({
      status: 'paused',
      elapsedMs: 3_600_000,
    });
  });

  it('does not resume at the 60-minute limit', () => {
    const capped = pauseSession(createRunningSession(), START_MS + 3_600_000);

    expect(startSession(capped, START_MS + 3_700_000).status).toBe('paused');
  });

  it('finishes a one-minute check at exactly 60 seconds', () => {
    expect(pauseSession(createRunningSession(200, 60_000), START_MS + 60_450)).toMatchObject({
      status: 'finished',
      elapsedMs: 60_000,
    });
  });

  it.each([
    [999, false],
    [1000, true],
  ])('at %d ms, canFinishSession is %s', (elapsedMs, expected) => {
    expect(canFinishSession(createRunningSession(), START_MS + elapsedMs)).toBe(expected);
  });

  it('leaves no clock reading in a snapshot', () => {
    expect(createSessionSnapshot(createRunningSession(), START_MS + 1234)).toMatchObject({
      status: 'paused',
      elapsedMs: 1234,
      transitionClockMs: null,
    });
  });
});

describe('marks', () => {
  it('rejects a mark while idle', () => {
    expect(addMark(createSession(100, null), 'error', START_MS).rejectionReason).toBe('notRunning');
  });

  it('rejects a touch that began during a pause', () => {
    const paused = pauseSession(createRunningSession(), START_MS + 2000);

    expect(addMark(paused, 'sc', START_MS + 2001).rejectionReason).toBe('notRunning');
  });

  it('rejects an error mark when errors equals wordCount', () => {
    const { session } = addMark(createRunningSession(1), 'error', START_MS);

    expect(addMark(session, 'error', START_MS).rejectionReason).toBe('errorLimit');
  });

  it('rejects self-correction 10,000', () => {
    const session = { ...createRunningSession(), marks: Array(9999).fill({ type: 'sc', atMs: 0 }) };

    expect(addMark(session, 'sc', START_MS).rejectionReason).toBe('selfCorrectionLimit');
  });

  it.each([
    [59_999, null],
    [60_000, 'notRunning'],
  ])(
    'after a one-minute check stops, a touch that began at %d ms gives %s',
    (touchMs, expectedReason) => {
      const finished = pauseSession(createRunningSession(200, 60_000), START_MS + 60_300);

      expect(addMark(finished, 'error', START_MS + touchMs).rejectionReason).toBe(expectedReason);
    },
  );

  it('rejects a touch after the time limit even if the timer has not stopped yet', () => {
    expect(
      addMark(createRunningSession(200, 60_000), 'error', START_MS + 60_001).rejectionReason,
    ).toBe('notRunning');
  });

  it('returns the same session when there is no mark to undo', () => {
    const session = createRunningSession();

    expect(undoMark(session)).toBe(session);
  });
});

it('matches a reference model for any sequence of actions', () => {
  const actionArbitrary = fc.tuple(
    fc.constantFrom('start', 'pause', 'error', 'sc', 'undo'),
    fc.integer({ min: 1, max: 5000 }),
  );
  fc.assert(
    fc.property(fc.array(actionArbitrary, { maxLength: 80, size: 'max' }), (actions) => {
      let session = createSession(5, null);
      let nowMs = 0;
      const model = { isRunning: false, elapsedMs: 0, marks: [] as string[] };
      for (const [action, delayMs] of actions) {
        nowMs += delayMs;
        if (model.isRunning) model.elapsedMs += delayMs;
        if (action === 'start' || action === 'pause') {
          session = (action === 'start' ? startSession : pauseSession)(session, nowMs);
          model.isRunning = action === 'start';
        } else if (action === 'undo') {
          session = undoMark(session);
          model.marks.pop();
        } else {
          const isAtErrorLimit = action === 'error' && countMarks(session, 'error') === 5;
          session = addMark(session, action, nowMs).session;
          if (model.isRunning && !isAtErrorLimit) model.marks.push(action);
        }
      }
      expect([getElapsedMs(session, nowMs), session.marks.map((mark) => mark.type)]).toEqual([
        model.elapsedMs,
        model.marks,
      ]);
    }),
  );
});
