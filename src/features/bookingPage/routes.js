import { BookingPageScreen } from './screens/BookingPageScreen';
import { BookingRulesScreen } from './screens/BookingRulesScreen';
import { ListingFormScreen } from './screens/ListingFormScreen';
import { ListingsScreen } from './screens/ListingsScreen';
import { PageContentScreen } from './screens/PageContentScreen';
import { PageExtrasScreen } from './screens/PageExtrasScreen';
import { SellerDetailsScreen } from './screens/SellerDetailsScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const bookingPageRoutes = [
  { name: 'BookingPage', component: BookingPageScreen },
  { name: 'Listings', component: ListingsScreen },
  { name: 'BookingRules', component: BookingRulesScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'ListingForm', component: ListingFormScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'PageContent', component: PageContentScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'PageExtras', component: PageExtrasScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'SellerDetails', component: SellerDetailsScreen, options: FORM_SCREEN_OPTIONS },
].map((route) => ({ ...route, permission: 'manage_property' }));
