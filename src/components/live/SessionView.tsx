import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { contentStyles } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { MIN_TARGET_SIZE, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';
import { isAtMaxElapsed } from '@/domain/liveSession';
import type { SessionControls } from '@/hooks/useSessionControls';

import { MarkSurface } from './MarkSurface';
import { SessionHeader, type SessionHeaderProps } from './SessionHeader';

interface SessionViewProps extends SessionHeaderProps {
  controls: SessionControls;
  /** The button beside Start, Pause and Resume. */
  endButton: ReactNode;
  onActivity?(): void;
}

export function SessionView({
  controls,
  endButton,
  onActivity,
  ...headerProps
}: SessionViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { session, isScoreVisible } = headerProps;
  const isRunning = session.status === 'running';
  const isIdle = session.status === 'idle';
  const startTitle = isIdle ? 'Start' : 'Resume';

  return (
    <View style={[styles.screen, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      <SessionHeader {...headerProps} onUndo={controls.undo} />
      <MarkSurface
        session={session}
        controls={controls}
        isScoreVisible={isScoreVisible}
        onActivity={() => onActivity?.()}
      />
      <View style={styles.inactiveStrip}>
        <AppText variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
          Two-finger tap to undo · Hold to pause
        </AppText>
      </View>
      <Row style={[contentStyles.bounded, styles.buttons]}>
        <Column isFlexible>
          <Button
            title={isRunning ? 'Pause' : startTitle}
            icon={isRunning ? Pause : Play}
            variant={isIdle ? 'primary' : 'secondary'}
            isDisabled={isAtMaxElapsed(session)}
            onPress={isRunning ? controls.pause : controls.start}
          />
        </Column>
        <Column isFlexible>{endButton}</Column>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  inactiveStrip: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_PADDING,
  },
  buttons: { paddingHorizontal: SCREEN_PADDING },
}));
