import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticPattern, HapticsService } from './services';

interface Pulse {
  delayMs: number;
  trigger(): Promise<void>;
}

function createImpacts(style: ImpactFeedbackStyle, delaysMs: number[]): Pulse[] {
  return delaysMs.map((delayMs) => ({ delayMs, trigger: () => impactAsync(style) }));
}

// A haptic call resolves when its pulse starts, so only a timer can separate two pulses.
const PULSES: Record<HapticPattern, Pulse[]> = {
  error: createImpacts(ImpactFeedbackStyle.Light, [0]),
  selfCorrection: createImpacts(ImpactFeedbackStyle.Light, [0, 110]),
  undo: createImpacts(ImpactFeedbackStyle.Heavy, [0]),
  warning: [{ delayMs: 0, trigger: () => notificationAsync(NotificationFeedbackType.Warning) }],
  pause: createImpacts(ImpactFeedbackStyle.Rigid, [0, 70, 140]),
  timeLimit: createImpacts(ImpactFeedbackStyle.Heavy, [0, 220, 440, 660]),
};

let pendingTimers: ReturnType<typeof setTimeout>[] = [];

function triggerPulse(pulse: Pulse): void {
  pulse.trigger().catch(() => undefined);
}

function cancelPendingPulses(): void {
  pendingTimers.forEach(clearTimeout);
  pendingTimers = [];
}

export const nativeHaptics: HapticsService = {
  isSupported: !(Platform.OS === 'ios' && Platform.isPad),
  cancel: cancelPendingPulses,
  play(pattern) {
    cancelPendingPulses();
    for (const pulse of PULSES[pattern]) {
      if (pulse.delayMs === 0) triggerPulse(pulse);
      else pendingTimers.push(setTimeout(() => triggerPulse(pulse), pulse.delayMs));
    }
  },
};
