import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import {
  compareWithNorms,
  formatPercentileBand,
  NORMS_SHORT_CITATION,
} from '@/domain/fluencyNorms';
import type { AssessmentInput } from '@/domain/types';

export function NormSummary({ record }: { record: AssessmentInput }): ReactElement {
  const norms = compareWithNorms(record);
  if (norms.band === null) {
    return (
      <AppText variant="caption" color="textMuted">
        {`No percentile. ${norms.reason}`}
      </AppText>
    );
  }
  return (
    <Row accessible gap="md" style={styles.row}>
      <IconTile icon={Gauge} />
      <Column isFlexible>
        <AppText variant="bodyStrong">{formatPercentileBand(norms.band)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {norms.medianText}
        </AppText>
        {norms.advice !== null && (
          <AppText variant="caption" color="textSecondary">
            {norms.advice}
          </AppText>
        )}
        <AppText variant="small" color="textMuted">
          {`Norms: ${NORMS_SHORT_CITATION}`}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
