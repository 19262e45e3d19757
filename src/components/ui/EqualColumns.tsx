import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useLayout } from '@/hooks/useLayout';

/** Gives each child an equal share of a row, or a row of its own for large text. */
export function EqualColumns({ children }: { children: ReactNode }): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={!isLargeText && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  stack: { gap: SPACING.sm },
  column: { flex: 1, minWidth: 0 },
});
