import { MAX_DURATION_MS, MAX_SELF_CORRECTIONS, MIN_DURATION_MS } from './limits';

export const MARK_TYPES = ['error', 'sc'] as const;
export type MarkType = (typeof MARK_TYPES)[number];

export interface LiveMark {
  type: MarkType;
  /** The elapsed session time at which the touch began. */
  atMs: number;
}

/** Every `nowMs` parameter and every `...ClockMs` field is a reading of one monotonic clock. */
export interface LiveSession {
  /** `finished` means that `timeLimitMs` was reached. */
  status: 'idle' | 'running' | 'paused' | 'finished';
  /** The sum of the completed running intervals. */
  elapsedMs: number;
  marks: LiveMark[];
  wordCount: number;
  timeLimitMs: number | null;
  /** The start of the current interval if `status` is `running`, else the end of the last one. */
  transitionClockMs: number | null;
}

export type MarkRejectionReason = 'notRunning' | 'errorLimit' | 'selfCorrectionLimit';

export interface MarkResult {
  session: LiveSession;
  rejectionReason: MarkRejectionReason | null;
}

export function createSession(wordCount: number, timeLimitMs: number | null): LiveSession {
  return {
    status: 'idle',
    elapsedMs: 0,
    marks: [],
    wordCount,
    timeLimitMs,
    transitionClockMs: null,
  };
}

export function getMaxElapsedMs(session: LiveSession): number {
  return session.timeLimitMs ?? MAX_DURATION_MS;
}

export function getElapsedMs(session: LiveSession, nowMs: number): number {
  if (session.status !== 'running' || session.transitionClockMs === null) return session.elapsedMs;
  const intervalMs = Math.max(0, Math.round(nowMs - session.transitionClockMs));
  return Math.min(session.elapsedMs + intervalMs, getMaxElapsedMs(session));
}

/** Returns the clock reading at which a running session reaches `elapsedMs`, else null. */
export function getClockMsAtElapsed(session: LiveSession, elapsedMs: number): number | null {
  if (session.status !== 'running' || session.transitionClockMs === null) return null;
  return session.transitionClockMs + elapsedMs - session.elapsedMs;
}

export function isAtMaxElapsed(session: LiveSession): boolean {
  return session.elapsedMs >= getMaxElapsedMs(session);
}

export function canFinishSession(session: LiveSession, nowMs: number): boolean {
  return getElapsedMs(session, nowMs) >= MIN_DURATION_MS;
}

export function countMarks(session: LiveSession, type: MarkType): number {
  return session.marks.reduce((count, mark) => count + (mark.type === type ? 1 : 0), 0);
}

export function startSession(session: LiveSession, nowMs: number): LiveSession {
  if (session.status === 'running' || isAtMaxElapsed(session)) return session;
  return { ...session, status: 'running', transitionClockMs: nowMs };
}

/** Stops the timer at `nowMs`, or at the maximum elapsed time if that came first. */
export function pauseSession(session: LiveSession, nowMs: number): LiveSession {
  if (session.status !== 'running' || session.transitionClockMs === null) return session;
  const elapsedMs = getElapsedMs(session, nowMs);
  return {
    ...session,
    status: elapsedMs === session.timeLimitMs ? 'finished' : 'paused',
    elapsedMs,
    transitionClockMs: session.transitionClockMs + (elapsedMs - session.elapsedMs),
  };
}

/** Returns the elapsed time at `clockMs`, or null if the timer had stopped by then. */
function getRunningElapsedMs(session: LiveSession, clockMs: number): number | null {
  if (session.transitionClockMs === null) return null;
  const offsetMs = clockMs - session.transitionClockMs;
  const elapsedMs = session.elapsedMs + offsetMs;
  const isRunning =
    session.status === 'running' ? elapsedMs < getMaxElapsedMs(session) : offsetMs < 0;
  return isRunning ? Math.max(0, Math.floor(elapsedMs)) : null;
}

/** A touch counts if it began while the timer ran, even if it lifted after the timer stopped. */
export function addMark(
  session: LiveSession,
  type: MarkType,
  touchStartClockMs: number,
): MarkResult {
  const atMs = getRunningElapsedMs(session, touchStartClockMs);
  if (atMs === null) return { session, rejectionReason: 'notRunning' };
  const markCount = countMarks(session, type);
  if (type === 'error' && markCount >= session.wordCount) {
    return { session, rejectionReason: 'errorLimit' };
  }
  if (type === 'sc' && markCount >= MAX_SELF_CORRECTIONS) {
    return { session, rejectionReason: 'selfCorrectionLimit' };
  }
  const marks = [...session.marks, { type, atMs }];
  return { session: { ...session, marks }, rejectionReason: null };
}

export function undoMark(session: LiveSession): LiveSession {
  return session.marks.length === 0 ? session : { ...session, marks: session.marks.slice(0, -1) };
}

/** Returns a stopped copy with no clock reading, which would be meaningless after a relaunch. */
export function createSessionSnapshot(session: LiveSession, nowMs: number): LiveSession {
  return { ...pauseSession(session, nowMs), transitionClockMs: null };
}
