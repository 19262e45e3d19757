import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/theme';
import { useLayout } from '@/hooks/useLayout';

import { AppText, type TextColor } from './AppText';
import { Column } from './Stack';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  title: string;
  subtitle?: string;
  titleColor?: TextColor;
  leading?: ReactNode;
  /** Beside the text, or under it for large text or a narrow window. */
  detail?: ReactNode;
  /** Always beside the text. */
  trailing?: ReactNode;
  /** The text equivalent of `detail`, for VoiceOver. */
  detailLabel?: string;
  /** Keeps the title to two lines and the subtitle to one, at normal text sizes. */
  isTruncated?: boolean;
  isSelected?: boolean;
  onPress?(): void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    titleColor,
    leading,
    detail,
    trailing,
    detailLabel,
    isTruncated,
    isSelected,
    onPress,
    ...accessibilityProps
  } = props;
  const styles = useStyles();
  const { isStacked, isLargeText } = useLayout();
  const hasLineLimit = isTruncated && !isLargeText;
  const content = (
    <>
      {!isLargeText && leading}
      <Column isFlexible>
        <AppText
          variant="bodyStrong"
          color={titleColor}
          numberOfLines={hasLineLimit ? 2 : undefined}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted" numberOfLines={hasLineLimit ? 1 : undefined}>
            {subtitle}
          </AppText>
        ) : null}
        {isStacked && detail ? <View style={styles.stackedDetail}>{detail}</View> : null}
      </Column>
      {!isStacked && detail}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...accessibilityProps}
      label={[title, subtitle, detailLabel].filter(Boolean).join(', ')}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  selected: { backgroundColor: colors.accentSurface },
  stackedDetail: { alignItems: 'flex-start', marginTop: SPACING.xs },
}));
