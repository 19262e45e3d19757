import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LINE_HEIGHT_RATIO } from '@/constants/typography';
import { formatCount, formatDuration } from '@/domain/formatting';
import { getElapsedMs, type LiveSession } from '@/domain/liveSession';

const TICK_MS = 100;
// Poppins has no tabular figures, so each character has a fixed cell. The widths are in em.
const DIGIT_WIDTH = 0.68;
const SEPARATOR_WIDTH = 0.29;
const FRACTION_SCALE = 0.55;

interface TimerCharacterProps {
  character: string;
  fontSize: number;
  isFraction: boolean;
}

const TimerCharacter = memo(function TimerCharacter({
  character,
  fontSize,
  isFraction,
}: TimerCharacterProps): ReactElement {
  const size = isFraction ? fontSize * FRACTION_SCALE : fontSize;
  const width = size * (/\d/.test(character) ? DIGIT_WIDTH : SEPARATOR_WIDTH);
  return (
    <AppText
      variant="liveCount"
      color={isFraction ? 'onAccentMuted' : 'onAccent'}
      align="center"
      style={{ fontSize: size, lineHeight: size * LINE_HEIGHT_RATIO, width }}
    >
      {character}
    </AppText>
  );
});

/** Holds the ticking state itself, so that a tick renders nothing else. */
export function SessionTimer({
  session,
  fontSize,
}: {
  session: LiveSession;
  fontSize: number;
}): ReactElement {
  const [clockMs, setClockMs] = useState(0);
  const elapsedMs = getElapsedMs(session, clockMs);
  const isRunning = session.status === 'running';
  const delayMs = TICK_MS - (elapsedMs % TICK_MS);

  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => setClockMs(performance.now()), delayMs);
    return () => clearTimeout(timer);
  }, [isRunning, clockMs, delayMs]);

  const text = formatDuration(elapsedMs);
  // VoiceOver reads a focused element again when its label changes, so a running label is constant.
  const label = isRunning
    ? 'Timer running'
    : `Timer at ${formatCount(Math.floor(elapsedMs / 1000), 'second')}`;
  return (
    <View accessible role="timer" aria-label={label} style={styles.timer}>
      {[...text].map((character, index) => (
        <TimerCharacter
          key={index}
          character={character}
          fontSize={fontSize}
          isFraction={index >= text.indexOf('.')}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    marginVertical: -6,
  },
});
