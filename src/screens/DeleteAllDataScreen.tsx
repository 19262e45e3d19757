import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { StackHeader } from '@/components/ui/Headers';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent, StackScreen } from '@/components/ui/Screen';
import { TaskStatus } from '@/components/ui/TaskStatus';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/context/servicesContext';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { describeLastBackup } from '@/domain/storageText';
import { useRefreshQueries } from '@/hooks/queries';
import { useGoBack } from '@/hooks/useGoBack';
import { useTask } from '@/hooks/useTask';
import type { RootScreenProps } from '@/navigation/routes';
import { setDraft } from '@/stores/draftStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { cancelUndoToasts, showErrorToast, showToast } from '@/stores/toastStore';

const CONFIRMATION_TEXT = 'DELETE';
const FIELD_LABEL = `Type ${CONFIRMATION_TEXT} to confirm`;

export function DeleteAllDataScreen({
  navigation,
}: RootScreenProps<'DeleteAllData'>): ReactElement {
  const { repository, files } = useServices();
  const goBack = useGoBack();
  const refreshQueries = useRefreshQueries();
  const lastBackupAt = useSettingsStore((settings) => settings.lastBackupAt);
  const [text, setText] = useState('');
  const task = useTask('Nothing was deleted.');

  async function deleteAllData(): Promise<void> {
    await repository.clearAll();
    setDraft(null);
    cancelUndoToasts();
    useSettingsStore.setState(DEFAULT_SETTINGS);
    await files.deleteTemporaryFiles().then(
      () => showToast({ message: 'All data deleted' }),
      () =>
        showErrorToast(
          'Your records were deleted. Temporary copies of reports will be removed the next time you open ReadTally.',
        ),
    );
    await refreshQueries();
    goBack();
  }

  const actions = (
    <>
      <TaskStatus task={task} />
      <Button
        variant="destructive"
        title="Delete Everything"
        isBusy={task.isRunning}
        isDisabled={text.trim() !== CONFIRMATION_TEXT}
        onPress={() => task.run(deleteAllData)}
      />
    </>
  );
  return (
    <StackScreen header={<StackHeader title="Delete All Data" />} actions={actions}>
      <ScrollContent>
        <Notice
          icon={TriangleAlert}
          tone="warning"
          title="You can't undo this"
          message={`Every student, assessment and setting is deleted from this device. Files you shared or saved elsewhere are not. ${describeLastBackup(lastBackupAt)}.`}
        >
          <TextButton title="Save a backup first" onPress={() => navigation.navigate('Backup')} />
        </Notice>
        <Card>
          <Field label={FIELD_LABEL}>
            <Input
              label={FIELD_LABEL}
              value={text}
              onChangeText={setText}
              autoCapitalize="characters"
              autoCorrect={false}
              spellCheck={false}
            />
          </Field>
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}
