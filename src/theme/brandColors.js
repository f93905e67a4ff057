/** The colours that an owner is offered for guest pages. White text is readable on each. */
export const BRAND_COLORS = {
  lake: '#17455c',
  sky: '#1d5fb8',
  teal: '#0f6b6b',
  forest: '#2f5d3a',
  olive: '#5f6316',
  terracotta: '#a8431f',
  wine: '#7b1e3a',
  plum: '#5b3a8c',
  walnut: '#5c4230',
  slate: '#2f3640',
};
