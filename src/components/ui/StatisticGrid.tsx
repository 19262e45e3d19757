import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';
import type { Statistic } from '@/domain/statistics';
import { useLayout } from '@/hooks/useLayout';

import { AppText, type TextColor } from './AppText';

const TONE_COLORS: Record<NonNullable<Statistic['tone']>, TextColor> = {
  positive: 'independent',
  negative: 'frustrational',
  neutral: 'text',
};

export function StatisticGrid({ statistics }: { statistics: Statistic[] }): ReactElement {
  const styles = useStyles();
  const { isLargeText, isStacked } = useLayout();
  const hasTwoColumns = isLargeText || statistics.length % 3 !== 0;
  return (
    <View style={styles.grid}>
      {statistics.map(({ label, value, tone = 'neutral' }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, hasTwoColumns && styles.halfWidth]}
        >
          <AppText
            variant={isStacked ? 'bodyStrong' : 'statistic'}
            color={TONE_COLORS[tone]}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={2}
          >
            {value}
          </AppText>
          <AppText variant="small" color="textMuted" align="center" maxFontSizeMultiplier={1.7}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingVertical: SPACING.md,
    paddingHorizontal: 2,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  halfWidth: { flexBasis: '45%' },
}));
