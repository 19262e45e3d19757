import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS, RADIUS } from '@/constants/layout';
import type { SessionCue } from '@/hooks/useSessionControls';

const STRONG_OPACITY = 0.7;
const SUBTLE_OPACITY = 0.2;

/** Flashes over its parent for each new `cue`. */
export function CueFlash({ cue, color }: { cue: SessionCue | null; color: string }): ReactElement {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (cue === null) return;
    const peakOpacity = cue.isFlashStrong ? STRONG_OPACITY : SUBTLE_OPACITY;
    // A fade is not motion, and Reduce Motion would otherwise remove this feedback entirely.
    opacity.set(
      withSequence(
        ReduceMotion.Never,
        withTiming(peakOpacity, { duration: 0 }),
        withTiming(0, { duration: MOTION_DURATION_MS + 50 }),
      ),
    );
  }, [cue, opacity]);

  return (
    <Animated.View
      testID={cue?.isFlashStrong ? 'strongFlash' : undefined}
      style={[styles.flash, { backgroundColor: color }, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  flash: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.sheet, pointerEvents: 'none' },
});
