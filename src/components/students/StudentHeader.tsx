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
import { formatGradeAndGroup, joinDetails } from '@/domain/formatting';
import { isActive } from '@/domain/studentList';
import type { Student } from '@/domain/types';
import { useLayout } from '@/hooks/useLayout';

const LONG_NAME_LENGTH = 22;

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
  const editButton = (
    <TextButton
      title="Edit"
      label="Edit student"
      color={isEmbedded ? 'accentText' : 'onAccent'}
      onPress={onEdit}
    />
  );
  const identity = (
    <Row gap="md" style={styles.identity}>
      {!isStacked && <Avatar name={student.name} isLarge isOnHero={!isEmbedded} />}
      <Column isFlexible>
        <AppText
          role="heading"
          variant={student.name.length > LONG_NAME_LENGTH ? 'section' : 'title'}
          color={isEmbedded ? 'text' : 'onAccent'}
          numberOfLines={4}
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
      {isEmbedded && editButton}
      {isActive(student) && (
        <Button
          isCompact
          title="Assess"
          label={`Assess ${student.name}`}
          icon={Timer}
          variant={isEmbedded ? 'primary' : 'onHero'}
          onPress={onAssess}
        />
      )}
    </Row>
  );
  if (isEmbedded) return <Column style={styles.embedded}>{identity}</Column>;
  return (
    <ScreenHero style={styles.hero}>
      <StackHeader isOnHero action={editButton} />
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
  identity: { paddingHorizontal: SCREEN_PADDING },
});
