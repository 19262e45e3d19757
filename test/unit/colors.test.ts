import {
  BUTTON_GRADIENT,
  DARK_COLORS,
  HERO_GRADIENT,
  LIGHT_COLORS,
  type ThemeColors,
} from '@/constants/colors';

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [first, second].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function combineColors(textColors: readonly string[], backgrounds: readonly string[]) {
  return textColors.flatMap((text) => backgrounds.map((background) => [text, background] as const));
}

function listColorPairs(colors: ThemeColors) {
  const surfaces = [colors.background, colors.surface, colors.surfaceMuted, colors.accentSurface];
  const tones = [
    colors.independent,
    colors.instructional,
    colors.frustrational,
    colors.error,
    colors.selfCorrection,
  ];
  return [
    ...combineColors(
      [colors.text, colors.textSecondary, colors.textMuted, colors.accentText],
      surfaces,
    ),
    ...tones.flatMap((tone) => combineColors([tone.text], [tone.surface, ...surfaces])),
    ...combineColors(
      [colors.text, colors.textSecondary, colors.accentText],
      [colors.instructional.surface],
    ),
    ...combineColors(
      [colors.onAccent],
      [colors.accent, colors.toastSurface, colors.destructiveSurface, ...BUTTON_GRADIENT],
    ),
    ...combineColors([colors.onAccent, colors.onAccentMuted], HERO_GRADIENT),
    ...combineColors([colors.accentOnLight], [colors.onAccent]),
  ];
}

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])(
  'every text and background pair of the %s theme has a contrast of at least 4.5',
  (_name, colors) => {
    expect(
      listColorPairs(colors).filter(
        ([text, background]) => getContrastRatio(text, background) < 4.5,
      ),
    ).toEqual([]);
  },
);
