import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';

import { RestoreRow } from '@/components/transfer/RestoreRow';
import { Button } from '@/components/ui/Button';
import { CardCell } from '@/components/ui/Card';
import { ContentList } from '@/components/ui/ContentList';
import { SectionHeader, StackHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { ActionHint, StackScreen } from '@/components/ui/Screen';
import { TaskStatus } from '@/components/ui/TaskStatus';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/context/servicesContext';
import { restoreBackup } from '@/database/backupStorage';
import type { Backup } from '@/domain/backupFile';
import { formatDateTime } from '@/domain/dates';
import { formatCount } from '@/domain/formatting';
import { getDefaultTargetId, type RestoreItem } from '@/domain/restorePlan';
import { useRefreshQueries } from '@/hooks/queries';
import { useGoBack } from '@/hooks/useGoBack';
import { useTask } from '@/hooks/useTask';
import { useSettingsStore } from '@/stores/settingsStore';
import { cancelUndoToasts, showToast } from '@/stores/toastStore';

export interface RestorePreviewProps {
  backup: Backup;
  /** The students for whom the restore changes something. */
  items: RestoreItem[];
}

export function RestorePreview({ backup, items }: RestorePreviewProps): ReactElement {
  const goBack = useGoBack();
  const { database } = useServices();
  const refreshQueries = useRefreshQueries();
  const task = useTask('Nothing was restored.');
  const [selectionById, setSelectionById] = useState<Record<string, boolean>>({});
  const [targetIds, setTargetIds] = useState(
    () => new Map(items.map((item) => [item.student.id, getDefaultTargetId(item)])),
  );

  const isSelected = ({ student }: RestoreItem): boolean => selectionById[student.id] !== false;
  const getTargetId = ({ student }: RestoreItem): string | null =>
    targetIds.get(student.id) ?? null;
  const selectedItems = items.filter(isSelected);
  const unansweredItems = selectedItems.filter((item) => getTargetId(item) === null);
  const singleMatches = unansweredItems.flatMap(
    ({ student, matchCandidates: [candidate, ...others] }) =>
      candidate && others.length === 0 ? [[student.id, candidate.id] as const] : [],
  );
  const unchangedCount = backup.students.length - items.length;

  function restore(): void {
    const targets = new Map(
      selectedItems.map((item) => [item.student.id, getTargetId(item) ?? item.student.id]),
    );
    task.run(async (onProgress) => {
      const { studentCount, assessmentCount, settings } = await restoreBackup(
        database,
        backup,
        targets,
        onProgress,
      );
      cancelUndoToasts();
      useSettingsStore.setState(settings);
      await refreshQueries();
      showToast({
        message: `Restored ${formatCount(studentCount, 'student')} and ${formatCount(assessmentCount, 'assessment')}`,
      });
      goBack();
    });
  }

  const isAllSelected = selectedItems.length === items.length;
  const header = (
    <>
      <Notice
        icon={Info}
        title={`Backup from ${formatDateTime(backup.createdAt)}`}
        message={`Nothing on this device is deleted. Where both have a record, the newer one is kept.${unchangedCount > 0 ? ` Already up to date: ${formatCount(unchangedCount, 'student')}.` : ''}`}
      >
        {singleMatches.length > 1 && (
          <TextButton
            title={`Answer “Same child” for all ${singleMatches.length}`}
            onPress={() => setTargetIds(new Map([...targetIds, ...singleMatches]))}
          />
        )}
      </Notice>
      <SectionHeader title="Changes">
        <TextButton
          title={isAllSelected ? 'Select none' : 'Select all'}
          onPress={() =>
            setSelectionById(
              Object.fromEntries(items.map(({ student }) => [student.id, !isAllSelected])),
            )
          }
        />
      </SectionHeader>
    </>
  );
  const actions = (
    <>
      <TaskStatus task={task} />
      {unansweredItems.length > 0 && (
        <ActionHint
          text={`Answer the same-child question for ${formatCount(unansweredItems.length, 'student')}.`}
        />
      )}
      <Button
        title={`Restore ${formatCount(selectedItems.length, 'Student')}`}
        isBusy={task.isRunning}
        isDisabled={selectedItems.length === 0 || unansweredItems.length > 0}
        onPress={restore}
      />
    </>
  );

  return (
    <StackScreen header={<StackHeader title="Restore" />} actions={actions}>
      <ContentList
        header={header}
        data={items}
        keyExtractor={({ student }) => student.id}
        renderItem={({ item, index }) => (
          <CardCell index={index} count={items.length}>
            <RestoreRow
              item={item}
              isSelected={isSelected(item)}
              targetId={getTargetId(item)}
              onSelectedChange={(value) =>
                setSelectionById({ ...selectionById, [item.student.id]: value })
              }
              onTargetChange={(targetId) =>
                setTargetIds(new Map(targetIds).set(item.student.id, targetId))
              }
            />
          </CardCell>
        )}
      />
    </StackScreen>
  );
}
