import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  useCallback,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  MAX_FORM_WIDTH,
  MOTION_DURATION_MS,
  RADIUS,
  SCREEN_PADDING,
  SPACING,
} from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { NativeInputContext, type NativeInput } from './Input';
import { Column, Row } from './Stack';

export type SheetHandle = BottomSheet;

const MAX_SHEET_HEIGHT = 790;
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS + 50 };
const SHEET_INPUT = { component: BottomSheetTextInput as NativeInput };

interface SheetProps {
  sheetRef: RefObject<SheetHandle | null>;
  title: string;
  /** If true, only the Close button closes the sheet, so that a stray swipe loses no text. */
  isLocked: boolean;
  footer: ReactNode;
  children: ReactNode;
  onRequestClose(): void;
  /** Called when the sheet has left the screen. The parent then unmounts it. */
  onClosed(): void;
}

// The library's background and handle are accessibility elements that serve no purpose here.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetGrabber(): ReactElement {
  const styles = useStyles();
  return <View style={styles.grabber} />;
}

/** Opens when it mounts. Mount a new instance for each opening. */
export function Sheet({
  sheetRef,
  title,
  isLocked,
  footer,
  children,
  onRequestClose,
  onClosed,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const { viewportRef, contentRef } = useFocusedInputScroll((y) =>
    scrollRef.current?.scrollTo({ y }),
  );
  const topInset = insets.top + SPACING.sm;

  const snapPoints = useMemo(
    () => [Math.min(MAX_SHEET_HEIGHT, height - topInset)],
    [height, topInset],
  );

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isLocked ? 'none' : 'close'}
      />
    ),
    [isLocked],
  );

  return (
    <View
      role="dialog"
      aria-label={title}
      accessibilityViewIsModal
      onAccessibilityEscape={onRequestClose}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={snapPoints}
        topInset={topInset}
        enableDynamicSizing={false}
        enablePanDownToClose={!isLocked}
        enableContentPanningGesture={false}
        keyboardBehavior="extend"
        keyboardBlurBehavior="restore"
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetGrabber}
        style={{ marginHorizontal: Math.max(0, (width - MAX_FORM_WIDTH) / 2) }}
        onClose={onClosed}
      >
        <NativeInputContext value={SHEET_INPUT}>
          <Row style={styles.header}>
            <Column isFlexible>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
            </Column>
            <IconButton label="Close" icon={X} onPress={onRequestClose} />
          </Row>
          <View ref={viewportRef} style={styles.viewport}>
            <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
              <View ref={contentRef} style={styles.content}>
                {children}
              </View>
            </BottomSheetScrollView>
          </View>
          <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
            {footer}
          </View>
        </NativeInputContext>
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  grabber: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.neutralFill,
  },
  header: { paddingLeft: SCREEN_PADDING, paddingRight: SPACING.xs },
  viewport: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.md },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.sm },
}));
