import { useWindowDimensions } from 'react-native';

import { WIDE_WINDOW_WIDTH } from '@/constants/layout';

const LARGE_TEXT_FONT_SCALE = 1.3;
const NARROW_WINDOW_WIDTH = 360;

export interface Layout {
  /** A list and its detail fit side by side. */
  isWide: boolean;
  isLargeText: boolean;
  /** Content that normally shares a row must stack, for large text or a narrow window. */
  isStacked: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = fontScale >= LARGE_TEXT_FONT_SCALE;
  return {
    isWide: width >= WIDE_WINDOW_WIDTH,
    isLargeText,
    isStacked: isLargeText || width < NARROW_WINDOW_WIDTH,
  };
}
