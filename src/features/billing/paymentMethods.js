import { i18n } from '../../i18n';

export const ICONS_BY_METHOD = {
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
  channel: 'web',
  other: 'dots-horizontal',
};

export const PAYMENT_METHODS = Object.keys(ICONS_BY_METHOD);

// A reservation of these `channelKind`s was made with the property itself.
const OWN_CHANNEL_KINDS = ['direct', 'website'];

/** Offers "channel" only if a channel of `channelKind` can pay, or if it is `initialMethod`. */
export function listMethodOptions(channelKind, initialMethod) {
  const offersChannel = !OWN_CHANNEL_KINDS.includes(channelKind) || initialMethod === 'channel';
  return PAYMENT_METHODS.filter((value) => offersChannel || value !== 'channel').map((value) => ({
    value,
    label: i18n.t(`payments.methods.${value}`),
  }));
}
