import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { GradeField } from '@/components/ui/choiceControls';
import { Input } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Stack';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { formatGrade, formatGradeAndGroup } from '@/domain/formatting';
import { isUnarchiving, type ImportItem, type ImportRow } from '@/domain/rosterPreview';

function describeItem(item: ImportItem): string | null {
  if (item.match === null)
    return item.isRepeatedName ? 'This name is in the list more than once.' : null;
  const details = formatGradeAndGroup(item.match);
  if (isUnarchiving(item)) {
    return item.isSelected
      ? `Will be unarchived, with past records (was ${details}).`
      : `Archived (${details}). Select to unarchive.`;
  }
  return item.isSelected
    ? 'Will be added as a second student with this name.'
    : `Already in ReadTally (${details}).`;
}

interface ImportRowViewProps {
  item: ImportItem;
  rowNumber: number;
  onChange(changes: Partial<ImportRow>): void;
}

export function ImportRowView({ item, rowNumber, onChange }: ImportRowViewProps): ReactElement {
  const [isChoosingGrade, setIsChoosingGrade] = useState(false);
  const description = describeItem(item);
  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="xs">
        <Checkbox
          label={`Import ${item.name}`}
          isChecked={item.isSelected}
          onChange={(selectionOverride) => onChange({ selectionOverride })}
        />
        <Column isFlexible>
          <Input
            label={`Name of student ${rowNumber}`}
            value={item.name}
            isInvalid={item.nameError !== null}
            autoCapitalize="words"
            autoCorrect={false}
            onChangeText={(name) => onChange({ name, swappedName: name })}
            style={styles.input}
          />
        </Column>
        <Button
          isCompact
          variant={item.isSelected && item.grade === null ? 'destructiveSecondary' : 'secondary'}
          title={item.grade === null ? 'Grade?' : item.grade.replace(/^[K\d]$/, 'Gr. $&')}
          label={`Grade of ${item.name}: ${item.grade === null ? 'not set' : formatGrade(item.grade)}`}
          onPress={() => setIsChoosingGrade(!isChoosingGrade)}
          style={styles.gradeButton}
        />
      </Row>
      {(item.nameError ?? description) !== null && (
        <AppText
          variant="caption"
          color={item.nameError === null ? 'textMuted' : 'error'}
          style={styles.description}
        >
          {item.nameError ?? description}
        </AppText>
      )}
      {isChoosingGrade && (
        <Column style={styles.grades}>
          <GradeField
            label={`Grade of ${item.name}`}
            value={item.grade ?? undefined}
            onChange={(grade) => {
              onChange({ grade });
              setIsChoosingGrade(false);
            }}
          />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm, paddingLeft: SPACING.xs, paddingRight: SPACING.md },
  input: { minHeight: MIN_TARGET_SIZE },
  gradeButton: { minWidth: 76, paddingHorizontal: SPACING.sm, marginLeft: SPACING.xs },
  description: { paddingLeft: MIN_TARGET_SIZE + SPACING.sm },
  grades: { paddingLeft: SPACING.sm },
});
