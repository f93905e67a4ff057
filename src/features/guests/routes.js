import { ContactFormScreen } from './screens/ContactFormScreen';
import { GuestDirectoryScreen } from './screens/GuestDirectoryScreen';
import { GuestFormScreen } from './screens/GuestFormScreen';
import { GuestProfileScreen } from './screens/GuestProfileScreen';
import { PersonalDataScreen } from './screens/PersonalDataScreen';
import { ReturningGuestsScreen } from './screens/ReturningGuestsScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const guestRoutes = [
  { name: 'GuestForm', component: GuestFormScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'GuestDirectory', component: GuestDirectoryScreen, path: 'guests' },
  { name: 'GuestProfile', component: GuestProfileScreen, path: 'guests/:contactId' },
  { name: 'ContactForm', component: ContactFormScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'PersonalData', component: PersonalDataScreen, permission: 'manage_registration' },
  { name: 'ReturningGuests', component: ReturningGuestsScreen, options: FORM_SCREEN_OPTIONS },
].map((route) => ({ permission: 'view_reservations', ...route }));
