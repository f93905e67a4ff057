import { BulkEditScreen } from './screens/BulkEditScreen';
import { GapsScreen } from './screens/GapsScreen';
import { PricesScreen } from './screens/PricesScreen';
import { RateEditsScreen } from './screens/RateEditsScreen';
import { StayDiscountsScreen } from './screens/StayDiscountsScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const rateRoutes = [
  { name: 'Prices', component: PricesScreen, path: 'prices' },
  { name: 'BulkEdit', component: BulkEditScreen, options: FORM_SCREEN_OPTIONS, path: 'bulk-edit' },
  { name: 'RateEdits', component: RateEditsScreen },
  { name: 'Gaps', component: GapsScreen },
  { name: 'StayDiscounts', component: StayDiscountsScreen, options: FORM_SCREEN_OPTIONS },
].map((route) => ({ ...route, permission: 'manage_rates' }));
