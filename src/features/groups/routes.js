import { GroupPaymentScreen } from './screens/GroupPaymentScreen';
import { GroupScreen } from './screens/GroupScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const groupRoutes = [
  { name: 'Group', component: GroupScreen },
  { name: 'GroupPayment', component: GroupPaymentScreen, options: FORM_SCREEN_OPTIONS },
];
