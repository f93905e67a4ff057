import { i18n } from '../../i18n';
import { formatMoney } from '../../utils/numberFormats';

export const PRICING_UNITS = ['per_item', 'per_stay', 'per_night', 'per_guest', 'per_guest_night'];
export const PER_GUEST_UNITS = ['per_guest', 'per_guest_night'];
export const CATEGORIES = ['food', 'cleaning', 'other', 'local_tax'];

/** The icon set's name for each ExtraIcon. */
export const ICON_NAMES = {
  tag: 'tag-outline',
  breakfast: 'coffee-outline',
  meal: 'silverware-fork-knife',
  drink: 'glass-wine',
  cleaning: 'broom',
  laundry: 'washing-machine',
  bed: 'bed-single-outline',
  pet: 'paw-outline',
  parking: 'parking',
  transfer: 'car-outline',
  bike: 'bike',
  boat: 'sail-boat',
  wellness: 'spa-outline',
  clock: 'clock-outline',
  tax: 'bank-outline',
};

/** Starting values for ExtraFormScreen. The name of each is `extras.icons.<icon>`. */
export const COMMON_EXTRAS = [
  { icon: 'breakfast', pricingUnit: 'per_guest_night', category: 'food' },
  { icon: 'cleaning', pricingUnit: 'per_stay', category: 'cleaning', isAutomatic: true },
  { icon: 'tax', pricingUnit: 'per_guest_night', category: 'local_tax', isAutomatic: true },
  { icon: 'pet', pricingUnit: 'per_night' },
  { icon: 'parking', pricingUnit: 'per_night' },
  { icon: 'bed', pricingUnit: 'per_night' },
  { icon: 'clock', pricingUnit: 'per_stay' },
];

export function getExtraIconName(icon) {
  return ICON_NAMES[icon] ?? ICON_NAMES.tag;
}

/** Returns "€12.00 per guest and night". */
export function describeExtraPrice(price, pricingUnit, currency) {
  return i18n.t(`extras.prices.${pricingUnit}`, { price: formatMoney(price, currency) });
}
