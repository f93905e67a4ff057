export const STATUS_ICONS = {
  tentative: 'timer-sand',
  confirmed: 'login',
  checked_in: 'bed',
  checked_out: 'check',
  no_show: 'account-off',
};

export const BLOCK_REASON_ICONS = { repair: 'wrench', own_use: 'home-account', other: 'cancel' };

export function getBlockIcon({ reason, channelName }) {
  return channelName ? 'sync' : BLOCK_REASON_ICONS[reason];
}

export const RESTRICTION_ICONS = {
  closed: 'lock-outline',
  minStay: 'weather-night',
  closedToArrival: 'arrow-collapse-right',
  closedToDeparture: 'arrow-expand-right',
};
