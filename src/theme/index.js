import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors } from './colors';
import { viewfinderTheme } from './viewfinderTheme';
import { usePreferencesStore } from '../stores/preferencesStore';

export { radii, shadows, sizes, spacing } from './metrics';
export { fontAssets, fonts, MAX_BAR_FONT_SCALE, MAX_FONT_SCALE, typography } from './typography';

const THEMES = {
  light: { name: 'light', colors: lightColors },
  dark: { name: 'dark', colors: darkColors },
};

const PALETTES = [lightColors, darkColors, viewfinderTheme.colors];

export const ThemeContext = createContext(THEMES.light);

/** Returns the theme that the appearance preference and the system setting select. */
export function usePreferredTheme() {
  const systemScheme = useColorScheme();
  const appearance = usePreferencesStore((state) => state.appearance);
  return THEMES[appearance] ?? THEMES[systemScheme] ?? THEMES.light;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Resolves a colour token (`textMuted`) or a tint name (`amber`) to a foreground colour. */
export function useForegroundColor(name) {
  const { colors } = useTheme();
  return colors.tints[name]?.foreground ?? colors[name];
}

/** Returns a hook that yields the style sheet of `buildStyles(colors)` for the current theme. */
export function createStyles(buildStyles) {
  const styleSheetsByColors = new Map(
    PALETTES.map((colors) => [colors, StyleSheet.create(buildStyles(colors))]),
  );
  return function useStyles() {
    return styleSheetsByColors.get(useTheme().colors);
  };
}
