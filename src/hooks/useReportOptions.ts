import { useMemo, useState } from 'react';

import type { ReportOptions } from '@/reports/reportModel';
import { useSettingsStore } from '@/stores/settingsStore';

import { useNow } from './useNow';

export interface NotesOption {
  isIncluded: boolean;
  onChange(isIncluded: boolean): void;
}

export function useReportOptions(includesNotesInitially: boolean): {
  options: ReportOptions;
  notesOption: NotesOption;
} {
  const now = useNow();
  const primarySpeed = useSettingsStore((settings) => settings.primarySpeed);
  const [includesNotes, setIncludesNotes] = useState(includesNotesInitially);
  const options = useMemo(
    () => ({ includesNotes, primarySpeed, now }),
    [includesNotes, primarySpeed, now],
  );
  return { options, notesOption: { isIncluded: includesNotes, onChange: setIncludesNotes } };
}
