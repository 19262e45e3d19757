import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { groupByKey, splitIntoChunks } from '@/domain/collections';
import { formatGradeAndGroup } from '@/domain/formatting';
import { searchStudents } from '@/domain/studentList';
import { foldText } from '@/domain/text';
import type { Student } from '@/domain/types';

import { AppText } from './AppText';
import { Chip, CHIP_SCROLL_PROPS } from './Chip';
import { SearchField } from './SearchField';
import { Column } from './Stack';

const MAX_ROW_COUNT = 3;
const MIN_COLUMN_COUNT = 3;

interface StudentPickerProps {
  students: Student[];
  selectedId: string;
  /** The students who have read the passage today. They get a check mark. */
  completedIds?: ReadonlySet<string>;
  onSelect(student: Student): void;
}

/** A searchable grid that scrolls horizontally, so that its height is the same for any class. */
export function StudentPicker({
  students,
  selectedId,
  completedIds,
  onSelect,
}: StudentPickerProps): ReactElement {
  const [query, setQuery] = useState('');
  // A student who is selected from the start comes first, so that the selection is in view.
  const [initialId] = useState(selectedId);
  const studentsByName = useMemo(
    () => groupByKey(students, (student) => foldText(student.name)),
    [students],
  );
  const rowCount = Math.min(
    MAX_ROW_COUNT,
    Math.max(1, Math.ceil(students.length / MIN_COLUMN_COUNT)),
  );

  const matches = searchStudents(students, query).sort(
    (first, second) => Number(second.id === initialId) - Number(first.id === initialId),
  );

  function renderChip(student: Student): ReactElement {
    const isNameShared = (studentsByName.get(foldText(student.name))?.length ?? 0) > 1;
    const detail = isNameShared ? formatGradeAndGroup(student) : undefined;
    const isCompleted = completedIds?.has(student.id);
    return (
      <Chip
        key={student.id}
        title={student.name}
        detail={detail}
        label={[student.name, detail, isCompleted && 'read it today'].filter(Boolean).join(', ')}
        icon={isCompleted ? CircleCheck : undefined}
        isSelected={student.id === selectedId}
        onPress={() => {
          Keyboard.dismiss();
          onSelect(student);
        }}
      />
    );
  }

  return (
    <Column gap="sm">
      <SearchField label="Search students" value={query} onChange={setQuery} />
      <View style={{ minHeight: rowCount * (MIN_TARGET_SIZE + SPACING.sm) - SPACING.sm }}>
        {matches.length === 0 ? (
          <AppText variant="caption" color="textMuted" style={styles.emptyText}>
            No student matches that name.
          </AppText>
        ) : (
          <FlatList
            horizontal
            {...CHIP_SCROLL_PROPS}
            data={splitIntoChunks(matches, rowCount)}
            keyExtractor={(column) => column[0]?.id ?? ''}
            renderItem={({ item: column }) => <Column gap="sm">{column.map(renderChip)}</Column>}
            initialNumToRender={5}
            windowSize={5}
          />
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ emptyText: { paddingVertical: SPACING.md } });
