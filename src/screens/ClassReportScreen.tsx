import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';

import { ReportPreview } from '@/components/reports/ReportPreview';
import { AppText } from '@/components/ui/AppText';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { createSegmentOptions, SegmentedControl } from '@/components/ui/SegmentedControl';
import { useServices } from '@/context/servicesContext';
import { listLatestAssessments } from '@/database/classQueries';
import { LAST_10_RECORD_COUNT } from '@/database/repository';
import { groupByKey } from '@/domain/collections';
import { formatCount } from '@/domain/formatting';
import { useStudents } from '@/hooks/queries';
import { useReportOptions } from '@/hooks/useReportOptions';
import type { RootScreenProps } from '@/navigation/routes';
import { buildBatchReport, buildClassSummaryReport } from '@/reports/classReport';
import { buildAssessmentsCsv, buildClassSummaryCsv } from '@/reports/csv';

const TITLE = 'Class Reports';
const KIND_OPTIONS = createSegmentOptions(['summary', 'batchReport'], {
  summary: 'Class summary',
  batchReport: 'Conference pack',
});

export function ClassReportScreen({ route }: RootScreenProps<'ClassReport'>): ReactElement {
  const { studentIds, scopeLabel } = route.params;
  const { database } = useServices();
  const students = useStudents().data;
  const { options, notesOption } = useReportOptions(false);
  const [kind, setKind] = useState<'summary' | 'batchReport'>('summary');
  const isSummary = kind === 'summary';
  const countPerStudent = isSummary ? 1 : LAST_10_RECORD_COUNT;
  const query = useQuery({
    queryKey: ['latestAssessments', studentIds, countPerStudent],
    queryFn: () => listLatestAssessments(database, studentIds, countPerStudent),
  });
  const records = query.data;

  const content = useMemo(() => {
    if (!students || !records) return null;
    const recordsByStudentId = groupByKey(records, (record) => record.studentId);
    const studentsById = new Map(students.map((student) => [student.id, student]));
    const entries = studentIds
      .flatMap((id) => studentsById.get(id) ?? [])
      .map((student) => ({ student, records: recordsByStudentId.get(student.id) ?? [] }));
    return {
      entries,
      report: isSummary
        ? buildClassSummaryReport(entries, scopeLabel, options)
        : buildBatchReport(entries, options),
    };
  }, [students, records, studentIds, isSummary, scopeLabel, options]);

  if (!content) return <PendingScreen title={TITLE} subject="the report" query={query} />;
  const { entries, report } = content;
  const studentCount = formatCount(entries.length, 'student');
  return (
    <ReportPreview
      title={TITLE}
      report={report}
      notesOption={isSummary ? undefined : notesOption}
      controls={
        <>
          <SegmentedControl
            label="Kind of report"
            options={KIND_OPTIONS}
            value={kind}
            onChange={setKind}
          />
          <AppText variant="caption" color="textMuted">
            {isSummary
              ? `One table with the latest reading of ${studentCount}, for a data meeting.`
              : `The last 10 assessments of ${studentCount}. Each child starts a new page.`}
          </AppText>
        </>
      }
      buildCsv={async (onProgress) =>
        isSummary
          ? buildClassSummaryCsv(entries, { ...options, includesNotes: false })
          : buildAssessmentsCsv(
              entries.flatMap((entry) => entry.records),
              options,
              onProgress,
            )
      }
    />
  );
}
