import { GuestFormScreen } from './screens/GuestFormScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const guestRoutes = [
  { name: 'GuestForm', component: GuestFormScreen, options: FORM_SCREEN_OPTIONS },
];
