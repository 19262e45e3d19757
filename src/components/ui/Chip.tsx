import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';
import { useLayout } from '@/hooks/useLayout';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface ChipProps {
  title: string;
  /** A second line, or with `isInline` a suffix on the same line. */
  detail?: string;
  isInline?: boolean;
  /** What VoiceOver reads, if the text alone is ambiguous. */
  label?: string;
  icon?: IconGlyph;
  /** Undefined for a chip that is a button, not a choice. */
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({
  title,
  detail,
  isInline,
  label,
  icon,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const lineLimit = isLargeText ? undefined : 1;
  const isSameLine = isInline && !isLargeText;
  const color = isSelected ? 'onAccent' : 'text';
  const detailText = detail ? (
    <AppText
      variant="small"
      color={isSelected ? 'onAccent' : 'textMuted'}
      numberOfLines={lineLimit}
    >
      {detail}
    </AppText>
  ) : null;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      label={label ?? [title, detail].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon glyph={icon} color={isSelected ? 'onAccent' : 'accentText'} size={16} />}
      <Column style={styles.text}>
        <AppText variant="chip" color={color} numberOfLines={lineLimit}>
          {title}
        </AppText>
        {!isSameLine && detailText}
      </Column>
      {isSameLine && detailText}
    </Touchable>
  );
}

/** A row of chips that scrolls horizontally and extends to the edges of a padded screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView horizontal {...CHIP_SCROLL_PROPS}>
      {children}
    </ScrollView>
  );
}

const scrollStyles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});

export const CHIP_SCROLL_PROPS = {
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
  style: scrollStyles.scroll,
  contentContainerStyle: scrollStyles.content,
} as const;

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  text: { flexShrink: 1 },
}));
