import { useMemo, type ReactElement } from 'react';

import { ReportPreview } from '@/components/reports/ReportPreview';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { addScores } from '@/domain/records';
import { useStudent } from '@/hooks/queries';
import { usePreviousRecords } from '@/hooks/usePreviousRecords';
import { useReportOptions } from '@/hooks/useReportOptions';
import type { RootScreenProps } from '@/navigation/routes';
import { buildAssessmentsCsv } from '@/reports/csv';
import { buildRecordReport } from '@/reports/studentReport';

export function RecordReportScreen({ route }: RootScreenProps<'RecordReport'>): ReactElement {
  const { record } = route.params;
  const student = useStudent(record.studentId);
  const previousRecords = usePreviousRecords(record);
  const { options, notesOption } = useReportOptions(true);
  const report = useMemo(
    () =>
      student &&
      previousRecords.data &&
      buildRecordReport(student, addScores(record), previousRecords.data, options),
    [student, record, previousRecords.data, options],
  );

  if (!student || !report)
    return <PendingScreen title="Report" subject="the report" query={previousRecords} />;
  return (
    <ReportPreview
      title="Report"
      report={report}
      notesOption={notesOption}
      buildCsv={(onProgress) =>
        buildAssessmentsCsv(
          [{ ...addScores(record), studentName: student.name }],
          options,
          onProgress,
        )
      }
    />
  );
}
