import { GuestSettingsScreen } from './screens/GuestSettingsScreen';

export const settingsRoutes = [
  {
    name: 'GuestSettings',
    component: GuestSettingsScreen,
    path: 'guest-settings',
    permission: 'manage_property',
  },
];
