import { ExtraFormScreen } from './screens/ExtraFormScreen';
import { ExtrasScreen } from './screens/ExtrasScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const extraRoutes = [
  { name: 'Extras', component: ExtrasScreen },
  { name: 'ExtraForm', component: ExtraFormScreen, options: FORM_SCREEN_OPTIONS },
].map((route) => ({ ...route, permission: 'manage_rates' }));
