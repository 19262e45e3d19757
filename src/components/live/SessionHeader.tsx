import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { ScreenHero } from '@/components/ui/Hero';
import { LevelBadge } from '@/components/ui/LevelBadge';
import { Column, Row } from '@/components/ui/Stack';
import { TextButton } from '@/components/ui/TextButton';
import { RADIUS, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { formatAccuracy } from '@/domain/formatting';
import { countMarks, type LiveSession } from '@/domain/liveSession';
import { calculateAccuracy, getLevel } from '@/domain/scoring';

import { SessionTimer } from './SessionTimer';

const SHORT_WINDOW_HEIGHT = 700;

export interface SessionHeaderProps {
  title: string;
  subtitle: string;
  session: LiveSession;
  isScoreVisible: boolean;
  leaveTitle: string;
  onLeave(): void;
}

function LiveScore({ session }: { session: LiveSession }): ReactElement {
  const accuracy = calculateAccuracy(session.wordCount, countMarks(session, 'error'));
  return (
    <Row accessible isWrapping gap="md" style={styles.centered}>
      <AppText variant="statistic" weight="600" color="onAccent" maxFontSizeMultiplier={1.4}>
        {formatAccuracy(accuracy)}
      </AppText>
      <LevelBadge level={getLevel(accuracy)} isLarge />
    </Row>
  );
}

export function SessionHeader(props: SessionHeaderProps & { onUndo(): void }): ReactElement {
  const { title, subtitle, session, isScoreVisible, leaveTitle, onLeave, onUndo } = props;
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const hasTimeLimit = session.timeLimitMs !== null;
  return (
    <ScreenHero style={[styles.hero, { paddingTop: insets.top }]}>
      <Row>
        <View style={styles.leadingAction}>
          <TextButton title={leaveTitle} color="onAccent" onPress={onLeave} />
        </View>
        <Column isFlexible>
          <AppText
            role="heading"
            variant="section"
            color="onAccent"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
        </Column>
        <View style={styles.trailingAction}>
          <TextButton title="Undo" icon={Undo2} color="onAccent" onPress={onUndo} />
        </View>
      </Row>
      <AppText
        variant="caption"
        color="onAccentMuted"
        align="center"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={1.3}
        style={styles.subtitle}
      >
        {subtitle}
      </AppText>
      <SessionTimer session={session} fontSize={height < SHORT_WINDOW_HEIGHT ? 56 : 72} />
      {hasTimeLimit && (
        <AppText variant="chip" color="onAccentMuted" align="center" maxFontSizeMultiplier={1.3}>
          One-minute check · stops at 01:00
        </AppText>
      )}
      {!hasTimeLimit && isScoreVisible && <LiveScore session={session} />}
    </ScreenHero>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  leadingAction: { minWidth: 64, alignItems: 'flex-start' },
  trailingAction: { minWidth: 64, alignItems: 'flex-end' },
  subtitle: { marginTop: -6 },
  centered: { justifyContent: 'center' },
});
