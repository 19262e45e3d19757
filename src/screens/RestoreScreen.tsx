import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Headers';
import { ScrollContent, StackScreen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/StatusViews';
import { TaskStatus } from '@/components/ui/TaskStatus';
import { useServices } from '@/context/servicesContext';
import { previewRestore } from '@/database/backupStorage';
import { BACKUP_TOO_LARGE_MESSAGE, MAX_BACKUP_BYTES, parseBackup } from '@/domain/backupFile';
import { hasRestoreChanges } from '@/domain/restorePlan';
import { UserFacingError } from '@/domain/userFacingError';
import { useTask } from '@/hooks/useTask';
import { pickFileBytes } from '@/services/fileOperations';

import { RestorePreview, type RestorePreviewProps } from './RestorePreview';

export function RestoreScreen(): ReactElement {
  const { database, files } = useServices();
  const task = useTask("The file couldn't be read.");
  const [preview, setPreview] = useState<RestorePreviewProps | null>(null);

  function chooseFile(): void {
    task.run(async (onProgress) => {
      const bytes = await pickFileBytes(files, MAX_BACKUP_BYTES, BACKUP_TOO_LARGE_MESSAGE);
      if (bytes === null) return;
      const { backup, errorMessage } = await parseBackup(bytes, onProgress);
      if (backup === null) throw new UserFacingError(errorMessage);
      setPreview({
        backup,
        items: (await previewRestore(database, backup)).filter(hasRestoreChanges),
      });
    });
  }

  function renderState(): ReactElement {
    if (task.errorMessage !== null)
      return (
        <EmptyState icon={CircleAlert} title="Nothing was restored" message={task.errorMessage} />
      );
    if (preview) {
      return (
        <EmptyState
          icon={CircleCheck}
          title="Already up to date"
          message="This device already has everything in that backup."
        />
      );
    }
    return (
      <EmptyState
        icon={HardDriveUpload}
        title="Restore from a backup"
        message="You'll see what will be added or updated before anything changes. Nothing on this device is deleted."
      />
    );
  }

  if (preview && preview.items.length > 0) return <RestorePreview {...preview} />;
  const actions = (
    <>
      {task.isRunning && <TaskStatus task={task} />}
      <Button
        title="Choose Backup File"
        icon={FolderOpen}
        isBusy={task.isRunning}
        onPress={chooseFile}
      />
    </>
  );
  return (
    <StackScreen header={<StackHeader title="Restore" />} actions={actions}>
      <ScrollContent>{renderState()}</ScrollContent>
    </StackScreen>
  );
}
