// A route is `{ name, component, options?, path?, permission? }`.
import { accountRoutes } from '../features/account/routes';
import { authRoutes } from '../features/auth/routes';
import { billingRoutes } from '../features/billing/routes';
import { bookingPageRoutes } from '../features/bookingPage/routes';
import { calendarRoutes } from '../features/calendar/routes';
import { channelRoutes } from '../features/channels/routes';
import { cleaningRoutes } from '../features/cleaning/routes';
import { dashboardRoutes } from '../features/dashboard/routes';
import { extraRoutes } from '../features/extras/routes';
import { feedRoutes } from '../features/feeds/routes';
import { groupRoutes } from '../features/groups/routes';
import { guestPageRoutes } from '../features/guestPage/routes';
import { guestRoutes } from '../features/guests/routes';
import { importRoutes } from '../features/imports/routes';
import { messageRoutes } from '../features/messages/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { propertySettingsRoutes } from '../features/properties/routes';
import { PropertySetupScreen } from '../features/properties/screens/PropertySetupScreen';
import { rateRoutes } from '../features/rates/routes';
import { registrationRoutes } from '../features/registration/routes';
import { reservationRoutes } from '../features/reservations/routes';
import { scannerRoutes } from '../features/scanner/routes';
import { settingsRoutes } from '../features/settings/routes';
import { statisticsRoutes } from '../features/statistics/routes';
import { joinRoutes, teamRoutes } from '../features/team/routes';
import { unitRoutes } from '../features/units/routes';

const PROPERTY_SETUP_ROUTE = { name: 'PropertySetup', component: PropertySetupScreen };

export const signedOutRoutes = [...authRoutes, ...joinRoutes];

/** The screens of a signed-in user who has no property. */
export const setupRoutes = [PROPERTY_SETUP_ROUTE, ...joinRoutes, ...accountRoutes];

/** The same screens, starting at JoinProperty, for a user whose e-mail has a pending invite. */
export const invitedRoutes = [...joinRoutes, PROPERTY_SETUP_ROUTE, ...accountRoutes];

/** The screens above the tabs, for a user who has a property. */
export const propertyRoutes = [
  ...accountRoutes,
  ...billingRoutes,
  ...bookingPageRoutes,
  ...calendarRoutes,
  ...channelRoutes,
  ...cleaningRoutes,
  ...dashboardRoutes,
  ...extraRoutes,
  ...feedRoutes,
  ...guestPageRoutes,
  ...guestRoutes,
  ...importRoutes,
  ...messageRoutes,
  ...notificationRoutes,
  ...rateRoutes,
  ...registrationRoutes,
  ...reservationRoutes,
  ...groupRoutes,
  ...scannerRoutes,
  ...propertySettingsRoutes,
  ...settingsRoutes,
  ...statisticsRoutes,
  ...teamRoutes,
  ...unitRoutes,
];
