import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { STACK_HEADER_HEIGHT, StackHeader } from '@/components/ui/Headers';
import { ScreenHero } from '@/components/ui/Hero';
import { contentStyles, ScrollContent, StackScreen } from '@/components/ui/Screen';
import { SCREEN_PADDING, SPACING } from '@/constants/layout';
import { getNameVariant } from '@/constants/typography';
import { createThemedStyles } from '@/context/theme';
import { formatRecordContext } from '@/domain/recordText';
import type { AssessmentInput } from '@/domain/types';

/** How far the first card reaches over the hero. */
const CARD_OVERLAP = 48;
/** Keeps the hero behind the title while the content is pulled down. */
const OVERSCROLL_HEIGHT = 60;

interface ResultsLayoutProps {
  studentName: string;
  record: AssessmentInput;
  actions: ReactNode;
  children: ReactNode;
}

/** The hero stays in place. The title and an opaque backdrop scroll over it with the cards. */
export function ResultsLayout({
  studentName,
  record,
  actions,
  children,
}: ResultsLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [titleHeight, setTitleHeight] = useState(56);
  const backdropTop = titleHeight + CARD_OVERLAP;

  const header = (
    <>
      <ScreenHero
        style={[
          styles.hero,
          { height: insets.top + STACK_HEADER_HEIGHT + backdropTop + OVERSCROLL_HEIGHT },
        ]}
      />
      <StackHeader title="Results" isOnHero />
    </>
  );
  const banner = (
    <>
      <View style={[styles.backdrop, { top: backdropTop }]} />
      <View
        style={[contentStyles.bounded, styles.title]}
        onLayout={(event) => setTitleHeight(event.nativeEvent.layout.height)}
      >
        <AppText variant={getNameVariant(studentName)} color="onAccent" align="center">
          {studentName}
        </AppText>
        <AppText variant="caption" color="onAccentMuted" align="center">
          {formatRecordContext(record)}
        </AppText>
      </View>
    </>
  );
  return (
    <StackScreen header={header} actions={actions}>
      <ScrollContent banner={banner}>{children}</ScrollContent>
    </StackScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { position: 'absolute', top: 0, left: 0, right: 0 },
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  title: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xs },
}));
