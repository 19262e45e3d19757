import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/theme';
import type { MarkType } from '@/domain/liveSession';
import type { SessionCue } from '@/hooks/useSessionControls';

import { CueFlash } from './CueFlash';

const ZONES = {
  error: { tone: 'error', icon: X, title: 'Errors', hint: 'Tap left', label: 'Mark an error' },
  sc: {
    tone: 'selfCorrection',
    icon: RefreshCw,
    title: 'Self-corrections',
    hint: 'Tap right',
    label: 'Mark a self-correction',
  },
} as const;

interface MarkZoneProps {
  type: MarkType;
  count: number;
  isScoreVisible: boolean;
  isDimmed: boolean;
  cue: SessionCue | null;
  /** Called for VoiceOver, Voice Control and Switch Control. Touches go to the surface's gesture. */
  onActivate(): void;
}

export function MarkZone({
  type,
  count,
  isScoreVisible,
  isDimmed,
  cue,
  onActivate,
}: MarkZoneProps): ReactElement {
  const colors = useColors();
  const { tone, icon, title, hint, label } = ZONES[type];
  const isNeutral = isDimmed || !isScoreVisible;
  const color = isNeutral ? 'textSecondary' : tone;
  const activeSurface = isScoreVisible ? colors[tone].surface : colors.accentSurface;
  const ownCue = cue?.pattern === tone ? cue : null;
  const scale = useSharedValue(1);
  const countStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (ownCue === null) return;
    scale.set(
      withSequence(
        withTiming(1.15, { duration: 0 }),
        withTiming(1, { duration: MOTION_DURATION_MS }),
      ),
    );
  }, [ownCue, scale]);

  return (
    <View
      accessible
      role="button"
      aria-label={`${label}, ${count} so far`}
      onAccessibilityTap={onActivate}
      style={[
        styles.zone,
        isDimmed
          ? { borderColor: colors.neutralFill, borderStyle: 'dashed' }
          : { borderColor: activeSurface, backgroundColor: activeSurface },
      ]}
    >
      <CueFlash cue={ownCue} color={isScoreVisible ? colors[tone].fill : colors.accent} />
      <Icon glyph={icon} color={color} size={28} />
      {isScoreVisible && (
        <Animated.View style={countStyle}>
          <AppText
            variant="liveCount"
            color={color}
            align="center"
            style={[styles.count, count >= 100 && styles.longCount]}
          >
            {count}
          </AppText>
        </Animated.View>
      )}
      <AppText variant="bodyStrong" color={color} align="center" maxFontSizeMultiplier={1.15}>
        {title}
      </AppText>
      <AppText variant="caption" color={color} align="center" maxFontSizeMultiplier={1.4}>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  zone: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.sheet,
  },
  count: { marginVertical: -SPACING.md },
  longCount: { fontSize: 52 },
});
