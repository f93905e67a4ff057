import { BulkEditScreen } from './screens/BulkEditScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const rateRoutes = [
  {
    name: 'BulkEdit',
    component: BulkEditScreen,
    options: FORM_SCREEN_OPTIONS,
    path: 'bulk-edit',
    permission: 'manage_rates',
  },
];
