import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/layout';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[gap && gapStyles[gap], isFlexible && styles.flexible, style]} />;
}

interface RowProps extends StackProps {
  /** Moves a child that does not fit to a new line. */
  isWrapping?: boolean;
  /** Puts the free space between the children. */
  isJustified?: boolean;
}

export function Row({
  gap = 'sm',
  isWrapping,
  isJustified,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.row, isWrapping && styles.wrapping, isJustified && styles.justified, style]}
    />
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(SPACING).map(([name, size]) => [name, { rowGap: size, columnGap: size }]),
  ),
);

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  justified: { justifyContent: 'space-between' },
});
