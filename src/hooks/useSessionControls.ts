import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { useServices } from '@/context/servicesContext';
import { formatCount } from '@/domain/formatting';
import {
  addMark,
  countMarks,
  getClockMsAtElapsed,
  getMaxElapsedMs,
  pauseSession,
  startSession,
  undoMark,
  type LiveSession,
  type MarkRejectionReason,
  type MarkType,
} from '@/domain/liveSession';
import { ERROR_LIMIT_MESSAGE } from '@/domain/recordSchemas';
import type { HapticPattern } from '@/services/services';
import { useSettingsStore } from '@/stores/settingsStore';

const MESSAGE_DURATION_MS = 2500;

const REJECTION_MESSAGES: Record<MarkRejectionReason, string> = {
  notRunning: "Not counted. The timer isn't running.",
  errorLimit: ERROR_LIMIT_MESSAGE,
  selfCorrectionLimit: "Self-corrections can't exceed 9,999.",
};

const MARK_NOUNS: Record<MarkType, string> = { error: 'error', sc: 'self-correction' };

/** The feedback for the latest event. Each event creates a new object. */
export interface SessionCue {
  pattern: HapticPattern;
  message: string | null;
  /** True if the flash must replace a haptic that cannot be felt, and at the time limit. */
  isFlashStrong: boolean;
}

export interface SessionControls {
  cue: SessionCue | null;
  start(): void;
  pause(): void;
  mark(type: MarkType, touchStartMs?: number): void;
  undo(): void;
}

export interface SessionAccess {
  /** Reads the current value, because several touches can arrive between two renders. */
  getSession(): LiveSession;
  setSession(session: LiveSession): void;
}

/** Applies the teacher's actions, the time limit and the app state to `session`, with feedback. */
export function useSessionControls(
  session: LiveSession,
  { getSession, setSession }: SessionAccess,
): SessionControls {
  const { haptics } = useServices();
  const hapticsOn = useSettingsStore((settings) => settings.hapticsOn);
  const [cue, setCue] = useState<SessionCue | null>(null);

  function giveFeedback(
    pattern: HapticPattern,
    announcement: string,
    message: string | null = null,
  ): void {
    if (hapticsOn) haptics.play(pattern);
    setCue({
      pattern,
      message,
      isFlashStrong: !hapticsOn || !haptics.isSupported || pattern === 'timeLimit',
    });
    AccessibilityInfo.announceForAccessibility(announcement);
  }

  function pauseAt(clockMs: number): void {
    if (getSession().status !== 'running') return;
    const paused = pauseSession(getSession(), clockMs);
    setSession(paused);
    if (paused.status === 'finished') giveFeedback('timeLimit', "Time's up");
    else giveFeedback('pause', 'Paused');
  }

  function mark(type: MarkType, touchStartMs = performance.now()): void {
    const { session: marked, rejectionReason } = addMark(getSession(), type, touchStartMs);
    if (rejectionReason !== null) {
      const message = REJECTION_MESSAGES[rejectionReason];
      giveFeedback('warning', message, message);
      return;
    }
    setSession(marked);
    giveFeedback(
      type === 'error' ? 'error' : 'selfCorrection',
      formatCount(countMarks(marked, type), MARK_NOUNS[type]),
    );
  }

  function undo(): void {
    const lastMark = getSession().marks.at(-1);
    if (!lastMark) return;
    const undone = undoMark(getSession());
    setSession(undone);
    const noun = MARK_NOUNS[lastMark.type];
    const message = `Removed the last ${noun}.`;
    giveFeedback(
      'undo',
      `${message} ${formatCount(countMarks(undone, lastMark.type), noun)}`,
      message,
    );
  }

  const pauseFromEffect = useEffectEvent(pauseAt);
  const limitClockMs = getClockMsAtElapsed(session, getMaxElapsedMs(session));

  useEffect(() => {
    if (limitClockMs === null) return;
    const timer = setTimeout(() => pauseFromEffect(limitClockMs), limitClockMs - performance.now());
    return () => clearTimeout(timer);
  }, [limitClockMs]);

  useEffect(() => {
    // The `background` event can be handled late, so the pause dates from `inactive`.
    let inactiveClockMs: number | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') pauseFromEffect(inactiveClockMs ?? performance.now());
      inactiveClockMs = state === 'inactive' ? performance.now() : null;
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!cue?.message) return;
    const timer = setTimeout(() => setCue(null), MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [cue]);

  useEffect(() => () => haptics.cancel(), [haptics]);

  return {
    cue,
    start() {
      setSession(startSession(getSession(), performance.now()));
      setCue(null);
    },
    pause: () => pauseAt(performance.now()),
    mark,
    undo,
  };
}
