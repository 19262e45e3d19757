import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

interface CardCellProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One row of a card that a virtualized list draws row by row. */
export function CardCell({ index, count, children }: CardCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.cell, index === 0 && styles.firstCell, index === count - 1 && styles.lastCell]}
    >
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function CardList({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {rows.map((row, index) => (
        <CardCell key={row.key} index={index} count={rows.length}>
          {row}
        </CardCell>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  cell: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
}));
