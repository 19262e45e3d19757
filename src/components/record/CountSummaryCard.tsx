import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { TextButton } from '@/components/ui/TextButton';
import { formatCounts } from '@/domain/recordText';
import type { AssessmentInput } from '@/domain/types';

interface CountSummaryCardProps {
  record: AssessmentInput;
  onEdit(): void;
  onEditWordsRead(): void;
}

export function CountSummaryCard({
  record,
  onEdit,
  onEditWordsRead,
}: CountSummaryCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="chip">{formatCounts(record)}</AppText>
      <Row isWrapping isJustified>
        <TextButton
          title={record.passageWordCount === null ? 'Stopped early?' : 'Change words read'}
          onPress={onEditWordsRead}
        />
        <TextButton title="Edit details" icon={Pencil} onPress={onEdit} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: 2 } });
