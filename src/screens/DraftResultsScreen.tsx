import { useState, type ReactElement } from 'react';

import { useServices } from '@/context/servicesContext';
import { getDraftRecord, hasCorrectedCounts, type Draft } from '@/domain/draft';
import { getRecordFormValues } from '@/domain/recordForm';
import type { AssessmentInput } from '@/domain/types';
import { useRefreshQueries } from '@/hooks/queries';
import { useDraftStep } from '@/hooks/useDraftStep';
import { useLayout } from '@/hooks/useLayout';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useStackReset } from '@/navigation/useStackReset';
import type { ConfirmOptions } from '@/services/services';
import { setDraft, updateDraft } from '@/stores/draftStore';

import { ResultsContent } from './ResultsContent';

const DISCARD_CORRECTIONS_CONFIRMATION: ConfirmOptions = {
  title: 'Go back without your corrections?',
  message: 'The original counts and time are kept, but the corrections you made here are not.',
  confirmLabel: 'Go Back',
  cancelLabel: 'Stay',
  isDestructive: true,
};

function DraftResults({ draft }: { draft: Draft }): ReactElement {
  const { openSavedRecordStudent } = useStackReset();
  const { repository } = useServices();
  const { isWide } = useLayout();
  const refreshQueries = useRefreshQueries();
  const [original] = useState(() => getDraftRecord(draft, new Date()));
  const { form, record } = useRecordForm(original, getRecordFormValues(original), (result) =>
    updateDraft((current) => ({ ...current, result })),
  );
  const { isDirty, isValid } = form.formState;
  // Back keeps the draft, with its marks and notes, so it asks only about what it would lose.
  useLeaveGuard(
    hasCorrectedCounts(draft) || (isDirty && !isValid),
    DISCARD_CORRECTIONS_CONFIRMATION,
  );

  async function saveRecord(input: AssessmentInput): Promise<void> {
    await repository.saveAssessment(input);
    openSavedRecordStudent(input, isWide);
    setDraft(null);
    await refreshQueries();
  }

  return (
    <ResultsContent form={form} record={record} saveTitle="Save Assessment" onSave={saveRecord} />
  );
}

export function DraftResultsScreen(): ReactElement | null {
  const draft = useDraftStep('results');
  return draft && <DraftResults draft={draft} />;
}
