import { i18n } from '../../i18n';

export const ICONS_BY_METHOD = {
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
  channel: 'web',
  other: 'dots-horizontal',
};

export const PAYMENT_METHODS = Object.keys(ICONS_BY_METHOD);

export function listMethodOptions() {
  return PAYMENT_METHODS.map((value) => ({ value, label: i18n.t(`payments.methods.${value}`) }));
}
