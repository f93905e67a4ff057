import { DarkTheme, DefaultTheme } from '@react-navigation/native';

import { darkColors, lightColors } from './colors';

function buildNavigationTheme(baseTheme, { primary, background, surface, text, border }) {
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary, background, card: surface, text, border },
  };
}

export const navigationThemes = {
  light: buildNavigationTheme(DefaultTheme, lightColors),
  dark: buildNavigationTheme(DarkTheme, darkColors),
};
