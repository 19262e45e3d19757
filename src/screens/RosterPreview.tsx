import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useMemo, useState, type ReactElement } from 'react';
import * as v from 'valibot';

import { ImportRowView } from '@/components/transfer/ImportRowView';
import { SkippedRowsCard } from '@/components/transfer/SkippedRowsCard';
import { Button } from '@/components/ui/Button';
import { Card, CardCell } from '@/components/ui/Card';
import { GradeField } from '@/components/ui/choiceControls';
import { ContentList } from '@/components/ui/ContentList';
import { Field } from '@/components/ui/Field';
import { SectionHeader, StackHeader } from '@/components/ui/Headers';
import { Input } from '@/components/ui/Input';
import { ActionHint, StackScreen } from '@/components/ui/Screen';
import { TaskStatus } from '@/components/ui/TaskStatus';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/context/servicesContext';
import { saveStudentBatch } from '@/database/studentBatch';
import { formatCount } from '@/domain/formatting';
import { studentEntries } from '@/domain/recordSchemas';
import type { Roster } from '@/domain/rosterImport';
import {
  buildImportItems,
  createImportRows,
  getImportBlocker,
  getImportedStudents,
  type ImportRow,
} from '@/domain/rosterPreview';
import type { Student } from '@/domain/types';
import { useRefreshQueries } from '@/hooks/queries';
import { useTask } from '@/hooks/useTask';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { showToast } from '@/stores/toastStore';

const GROUP_LABEL = 'Group for all (optional)';

interface RosterPreviewProps {
  roster: Roster;
  students: Student[];
  onStartOver(): void;
  onImported(): void;
}

export function RosterPreview({
  roster,
  students,
  onStartOver,
  onImported,
}: RosterPreviewProps): ReactElement {
  const { database, createId } = useServices();
  const refreshQueries = useRefreshQueries();
  const updateSettings = useUpdateSettings();
  const task = useTask('Nobody was imported.');
  const [rows, setRows] = useState(() => createImportRows(roster, createId));
  const [groupText, setGroupText] = useState('');
  const items = useMemo(() => buildImportItems(rows, students), [rows, students]);
  const selectedCount = items.filter((item) => item.isSelected).length;
  const groupName = v.safeParse(studentEntries.groupName, groupText);
  const blocker = getImportBlocker(items);
  const grades = new Set(rows.map((row) => row.grade));

  function updateRows(getChanges: (row: ImportRow) => Partial<ImportRow> | null): void {
    setRows((current) => current.map((row) => ({ ...row, ...getChanges(row) })));
  }

  async function importStudents(): Promise<void> {
    const inputs = getImportedStudents(items, v.parse(studentEntries.groupName, groupText));
    await saveStudentBatch(database, inputs);
    if (inputs[0]) updateSettings({ lastUsedGrade: inputs[0].grade });
    showToast({ message: `Imported ${formatCount(selectedCount, 'student')}` });
    onImported();
    await refreshQueries();
  }

  const header = (
    <>
      <Card>
        <GradeField
          label="Grade for all"
          value={(grades.size === 1 && rows[0]?.grade) || undefined}
          onChange={(grade) => updateRows(() => ({ grade }))}
        />
        <Field label={GROUP_LABEL} errorMessage={groupName.issues?.[0].message}>
          <Input
            label={GROUP_LABEL}
            placeholder="Class or reading group"
            autoCapitalize="words"
            value={groupText}
            isInvalid={!groupName.success}
            onChangeText={setGroupText}
          />
        </Field>
        <Button
          isCompact
          variant="secondary"
          title="Swap first and last names"
          icon={ArrowLeftRight}
          onPress={() => updateRows((row) => ({ name: row.swappedName, swappedName: row.name }))}
        />
      </Card>
      <SkippedRowsCard rows={roster.skippedRows} />
      <SectionHeader title={`${formatCount(items.length, 'student')} found`}>
        <TextButton title="Start over" onPress={onStartOver} />
      </SectionHeader>
    </>
  );
  const actions = (
    <>
      <TaskStatus task={task} />
      {blocker !== null && <ActionHint text={blocker} />}
      <Button
        title={`Import ${formatCount(selectedCount, 'Student')}`}
        isBusy={task.isRunning}
        isDisabled={selectedCount === 0 || blocker !== null || !groupName.success}
        onPress={() => task.run(importStudents)}
      />
    </>
  );

  return (
    <StackScreen header={<StackHeader title="Check the List" />} actions={actions}>
      <ContentList
        header={header}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <CardCell index={index} count={items.length}>
            <ImportRowView
              item={item}
              rowNumber={index + 1}
              onChange={(changes) => updateRows((row) => (row.id === item.id ? changes : null))}
            />
          </CardCell>
        )}
      />
    </StackScreen>
  );
}
