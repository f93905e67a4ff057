export const TILES_BY_LAYOUT = {
  booking: { icon: 'bed-outline', tint: 'blue' },
  airbnb: { icon: 'home-outline', tint: 'purple' },
  spreadsheet: { icon: 'table', tint: 'green' },
  keyrack: { icon: 'key-outline', tint: 'amber' },
};
