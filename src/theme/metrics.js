export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { control: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, input: 48, button: 50 };

export const shadows = {
  card: '0 1px 2px rgba(17, 24, 39, 0.06)',
  floating: '0 6px 16px rgba(3, 7, 18, 0.25)',
};
