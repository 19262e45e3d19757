import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@/constants/colors';
import { useSettingsStore } from '@/stores/settingsStore';

const ThemeContext = createContext(LIGHT_COLORS);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme();
  const theme = useSettingsStore((settings) => settings.theme);
  const scheme = theme === 'system' ? systemScheme : theme;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS}>{children}</ThemeContext>
  );
}

export function useColors(): ThemeColors {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that depends on the theme. Each theme's sheet is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByColors = new Map<ThemeColors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  };
}
