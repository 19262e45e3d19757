import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/context/theme';
import { INDEPENDENT_THRESHOLD, INSTRUCTIONAL_THRESHOLD } from '@/domain/scoring';

const MIN_ACCURACY = 80;
const THUMB_SIZE = 18;
const LABEL_WIDTH = 48;

const SEGMENTS = [
  { level: 'frustrational', span: INSTRUCTIONAL_THRESHOLD - MIN_ACCURACY },
  { level: 'instructional', span: INDEPENDENT_THRESHOLD - INSTRUCTIONAL_THRESHOLD },
  { level: 'independent', span: 100 - INDEPENDENT_THRESHOLD },
] as const;

function getOffset(accuracy: number): DimensionValue {
  return `${(Math.max(0, accuracy - MIN_ACCURACY) * 100) / (100 - MIN_ACCURACY)}%`;
}

/** Decorative: the score card states the accuracy and the level in words. */
export function AccuracyScale({ accuracy }: { accuracy: number }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.scale}>
      <View style={styles.track}>
        {SEGMENTS.map(({ level, span }) => (
          <View
            key={level}
            style={[styles.segment, { flex: span, backgroundColor: colors[level].fill }]}
          />
        ))}
        <View style={[styles.thumb, { left: getOffset(accuracy) }]} />
      </View>
      <View style={styles.labels}>
        {[MIN_ACCURACY, INSTRUCTIONAL_THRESHOLD, INDEPENDENT_THRESHOLD, 100].map((value) => (
          <AppText
            key={value}
            variant="small"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={[styles.label, { left: getOffset(value) }]}
          >
            {value === MIN_ACCURACY ? `≤${value}` : value}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scale: { alignSelf: 'stretch', marginHorizontal: THUMB_SIZE / 2, gap: 2 },
  track: { height: THUMB_SIZE, flexDirection: 'row', alignItems: 'center', gap: 3 },
  segment: { height: 8, borderRadius: RADIUS.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  labels: { height: 17 },
  label: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
}));
