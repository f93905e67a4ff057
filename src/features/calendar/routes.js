import { BlockFormScreen } from './screens/BlockFormScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const calendarRoutes = [
  {
    name: 'BlockForm',
    component: BlockFormScreen,
    options: FORM_SCREEN_OPTIONS,
    permission: 'manage_blocks',
  },
];
