export const STATUS_STYLES = {
  confirmed: { tint: 'blue' },
  checked_in: { tint: 'green', icon: 'bed' },
  checked_out: { tint: 'grey', icon: 'check' },
  tentative: { tint: 'blue', icon: 'timer-sand', isHatched: true },
  no_show: { tint: 'amber', icon: 'account-off' },
};

export const BLOCK_REASON_ICONS = { repair: 'wrench', own_use: 'home-account', other: 'cancel' };

export const RESTRICTION_ICONS = {
  closed: 'lock-outline',
  closedToArrival: 'arrow-collapse-right',
  closedToDeparture: 'arrow-expand-right',
};

export const PIN_ICON = 'pin';
export const OVERDUE_ICON = 'clock-alert-outline';
