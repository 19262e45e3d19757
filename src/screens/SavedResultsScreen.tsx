import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { useServices } from '@/context/servicesContext';
import { getRecordFormValues } from '@/domain/recordForm';
import type { Assessment, AssessmentInput } from '@/domain/types';
import { useAssessment, useRefreshQueries } from '@/hooks/queries';
import { useDeleteAssessment } from '@/hooks/useDeleteAssessment';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecordForm } from '@/hooks/useRecordForm';
import type { RootScreenProps } from '@/navigation/routes';
import { showToast } from '@/stores/toastStore';

import { ResultsContent } from './ResultsContent';

function SavedResults({ assessment }: { assessment: Assessment }): ReactElement {
  const { repository } = useServices();
  const refreshQueries = useRefreshQueries();
  const deleteAssessment = useDeleteAssessment();
  const [original] = useState(assessment);
  const { form, record } = useRecordForm(original, getRecordFormValues(original));
  const { isDirty } = form.formState;
  const leaveScreen = useLeaveGuard(isDirty);

  async function saveChanges(input: AssessmentInput): Promise<void> {
    // An unchanged record keeps its updatedAt, so that it does not win over a real edit in a restore.
    if (isDirty) {
      await repository.updateAssessment(input);
      await refreshQueries();
      showToast({ message: 'Changes saved' });
    }
    leaveScreen();
  }

  async function deleteRecord(): Promise<void> {
    if (await deleteAssessment(original)) leaveScreen();
  }

  return (
    <ResultsContent form={form} record={record} saveTitle="Save Changes" onSave={saveChanges}>
      <Button
        variant="destructiveSecondary"
        title="Delete Assessment"
        icon={Trash2}
        onPress={() => void deleteRecord()}
      />
    </ResultsContent>
  );
}

export function SavedResultsScreen({ route }: RootScreenProps<'SavedResults'>): ReactElement {
  const query = useAssessment(route.params.assessmentId);
  if (!query.data) return <PendingScreen title="Results" subject="this assessment" query={query} />;
  return <SavedResults assessment={query.data} />;
}
