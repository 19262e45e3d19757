import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';
import { useLayout } from '@/hooks/useLayout';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  title: string;
  /** What VoiceOver reads, if `title` alone is ambiguous. */
  label?: string;
}

export function createSegmentOptions<Value extends string>(
  values: readonly Value[],
  titles: Record<Value, string>,
): SegmentOption<Value>[] {
  return values.map((value) => ({ value, title: titles[value] }));
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  /** No segment is selected if no option has this value. */
  value: Value | undefined;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { isStacked, isLargeText } = useLayout();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.title}
            role="radio"
            label={option.label ?? option.title}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isStacked && styles.stackedSegment]}
          >
            <View
              style={[
                styles.thumb,
                isLargeText && styles.paddedThumb,
                isSelected && styles.selectedThumb,
              ]}
            >
              <AppText
                variant="label"
                weight="600"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                align="center"
              >
                {option.title}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    padding: 3,
  },
  // Seven grades then wrap as four and three, not six and one.
  stackedSegment: { minWidth: '24%' },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',

    borderRadius: RADIUS.input - 3,
  },
  paddedThumb: { paddingHorizontal: SPACING.sm },
  selectedThumb: { backgroundColor: colors.accent },
}));
