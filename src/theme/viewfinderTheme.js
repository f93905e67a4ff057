import { darkColors, lightColors } from './colors';

const { camera, tints } = darkColors;

/** For controls above the camera's picture, which is dimmed in both themes. */
export const viewfinderTheme = {
  name: 'light',
  colors: {
    ...lightColors,
    text: camera.text,
    textSecondary: camera.textSecondary,
    tints: { ...tints, grey: { ...tints.grey, background: camera.control } },
  },
};
