import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { StackHeader } from '@/components/ui/Headers';
import { StackScreen } from '@/components/ui/Screen';
import { TaskStatus } from '@/components/ui/TaskStatus';
import { Toggle } from '@/components/ui/Toggle';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/context/servicesContext';
import type { ProgressListener } from '@/domain/progress';
import { useFileShare } from '@/hooks/useFileShare';
import type { NotesOption } from '@/hooks/useReportOptions';
import { buildFileName } from '@/reports/fileName';
import { renderReportHtml } from '@/reports/reportHtml';
import type { Report } from '@/reports/reportModel';
import { printPdfWithTimeout } from '@/services/fileOperations';

import { ReportPages } from './ReportPages';

interface ReportPreviewProps {
  title: string;
  report: Report;
  /** Controls above the notes switch. */
  controls?: ReactNode;
  /** Undefined if the report has no notes. */
  notesOption?: NotesOption;
  buildCsv(onProgress: ProgressListener): Promise<Uint8Array>;
}

export function ReportPreview({
  title,
  report,
  controls,
  notesOption,
  buildCsv,
}: ReportPreviewProps): ReactElement {
  const { files } = useServices();
  const { anchorRef: pdfAnchorRef, ...pdf } = useFileShare("The PDF couldn't be made.");
  const { anchorRef: csvAnchorRef, ...csv } = useFileShare("The CSV file couldn't be made.");

  function sharePdf(): void {
    pdf.share(() =>
      printPdfWithTimeout(
        files,
        buildFileName(report.fileNameParts, new Date(), 'pdf'),
        renderReportHtml(report),
      ),
    );
  }

  function shareCsv(): void {
    csv.share(async (onProgress) =>
      files.writeExport(
        buildFileName(report.fileNameParts, new Date(), 'csv'),
        await buildCsv(onProgress),
      ),
    );
  }

  const actions = (
    <>
      <TaskStatus task={pdf} />
      <TaskStatus task={csv} />
      <ButtonRow>
        <Button
          ref={csvAnchorRef}
          variant="secondary"
          title="Share CSV"
          icon={FileSpreadsheet}
          isBusy={csv.isRunning}
          isDisabled={pdf.isRunning}
          onPress={shareCsv}
        />
        <Button
          ref={pdfAnchorRef}
          title={pdf.isRunning ? 'Making PDF' : 'Share PDF'}
          icon={FileText}
          isBusy={pdf.isRunning}
          isDisabled={csv.isRunning}
          onPress={sharePdf}
        />
      </ButtonRow>
    </>
  );
  const header = (
    <>
      {controls}
      {notesOption && (
        <Card style={styles.notesCard}>
          <Toggle
            label="Include notes"
            value={notesOption.isIncluded}
            onChange={notesOption.onChange}
          />
        </Card>
      )}
    </>
  );
  return (
    <StackScreen header={<StackHeader title={title} />} actions={actions}>
      <ReportPages report={report} header={header} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ notesCard: { paddingVertical: SPACING.xs } });
