import { ImportScreen } from './screens/ImportScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const importRoutes = [
  {
    name: 'Import',
    component: ImportScreen,
    options: FORM_SCREEN_OPTIONS,
    path: 'import',
    permission: 'import_reservations',
  },
];
