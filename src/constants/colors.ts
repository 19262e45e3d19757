/** `fill` is for shapes only. `text` has a contrast of at least 4.5:1 on `surface`. */
export interface ToneColors {
  text: string;
  surface: string;
  fill: string;
}

export interface ThemeColors {
  isDark: boolean;
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  /** For inputs and chips, which must stand out more than a divider. */
  inputBorder: string;
  /** For neutral shapes, such as the track of a switch. */
  neutralFill: string;
  text: string;
  textSecondary: string;
  textMuted: string;
  accent: string;
  accentText: string;
  accentSurface: string;
  /** For text on `accent`, on a gradient and on a toast. */
  onAccent: string;
  onAccentMuted: string;
  /** For text on an `onAccent` surface. */
  accentOnLight: string;
  toastSurface: string;
  destructiveSurface: string;
  shadow: string;
  independent: ToneColors;
  instructional: ToneColors;
  frustrational: ToneColors;
  error: ToneColors;
  selfCorrection: ToneColors;
}

const LIGHT_ROSE = { text: '#BE123C', surface: '#FFE4E9', fill: '#F2557A' };
const DARK_ROSE = { text: '#FDA4B8', surface: '#451526', fill: '#F56F8F' };

export const LIGHT_COLORS: ThemeColors = {
  isDark: false,
  background: '#F8F7FC',
  surface: '#FFFFFF',
  surfaceMuted: '#EFEDF7',
  border: '#E6E3F0',
  inputBorder: '#DBD7EA',
  neutralFill: '#B9B4CE',
  text: '#1A1A2E',
  textSecondary: '#4A4A68',
  textMuted: '#666682',
  accent: '#6344D4',
  accentText: '#5537C4',
  accentSurface: '#EFEAFF',
  onAccent: '#FFFFFF',
  onAccentMuted: '#DDD5FF',
  accentOnLight: '#5537C4',
  toastSurface: '#241B4D',
  destructiveSurface: '#BE123C',
  shadow: 'rgba(58, 39, 144, 0.07)',
  independent: { text: '#0F7A3D', surface: '#DCFCE7', fill: '#22B566' },
  instructional: { text: '#92540A', surface: '#FEF3C7', fill: '#F5A623' },
  frustrational: LIGHT_ROSE,
  error: LIGHT_ROSE,
  selfCorrection: { text: '#0369A1', surface: '#E0F2FE', fill: '#38A9E8' },
};

export const DARK_COLORS: ThemeColors = {
  isDark: true,
  background: '#100E1C',
  surface: '#1C1930',
  surfaceMuted: '#282443',
  border: '#302B4D',
  inputBorder: '#453F6B',
  neutralFill: '#5A5480',
  text: '#F4F2FF',
  textSecondary: '#C5C1DE',
  textMuted: '#A09BBF',
  accent: '#7254E6',
  accentText: '#B7A6FF',
  accentSurface: '#2B2358',
  onAccent: '#FFFFFF',
  onAccentMuted: '#DDD5FF',
  accentOnLight: '#5537C4',
  toastSurface: '#3A3268',
  destructiveSurface: '#BE123C',
  shadow: 'rgba(0, 0, 0, 0.25)',
  independent: { text: '#6EE7A0', surface: '#12351F', fill: '#34C77B' },
  instructional: { text: '#FCD34D', surface: '#3D2F0C', fill: '#F5B43C' },
  frustrational: DARK_ROSE,
  error: DARK_ROSE,
  selfCorrection: { text: '#7DD3FC', surface: '#0E3048', fill: '#38A9E8' },
};

export const HERO_GRADIENT = ['#1A0F3C', '#3A2790', '#6344D4'] as const;
export const BUTTON_GRADIENT = ['#7558E0', '#5537C4'] as const;
export const HERO_CIRCLE_COLOR = 'rgba(255, 255, 255, 0.07)';
export const HERO_TILE_COLOR = 'rgba(255, 255, 255, 0.16)';
