import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';

import { contentStyles } from './Screen';

interface ContentListProps<Item> extends FlatListProps<Item> {
  /** Cards above the rows. */
  header?: ReactNode;
  /** Uses the full width instead of a form's. */
  isFullWidth?: boolean;
}

/** The virtualized counterpart of `ScrollContent`. */
export function ContentList<Item>({
  header,
  isFullWidth,
  ...props
}: ContentListProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  const { viewportRef, contentRef } = useFocusedInputScroll((offset) =>
    listRef.current?.scrollToOffset({ offset }),
  );
  return (
    <View ref={viewportRef} style={styles.viewport}>
      <FlatList
        ref={listRef}
        innerViewRef={contentRef as RefObject<View>}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={7}
        contentContainerStyle={[contentStyles.padded, !isFullWidth && contentStyles.bounded]}
        ListHeaderComponent={
          header ? <View style={[contentStyles.spaced, styles.header]}>{header}</View> : null
        }
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 }, header: { marginBottom: SPACING.md } });
