import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/servicesContext';
import { listAssessmentsForExport } from '@/database/exportQueries';
import type { RangeFilter } from '@/domain/types';
import { useFileShare } from '@/hooks/useFileShare';
import { buildAssessmentsCsv } from '@/reports/csv';
import { buildFileName } from '@/reports/fileName';
import { useSettingsStore } from '@/stores/settingsStore';
import { showErrorToast } from '@/stores/toastStore';

interface HistoryExportButtonProps {
  range: RangeFilter;
  query: string;
  isDisabled: boolean;
}

/** Exports every record that matches the filter, including those that are not loaded. */
export function HistoryExportButton({
  range,
  query,
  isDisabled,
}: HistoryExportButtonProps): ReactElement {
  const { database, files } = useServices();
  const primarySpeed = useSettingsStore((settings) => settings.primarySpeed);
  const { anchorRef, share, isRunning, progress } = useFileShare(
    "The CSV file couldn't be made.",
    showErrorToast,
  );

  function exportCsv(): void {
    share(async (onProgress) => {
      const records = await listAssessmentsForExport(database, range, query, (fraction) =>
        onProgress(fraction / 2),
      );
      const bytes = await buildAssessmentsCsv(
        records,
        { includesNotes: true, primarySpeed },
        (fraction) => onProgress((1 + fraction) / 2),
      );
      return files.writeExport(buildFileName(['Reading assessments'], new Date(), 'csv'), bytes);
    });
  }

  return (
    <Button
      ref={anchorRef}
      isCompact
      variant="secondary"
      title={progress === null ? 'Export CSV' : `Export ${Math.round(progress * 100)}%`}
      icon={Share}
      isBusy={isRunning}
      isDisabled={isDisabled}
      onPress={exportCsv}
    />
  );
}
