import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { SkippedRowsCard } from '@/components/transfer/SkippedRowsCard';
import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { Card, CardList } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { StackHeader } from '@/components/ui/Headers';
import { Input } from '@/components/ui/Input';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { ScrollContent, StackScreen } from '@/components/ui/Screen';
import { TaskStatus } from '@/components/ui/TaskStatus';
import { useServices } from '@/context/servicesContext';
import {
  MAX_ROSTER_BYTES,
  parseRoster,
  parseRosterFile,
  ROSTER_TOO_LARGE_MESSAGE,
  type Roster,
} from '@/domain/rosterImport';
import { UserFacingError } from '@/domain/userFacingError';
import { useStudents } from '@/hooks/queries';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTask } from '@/hooks/useTask';
import { pickFileBytes } from '@/services/fileOperations';

import { RosterPreview } from './RosterPreview';

const TITLE = 'Import a Class List';
const PASTE_LABEL = 'Paste your list';

export function RosterImportScreen(): ReactElement {
  const { files } = useServices();
  const students = useStudents();
  const task = useTask("The file couldn't be read.");
  const [text, setText] = useState('');
  const [roster, setRoster] = useState<Roster | null>(null);
  const hasPreview = roster !== null && roster.students.length > 0;
  const leaveScreen = useLeaveGuard(hasPreview || text.trim() !== '');

  function showRoster(parsed: Roster): void {
    setRoster(parsed);
    if (parsed.errorMessage !== null) throw new UserFacingError(parsed.errorMessage);
    if (parsed.students.length === 0) {
      throw new UserFacingError(
        'No student names were found. Put one student on each line, or give the names a column headed “Name”.',
      );
    }
    Keyboard.dismiss();
  }

  async function chooseFile(): Promise<void> {
    const bytes = await pickFileBytes(files, MAX_ROSTER_BYTES, ROSTER_TOO_LARGE_MESSAGE);
    if (bytes !== null) showRoster(parseRosterFile(bytes));
  }

  if (!students.data) return <PendingScreen title={TITLE} subject="students" query={students} />;
  if (hasPreview)
    return (
      <RosterPreview
        roster={roster}
        students={students.data}
        onStartOver={() => setRoster(null)}
        onImported={leaveScreen}
      />
    );

  const actions = (
    <>
      <TaskStatus task={task} />
      <Button
        title="Preview List"
        isDisabled={text.trim() === ''}
        onPress={() => task.run(async () => showRoster(parseRoster(text)))}
      />
    </>
  );
  return (
    <StackScreen header={<StackHeader title={TITLE} />} actions={actions}>
      <ScrollContent>
        <Card>
          <Field
            label={PASTE_LABEL}
            hint="One student on each line, or cells copied from a spreadsheet. Only names and grades are kept."
          >
            <Input
              multiline
              label={PASTE_LABEL}
              placeholder={'First Last\nLast, First'}
              autoCapitalize="words"
              autoCorrect={false}
              value={text}
              onChangeText={setText}
              style={styles.input}
            />
          </Field>
        </Card>
        <CardList>
          <ActionRow
            title="Choose a file"
            subtitle="CSV or TSV, from a spreadsheet or your school's system."
            icon={FolderOpen}
            onPress={() => task.run(chooseFile)}
          />
        </CardList>
        <SkippedRowsCard rows={roster?.skippedRows ?? []} />
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 200 } });
