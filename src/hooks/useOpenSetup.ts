import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useServices } from '@/context/servicesContext';
import { getSchoolYear } from '@/domain/dates';
import { getDraftStudentId, hasDraftProgress } from '@/domain/draft';
import { shouldOfferPromotion } from '@/domain/promotion';
import { getDraft } from '@/stores/draftStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { useSetupStore, type SetupRequest } from '@/stores/setupStore';

import { useStudents } from './queries';
import { useUpdateSettings } from './useUpdateSettings';

/** Returns the function that opens the Setup sheet, after any question that must come first. */
export function useOpenSetup(): (request: SetupRequest) => void {
  const navigation = useNavigation();
  const { confirm } = useServices();
  const students = useStudents().data ?? [];
  const updateSettings = useUpdateSettings();
  const isOpeningRef = useRef(false);

  async function confirmDraftReplacement(): Promise<boolean> {
    const draft = getDraft();
    if (draft === null || !hasDraftProgress(draft)) return true;
    const student = students.find(({ id }) => id === getDraftStudentId(draft));
    return confirm({
      title: 'Replace the unfinished assessment?',
      message: `The assessment of ${student?.name ?? 'a student'} isn't saved yet, and starting a new one discards it. You can continue it from the Assess tab.`,
      confirmLabel: 'Start New',
      cancelLabel: 'Keep It',
      isDestructive: true,
    });
  }

  async function offerPromotion(): Promise<boolean> {
    const now = new Date();
    if (!shouldOfferPromotion(students, useSettingsStore.getState(), now)) return false;
    updateSettings({ promotionOfferedSchoolYear: getSchoolYear(now) });
    return confirm({
      title: 'New school year?',
      message:
        'Move students up a grade and archive those who have left, so that new records use the right norms. You can also do this later in Settings.',
      confirmLabel: 'Review Students',
      cancelLabel: 'Not Now',
      isDestructive: false,
    });
  }

  async function openSetup(request: SetupRequest): Promise<void> {
    if (!(await confirmDraftReplacement())) return;
    if (await offerPromotion()) navigation.navigate('Promotion');
    else useSetupStore.setState({ request });
  }

  return (request) => {
    if (isOpeningRef.current) return;
    isOpeningRef.current = true;
    void openSetup(request).finally(() => {
      isOpeningRef.current = false;
    });
  };
}
