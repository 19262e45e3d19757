import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FORM_WIDTH, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';

import { AppText } from './AppText';

export const contentStyles = StyleSheet.create({
  padded: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.sm,
    // Clears the home indicator on a screen that has no bar at its lower edge.
    paddingBottom: 40,
  },
  bounded: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
  spaced: { gap: SPACING.md },
});

/** The root of a tab. It starts under the status bar, and the tab bar is its lower edge. */
export function TabScreen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

/** The title and controls of a tab, which stay in place while its list scrolls. */
export function PinnedHeader({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[contentStyles.bounded, styles.pinnedHeader]}>{children}</View>;
}

/** A bar of buttons at the lower edge of a screen. */
export function ActionBar({
  children,
  hasBottomInset = true,
}: {
  children: ReactNode;
  hasBottomInset?: boolean;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.actionBar,
        { paddingBottom: Math.max(hasBottomInset ? insets.bottom : 0, SPACING.md) },
      ]}
    >
      <View style={[contentStyles.bounded, styles.actions]}>{children}</View>
    </View>
  );
}

/** Says, in an action bar, what the disabled button is waiting for. */
export function ActionHint({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="label" color="textSecondary" align="center">
      {text}
    </AppText>
  );
}

interface StackScreenProps {
  header: ReactNode;
  /** The content of the action bar, which stays above the keyboard. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The root of a pushed screen. */
export function StackScreen({ header, actions, children }: StackScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // The keyboard covers the bottom inset, so the offset removes that much of the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-Math.max(0, insets.bottom - SPACING.md)}
      style={styles.screen}
    >
      {header}
      <View style={styles.body}>{children}</View>
      {actions ? <ActionBar>{actions}</ActionBar> : null}
    </KeyboardAvoidingView>
  );
}

interface ScrollContentProps extends Pick<ScrollViewProps, 'onScroll'> {
  /** Scrolls with the cards, above them and at the full width. */
  banner?: ReactNode;
  children: ReactNode;
}

/** A scrolling column of cards, no wider than a form. */
export function ScrollContent({ banner, onScroll, children }: ScrollContentProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const { viewportRef, contentRef } = useFocusedInputScroll((y) =>
    scrollRef.current?.scrollTo({ y }),
  );
  return (
    <View ref={viewportRef} style={styles.body}>
      <ScrollView
        ref={scrollRef}
        onScroll={onScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.scrollContent}
      >
        {banner}
        <View
          ref={contentRef}
          style={[contentStyles.padded, contentStyles.bounded, contentStyles.spaced]}
        >
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  pinnedHeader: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  scrollContent: { flexGrow: 1 },
  actionBar: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  actions: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
}));
