import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { StackHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent, StackScreen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/StatusViews';
import { TaskStatus } from '@/components/ui/TaskStatus';
import { useServices } from '@/context/servicesContext';
import { readBackup } from '@/database/backupStorage';
import { serializeBackup } from '@/domain/backupFile';
import { formatCount } from '@/domain/formatting';
import { describeLastBackup } from '@/domain/storageText';
import { useFileShare } from '@/hooks/useFileShare';
import { useGoBack } from '@/hooks/useGoBack';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { buildFileName } from '@/reports/fileName';
import { useSettingsStore } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';

export function BackupScreen(): ReactElement {
  const goBack = useGoBack();
  const { database, files } = useServices();
  const lastBackupAt = useSettingsStore((settings) => settings.lastBackupAt);
  const updateSettings = useUpdateSettings();
  const { anchorRef, share, ...task } = useFileShare("The backup couldn't be made.");
  // iOS reports a canceled share as a success, so only the teacher knows if the file was saved.
  const [unconfirmedBackup, setUnconfirmedBackup] = useState<{
    createdAt: string;
    summary: string;
  } | null>(null);

  function shareBackup(): void {
    share(
      async (onProgress) => {
        const backup = await readBackup(database, onProgress);
        const uri = await files.writeExport(
          buildFileName(['ReadTally backup'], new Date(), 'json'),
          serializeBackup(backup),
        );
        const summary = `${formatCount(backup.students.length, 'student')} and ${formatCount(backup.assessments.length, 'assessment')}`;
        setUnconfirmedBackup({ createdAt: backup.createdAt, summary });
        return uri;
      },
      () => setUnconfirmedBackup(null),
    );
  }

  function confirmBackup(createdAt: string): void {
    updateSettings({ lastBackupAt: createdAt, backupReminderDismissedAt: null });
    showToast({ message: 'Backup recorded' });
    goBack();
  }

  const header = <StackHeader title="Save a Backup" />;
  if (unconfirmedBackup) {
    const answers = (
      <ButtonRow>
        <Button variant="secondary" title="No" onPress={() => setUnconfirmedBackup(null)} />
        <Button
          title="Yes, It's Saved"
          onPress={() => confirmBackup(unconfirmedBackup.createdAt)}
        />
      </ButtonRow>
    );
    return (
      <StackScreen header={header} actions={answers}>
        <ScrollContent>
          <EmptyState
            icon={CircleHelp}
            title="Did you save the file?"
            message={`It has ${unconfirmedBackup.summary}. ReadTally can't see where it went, so it counts as a backup only if you say yes.`}
          />
        </ScrollContent>
      </StackScreen>
    );
  }

  const actions = (
    <>
      <TaskStatus task={task} />
      <Button
        ref={anchorRef}
        title="Make Backup File"
        icon={Share}
        isBusy={task.isRunning}
        onPress={shareBackup}
      />
    </>
  );
  return (
    <StackScreen header={header} actions={actions}>
      <ScrollContent>
        <EmptyState
          icon={HardDriveDownload}
          title={describeLastBackup(lastBackupAt)}
          message="One file holds all your students, assessments and preferences. Keep it somewhere other than this device."
        />
        <Notice
          icon={Lock}
          message="The file has student names and isn't encrypted. Use a place that your school allows for student records."
        />
      </ScrollContent>
    </StackScreen>
  );
}
