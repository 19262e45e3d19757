import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ThemeColors } from '@/constants/colors';
import {
  getFontStyle,
  LINE_HEIGHT_RATIO,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '@/constants/typography';
import { useColors } from '@/context/theme';

export type TextColor =
  | 'text'
  | 'textSecondary'
  | 'textMuted'
  | 'accentText'
  | 'accentOnLight'
  | 'onAccent'
  | 'onAccentMuted'
  | 'independent'
  | 'instructional'
  | 'frustrational'
  | 'error'
  | 'selfCorrection';

export function getTextColor(colors: ThemeColors, color: TextColor): string {
  const value = colors[color];
  return typeof value === 'string' ? value : value.text;
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align = 'left',
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  const { fontSize, weight: variantWeight, maxScale } = TEXT_VARIANTS[variant];
  const textStyle = {
    ...getFontStyle(
      weight ?? variantWeight,
      typeof props.children === 'string' ? props.children : '',
    ),
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
    color: getTextColor(colors, color),
    textAlign: align,
  };
  return <Text maxFontSizeMultiplier={maxScale} {...props} style={[textStyle, style]} />;
}
