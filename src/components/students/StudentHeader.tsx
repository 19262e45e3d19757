import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Headers';
import { ScreenHero } from '@/components/ui/Hero';
import { Column, Row } from '@/components/ui/Stack';
import { TextButton } from '@/components/ui/TextButton';
import { RADIUS, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { getNameVariant } from '@/constants/typography';
import { formatGradeAndGroup, joinDetails } from '@/domain/formatting';
import { isActive } from '@/domain/studentList';
import type { Student } from '@/domain/types';
import { useLayout } from '@/hooks/useLayout';

/** A longer name needs the whole row. */
const MAX_SHARED_ROW_NAME_LENGTH = 24;

interface StudentHeaderProps {
  student: Student;
  /** True in the detail pane of a split view, which has no hero and no Back button. */
  isEmbedded: boolean;
  onEdit(): void;
  onAssess(): void;
}

export function StudentHeader({
  student,
  isEmbedded,
  onEdit,
  onAssess,
}: StudentHeaderProps): ReactElement {
  const { isStacked } = useLayout();
  const hasOwnRow = isStacked || student.name.length > MAX_SHARED_ROW_NAME_LENGTH;
  const editButton = (
    <TextButton
      title="Edit"
      label="Edit student"
      color={isEmbedded ? 'accentText' : 'onAccent'}
      onPress={onEdit}
    />
  );
  const assessButton = isActive(student) && (
    <Button
      isCompact
      title="Assess"
      label={`Assess ${student.name}`}
      icon={Timer}
      variant={isEmbedded ? 'primary' : 'onHero'}
      onPress={onAssess}
    />
  );
  const identity = (
    <Row gap="md" style={styles.identity}>
      {!isStacked && <Avatar name={student.name} isLarge isOnHero={!isEmbedded} />}
      <Column isFlexible>
        <AppText
          role="heading"
          variant={getNameVariant(student.name)}
          color={isEmbedded ? 'text' : 'onAccent'}

          maxFontSizeMultiplier={1.3}
        >
          {student.name}
        </AppText>
        <AppText
          variant="caption"
          color={isEmbedded ? 'textMuted' : 'onAccentMuted'}
          maxFontSizeMultiplier={1.4}
        >
          {joinDetails(formatGradeAndGroup(student), !isActive(student) && 'Archived')}
        </AppText>
      </Column>
      {!hasOwnRow && isEmbedded && editButton}
      {!hasOwnRow && assessButton}
    </Row>
  );
  const buttons = (
    <Row gap="lg" style={isEmbedded && styles.embeddedButtons}>
      {editButton}
      {hasOwnRow && assessButton}
    </Row>
  );
  if (isEmbedded) {
    return (
      <Column gap="xs" style={styles.embedded}>
        {hasOwnRow && buttons}
        {identity}
      </Column>
    );
  }
  return (
    <ScreenHero style={styles.hero}>
      <StackHeader isOnHero action={buttons} />
      {identity}
    </ScreenHero>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingBottom: SPACING.lg,
    marginBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  embedded: { paddingVertical: SPACING.sm },
  embeddedButtons: { alignSelf: 'flex-end', paddingHorizontal: SCREEN_PADDING },
  identity: { paddingHorizontal: SCREEN_PADDING },
});
