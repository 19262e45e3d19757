import { LinearGradient } from 'expo-linear-gradient';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { BUTTON_GRADIENT } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles, useColors } from '@/context/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconGlyph } from './Icon';

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message: string;
  /** The buttons that lead out of the state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.halo}>
        <LinearGradient
          colors={BUTTON_GRADIENT}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.tile}
        >
          <Icon glyph={icon} color="onAccent" size={34} />
        </LinearGradient>
      </View>
      <AppText role="heading" variant="statistic" weight="600" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

interface PendingStateProps {
  /** What is being read, for example "students". */
  subject: string;
  query: { isError: boolean; refetch(): unknown };
}

/** Shown instead of a query's data: a spinner, or the read error with Retry. */
export function PendingState({ subject, query }: PendingStateProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  if (query.isError) {
    return (
      <EmptyState
        icon={DatabaseZap}
        title={`Couldn't load ${subject}`}
        message="Nothing was changed or deleted."
      >
        <Button title="Retry" icon={RotateCw} onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.container}>
      <ActivityIndicator
        accessible
        accessibilityLabel={`Loading ${subject}`}
        size="large"
        color={colors.accent}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xxl,
    paddingHorizontal: SPACING.sm,
  },
  halo: {
    width: 128,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSurface,
  },
  tile: {
    width: 74,
    height: 74,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.hero,
  },
  message: { maxWidth: 340 },
  actions: { width: '100%', maxWidth: 280, gap: SPACING.sm, marginTop: SPACING.md },
}));
