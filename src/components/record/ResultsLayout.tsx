import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { STACK_HEADER_HEIGHT, StackHeader } from '@/components/ui/Headers';
import { Hero, ScreenHero } from '@/components/ui/Hero';
import { contentStyles, ScrollContent, StackScreen } from '@/components/ui/Screen';
import { HERO_GRADIENT } from '@/constants/colors';
import { SCREEN_PADDING, SPACING } from '@/constants/layout';
import { getNameVariant } from '@/constants/typography';
import { formatRecordContext } from '@/domain/recordText';
import type { AssessmentInput } from '@/domain/types';

const TITLE = 'Results';
/** How far the first card reaches over the hero. */
const CARD_OVERLAP = 48;
const OVERSCROLL_HEIGHT = 600;

interface ResultsLayoutProps {
  studentName: string;
  record: AssessmentInput;
  actions: ReactNode;
  children: ReactNode;
}

/** The hero scrolls with the cards. The bar above it stays, and becomes opaque once they move. */
export function ResultsLayout({
  studentName,
  record,
  actions,
  children,
}: ResultsLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  const header = (
    <View style={styles.bar}>
      {isScrolled && <Hero style={StyleSheet.absoluteFill} />}
      <StackHeader title={isScrolled ? TITLE : undefined} isOnHero />
    </View>
  );
  const banner = (
    <>
      <View style={styles.overscroll} />
      <ScreenHero style={[styles.hero, { paddingTop: insets.top }]}>
        <View style={styles.screenTitle}>
          <AppText
            role="heading"
            variant="section"
            color="onAccent"
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {TITLE}
          </AppText>
        </View>
        <View style={[contentStyles.bounded, styles.title]}>
          <AppText variant={getNameVariant(studentName)} color="onAccent" align="center">
            {studentName}
          </AppText>
          <AppText variant="caption" color="onAccentMuted" align="center">
            {formatRecordContext(record)}
          </AppText>
        </View>
      </ScreenHero>
    </>
  );
  return (
    <StackScreen header={header} actions={actions}>
      <ScrollContent
        banner={banner}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > SPACING.xs)}
      >
        {children}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: HERO_GRADIENT[0],
  },
  hero: { paddingBottom: CARD_OVERLAP + SPACING.xs, marginBottom: -CARD_OVERLAP },
  screenTitle: { minHeight: STACK_HEADER_HEIGHT, justifyContent: 'center' },
  title: { paddingHorizontal: SCREEN_PADDING },
});
