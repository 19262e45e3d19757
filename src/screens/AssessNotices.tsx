import { useIsFocused, useNavigation } from '@react-navigation/native';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { DraftNotice } from '@/components/assess/DraftNotice';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/context/servicesContext';
import { isBackupReminderDue } from '@/domain/backupReminder';
import { getDraftStudentId, hasDraftProgress } from '@/domain/draft';
import { describeLastBackup, describeStorage } from '@/domain/storageText';
import { useDatesPendingBackup, useStudent } from '@/hooks/queries';
import { DISCARD_ASSESSMENT_CONFIRMATION } from '@/hooks/useLeaveGuard';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useStackReset } from '@/navigation/useStackReset';
import { setDraft, useDraftStore } from '@/stores/draftStore';
import { useSettingsStore } from '@/stores/settingsStore';

export function UnfinishedDraftNotice(): ReactElement | null {
  const { openDraft } = useStackReset();
  const { confirm } = useServices();
  const isFocused = useIsFocused();
  // Without focus the draft is the one in progress, and following it would render on every mark.
  const draft = useDraftStore((state) => (isFocused ? state.draft : null));
  const student = useStudent(draft ? getDraftStudentId(draft) : undefined);
  if (draft === null || !hasDraftProgress(draft)) return null;

  async function discardDraft(): Promise<void> {
    if (await confirm(DISCARD_ASSESSMENT_CONFIRMATION)) setDraft(null);
  }

  return (
    <DraftNotice
      draft={draft}
      studentName={student?.name ?? ''}
      onContinue={() => openDraft(draft)}
      onDiscard={() => void discardDraft()}
    />
  );
}

/** Explains once where records are stored, and later reminds the teacher to save a backup. */
export function BackupNotice({ now }: { now: Date }): ReactElement | null {
  const navigation = useNavigation();
  const { isExcludedFromBackup } = useServices();
  const { isStorageNoticeDismissed, backupReminderDismissedAt, lastBackupAt } = useSettingsStore();
  const updateSettings = useUpdateSettings();
  const pendingDates = useDatesPendingBackup().data ?? [];
  const backupButton = (
    <TextButton title="Save a backup" onPress={() => navigation.navigate('Backup')} />
  );

  if (isBackupReminderDue(pendingDates, backupReminderDismissedAt, now)) {
    const dismissReminder = (): void =>
      updateSettings({
        backupReminderDismissedAt: new Date().toISOString(),
        isStorageNoticeDismissed: true,
      });
    return (
      <Notice
        icon={HardDriveDownload}
        title="Time for a backup"
        message={`Some records are only on this device. ${describeLastBackup(lastBackupAt)}.`}
      >
        {backupButton}
        <TextButton title="Not now" color="textSecondary" onPress={dismissReminder} />
      </Notice>
    );
  }
  if (isStorageNoticeDismissed || lastBackupAt !== null || pendingDates.length === 0) return null;
  return (
    <Notice
      icon={ShieldCheck}
      title="Your records stay with you"
      message={describeStorage(isExcludedFromBackup)}
    >
      {backupButton}
      <TextButton
        title="Got it"
        color="textSecondary"
        onPress={() => updateSettings({ isStorageNoticeDismissed: true })}
      />
    </Notice>
  );
}
