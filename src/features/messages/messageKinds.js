/** The kinds that have a template, in the order of a stay, with their icons. */
export const TEMPLATE_ICONS = {
  offer: 'tag-outline',
  confirmation: 'calendar-check-outline',
  deposit: 'bank-outline',
  check_in_link: 'link-variant',
  arrival: 'map-marker-outline',
  thanks: 'heart-outline',
};

export function joinParts(parts) {
  return parts.map(({ text }) => text).join('');
}
