import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import { useColors } from '@/context/theme';

import { getTextColor, type TextColor } from './AppText';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: TextColor;
  size?: number;
}

/** An icon is decorative: the text or the control that it belongs to has the label. */
export const Icon = memo(function Icon({
  glyph: Glyph,
  color = 'text',
  size = 20,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <Glyph aria-hidden size={size} color={getTextColor(colors, color)} style={{ flexShrink: 0 }} />
  );
});
