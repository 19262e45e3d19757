import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Stack';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';
import type { ChartSeries } from '@/domain/chartSeries';

export function ChartLegend({ legend }: Pick<ChartSeries, 'legend'>): ReactElement {
  const styles = useStyles();
  const symbols = {
    filled: <View style={[styles.dot, styles.filledDot]} />,
    hollow: <View style={styles.dot} />,
    dashed: (
      <View style={styles.dashes}>
        <View style={styles.dash} />
        <View style={styles.dash} />
      </View>
    ),
    letter: <AppText variant="badge">A</AppText>,
  };
  return (
    <Row aria-hidden isWrapping style={styles.legend}>
      {legend.map(({ symbol, label }) => (
        <Row key={symbol} gap="xs" style={styles.shrinking}>
          {symbols[symbol]}
          <AppText variant="small" color="textMuted" style={styles.shrinking}>
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: { columnGap: SPACING.md, rowGap: 0 },
  shrinking: { flexShrink: 1 },
  dot: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.accentText,
  },
  filledDot: { backgroundColor: colors.accentText },
  dashes: { flexDirection: 'row', gap: 2 },
  dash: { width: 4, height: 1.5, backgroundColor: colors.textMuted },
}));
