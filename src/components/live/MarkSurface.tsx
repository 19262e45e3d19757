import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/context/theme';
import { countMarks, isAtMaxElapsed, MARK_TYPES, type LiveSession } from '@/domain/liveSession';
import type { TouchCommand } from '@/domain/touchClassifier';
import type { SessionControls } from '@/hooks/useSessionControls';
import { useTouchCommands } from '@/hooks/useTouchCommands';

import { CueFlash } from './CueFlash';
import { MarkZone } from './MarkZone';

function getStatusMessage(session: LiveSession): string | null {
  switch (session.status) {
    case 'idle':
      return 'Tap Start when the child begins.';
    case 'running':
      return null;
    case 'paused':
      return isAtMaxElapsed(session)
        ? 'Paused at the 60-minute limit. Tap Finish.'
        : 'Paused. Taps are not counted.';
    case 'finished':
      return "Time's up. Note the last word read.";
  }
}

interface MarkSurfaceProps {
  session: LiveSession;
  controls: SessionControls;
  isScoreVisible: boolean;
  onActivity(): void;
}

export function MarkSurface({
  session,
  controls,
  isScoreVisible,
  onActivity,
}: MarkSurfaceProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { cue } = controls;

  function runCommand(command: TouchCommand): void {
    if (command.kind === 'mark') controls.mark(command.markType, command.startMs);
    else if (command.kind === 'undo') controls.undo();
    else controls.pause();
  }

  const { gesture, handleLayout } = useTouchCommands({ onCommand: runCommand, onActivity });
  const message = cue?.message ?? getStatusMessage(session);
  const isMarkCue = cue?.pattern === 'error' || cue?.pattern === 'selfCorrection';
  const hasWarningColor = cue?.pattern === 'warning' && isScoreVisible;

  return (
    <GestureDetector gesture={gesture}>
      <View testID="markSurface" collapsable={false} onLayout={handleLayout} style={styles.surface}>
        {MARK_TYPES.map((type) => (
          <MarkZone
            key={type}
            type={type}
            count={countMarks(session, type)}
            isScoreVisible={isScoreVisible}
            isDimmed={session.status === 'paused' || session.status === 'finished'}
            cue={cue}
            onActivate={() => controls.mark(type)}
          />
        ))}
        <CueFlash
          cue={isMarkCue ? null : cue}
          color={hasWarningColor ? colors.instructional.fill : colors.accent}
        />
        {message !== null && (
          <View style={styles.messageArea}>
            <View style={[styles.message, hasWarningColor && styles.warning]}>
              <AppText
                variant="chip"
                weight="600"
                color="onAccent"
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {message}
              </AppText>
            </View>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    marginTop: SPACING.md,
    marginHorizontal: SPACING.md,
  },
  messageArea: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  message: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.toastSurface,
  },
  warning: { backgroundColor: colors.destructiveSurface },
}));
