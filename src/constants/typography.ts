export type FontWeight = '400' | '500' | '600' | '700';

const FONT_FAMILIES: Record<FontWeight, string> = {
  '400': 'Poppins_400Regular',
  '500': 'Poppins_500Medium',
  '600': 'Poppins_600SemiBold',
  '700': 'Poppins_700Bold',
};

export interface TextVariantStyle {
  fontSize: number;
  weight: FontWeight;
  /** The limit for Dynamic Type, for text that is already large or sits in a fixed bar. */
  maxScale?: number;
}

const VARIANTS = {
  screenTitle: { fontSize: 28, weight: '700', maxScale: 1.4 },
  title: { fontSize: 22, weight: '700', maxScale: 1.5 },
  compactTitle: { fontSize: 18, weight: '700', maxScale: 1.5 },
  statistic: { fontSize: 19, weight: '700' },
  section: { fontSize: 17, weight: '600' },
  button: { fontSize: 16, weight: '600', maxScale: 1.6 },
  input: { fontSize: 16, weight: '400' },
  body: { fontSize: 15, weight: '400' },
  bodyStrong: { fontSize: 15, weight: '600' },
  chip: { fontSize: 14, weight: '500' },
  label: { fontSize: 13, weight: '500' },
  caption: { fontSize: 13, weight: '400' },
  small: { fontSize: 12, weight: '400' },
  badge: { fontSize: 12, weight: '600' },
  tab: { fontSize: 11, weight: '600', maxScale: 1.3 },
  score: { fontSize: 56, weight: '700', maxScale: 1.1 },
  liveCount: { fontSize: 84, weight: '700', maxScale: 1 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof VARIANTS;
export const TEXT_VARIANTS: Record<TextVariant, TextVariantStyle> = VARIANTS;

/** Poppins's ascent plus descent. A smaller line height clips glyphs. */
export const LINE_HEIGHT_RATIO = 1.4;

const LETTER_MISSING_FROM_POPPINS =
  /(?![\u0000-\u017F\u0218-\u021B\u0900-\u097F])[\p{L}\p{Mn}](?<!\uFE0F)/u;

/** Uses the system font for all of `text` if Poppins lacks a letter, so that a name has one face. */
export function getFontStyle(
  weight: FontWeight,
  text: string,
): { fontFamily: string; fontWeight?: FontWeight } {
  return LETTER_MISSING_FROM_POPPINS.test(text)
    ? { fontFamily: 'System', fontWeight: weight }
    : { fontFamily: FONT_FAMILIES[weight] };
}

const LONG_NAME_LENGTH = 14;

/** Returns the variant for a student's name as a heading. */
export function getNameVariant(name: string): TextVariant {
  return name.length > LONG_NAME_LENGTH ? 'compactTitle' : 'title';
}
