import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { NextStepCard } from '@/components/record/NextStepCard';
import { NormSummary } from '@/components/record/NormSummary';
import { ScoreSummary } from '@/components/record/ScoreSummary';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DefinitionList } from '@/components/ui/DefinitionList';
import { ScrollContent } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { formatCounts, formatRecordContext } from '@/domain/recordText';
import type { AssessmentWithStudent } from '@/domain/types';
import { usePreviousRecords } from '@/hooks/usePreviousRecords';

/** Read-only, so that selecting another row or resizing the window cannot lose an edit. */
export function HistoryDetailPane({ record }: { record: AssessmentWithStudent }): ReactElement {
  const navigation = useNavigation();
  const previousRecord = usePreviousRecords(record).data?.[0];
  return (
    <ScrollContent>
      <Row isWrapping isJustified>
        <Column style={{ flexShrink: 1 }}>
          <AppText role="heading" variant="title">
            {record.studentName}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatRecordContext(record)}
          </AppText>
        </Column>
        <Row isWrapping style={{ flexShrink: 1 }}>
          <Button
            isCompact
            variant="secondary"
            title="Share Report"
            icon={Share}
            onPress={() => navigation.navigate('RecordReport', { record })}
          />
          <Button
            isCompact
            title="Edit"
            label="Edit assessment"
            icon={Pencil}
            onPress={() => navigation.navigate('SavedResults', { assessmentId: record.id })}
          />
        </Row>
      </Row>
      <ScoreSummary record={record} />
      <Card>
        <AppText variant="chip">{formatCounts(record)}</AppText>
        <NormSummary record={record} />
        {record.notes !== '' && (
          <DefinitionList entries={[{ term: 'Notes', description: record.notes }]} />
        )}
      </Card>
      <NextStepCard record={record} previousRecord={previousRecord} />
    </ScrollContent>
  );
}
