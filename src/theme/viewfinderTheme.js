import { darkColors, lightColors } from './colors';

const { camera, tints } = darkColors;

/** Text and icon colours above the camera's picture, which is dimmed in both themes. */
export const viewfinderTheme = {
  name: 'light',
  colors: {
    ...lightColors,
    text: camera.text,
    textSecondary: camera.textSecondary,
    tints,
  },
};
