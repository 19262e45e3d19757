import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StackHeader } from '@/components/ui/Headers';
import { ScreenHero } from '@/components/ui/Hero';
import { contentStyles } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { SCREEN_PADDING, SPACING } from '@/constants/layout';
import { formatRecordContext } from '@/domain/recordText';
import type { AssessmentInput } from '@/domain/types';

/** How far the content that follows reaches over the hero. */
const CONTENT_OVERLAP = 48;

export function ResultsHeader({
  studentName,
  record,
}: {
  studentName: string;
  record: AssessmentInput;
}): ReactElement {
  return (
    <ScreenHero style={styles.hero}>
      <StackHeader title="Results" isOnHero />
      <Column style={[contentStyles.bounded, styles.text]}>
        <AppText
          variant="title"
          color="onAccent"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
        >
          {studentName}
        </AppText>
        <AppText
          variant="caption"
          color="onAccentMuted"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {formatRecordContext(record)}
        </AppText>
      </Column>
    </ScreenHero>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: CONTENT_OVERLAP + SPACING.sm, marginBottom: -CONTENT_OVERLAP },
  text: { paddingHorizontal: SCREEN_PADDING, marginTop: -SPACING.xs },
});
