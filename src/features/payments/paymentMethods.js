export const ICONS_BY_METHOD = {
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
  channel: 'web',
};

export const PAYMENT_METHODS = Object.keys(ICONS_BY_METHOD);
