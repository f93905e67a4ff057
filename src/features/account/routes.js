import { AccountScreen } from './screens/AccountScreen';
import { ChangeEmailScreen } from './screens/ChangeEmailScreen';
import { ChangeNameScreen } from './screens/ChangeNameScreen';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const accountRoutes = [
  { name: 'Account', component: AccountScreen, path: 'account' },
  { name: 'ChangeName', component: ChangeNameScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'ChangeEmail', component: ChangeEmailScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'ChangePassword', component: ChangePasswordScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'DeleteAccount', component: DeleteAccountScreen, options: FORM_SCREEN_OPTIONS },
];
