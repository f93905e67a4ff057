export const ROLE_APPEARANCES = {
  staff: { icon: 'account-outline', tint: 'blue' },
  owner: { icon: 'key-outline', tint: 'green' },
};
