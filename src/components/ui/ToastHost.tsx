import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, RADIUS, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';
import { dismissToast, useToastStore, type Toast } from '@/stores/toastStore';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

const MAX_VISIBLE_COUNT = 3;
const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 10_000;
/** Clears the tab bar and an action bar. */
const BOTTOM_OFFSET = 78;

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const { id, message, isError, undo } = toast;
  const offset = useSharedValue(16);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    AccessibilityInfo.announceForAccessibility(undo ? `${message}. Undo is available.` : message);
    const timer = setTimeout(
      () => dismissToast(id),
      isError || undo ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [id, message, isError, undo, offset]);

  return (
    // A toast without a button lets touches through, so that it never takes a mark in a session.
    <Animated.View
      style={[styles.toast, isError && styles.errorToast, !undo && styles.inert, animatedStyle]}
    >
      {isError && <Icon glyph={CircleAlert} color="onAccent" />}
      <AppText
        role={isError ? 'alert' : undefined}
        variant="chip"
        color="onAccent"
        numberOfLines={isError ? undefined : 2}
        style={styles.message}
      >
        {message}
      </AppText>
      {undo && (
        <TextButton
          title="Undo"
          label={`Undo: ${message}`}
          color="onAccent"
          onPress={() => {
            dismissToast(id);
            undo.run();
          }}
        />
      )}
    </Animated.View>
  );
}

/** A toast that is not visible yet starts its timeout only when a newer one has gone. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toasts = useToastStore((state) => state.toasts);
  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      {toasts.slice(-MAX_VISIBLE_COUNT).map((toast) => (
        <ToastView key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.toastSurface,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  errorToast: { backgroundColor: colors.destructiveSurface },
  inert: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
