export const ROLE_APPEARANCES = {
  staff: { icon: 'account-outline', tint: 'blue' },
  cleaner: { icon: 'broom', tint: 'purple' },
  owner: { icon: 'key-outline', tint: 'green' },
};
