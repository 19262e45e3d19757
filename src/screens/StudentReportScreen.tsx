import { useMemo, type ReactElement } from 'react';

import { ReportPreview } from '@/components/reports/ReportPreview';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { RANGE_FILTER_LABELS } from '@/domain/formatting';
import { useAssessments, useStudent } from '@/hooks/queries';
import { useReportOptions } from '@/hooks/useReportOptions';
import type { RootScreenProps } from '@/navigation/routes';
import { buildAssessmentsCsv } from '@/reports/csv';
import { buildStudentReport } from '@/reports/studentReport';

export function StudentReportScreen({ route }: RootScreenProps<'StudentReport'>): ReactElement {
  const { studentId, range } = route.params;
  const student = useStudent(studentId);
  const query = useAssessments({ range, studentId });
  const records = query.data;
  const { options, notesOption } = useReportOptions(true);
  const report = useMemo(
    () =>
      student &&
      records &&
      buildStudentReport(student, records, RANGE_FILTER_LABELS[range], options),
    [student, records, range, options],
  );

  if (!records || !report)
    return <PendingScreen title="Report" subject="the report" query={query} />;
  return (
    <ReportPreview
      title="Report"
      report={report}
      notesOption={notesOption}
      buildCsv={(onProgress) => buildAssessmentsCsv(records, options, onProgress)}
    />
  );
}
