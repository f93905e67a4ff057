// A route is `{ name, component, options?, path?, isOwnerOnly? }`.
import { accountRoutes } from '../features/account/routes';
import { signedOutRoutes } from '../features/auth/routes';
import { calendarRoutes } from '../features/calendar/routes';
import { channelRoutes } from '../features/channels/routes';
import { dashboardRoutes } from '../features/dashboard/routes';
import { feedRoutes } from '../features/feeds/routes';
import { guestRoutes } from '../features/guests/routes';
import { importRoutes } from '../features/imports/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { invitedRoutes, setupRoutes } from '../features/properties/routes';
import { rateRoutes } from '../features/rates/routes';
import { registrationRoutes } from '../features/registration/routes';
import { reservationRoutes } from '../features/reservations/routes';
import { scannerRoutes } from '../features/scanner/routes';
import { settingsRoutes } from '../features/settings/routes';
import { statisticsRoutes } from '../features/statistics/routes';
import { teamRoutes } from '../features/team/routes';

export { invitedRoutes, setupRoutes, signedOutRoutes };

/** The screens above the tabs, for a user who has a property. */
export const propertyRoutes = [
  ...accountRoutes,
  ...calendarRoutes,
  ...channelRoutes,
  ...dashboardRoutes,
  ...feedRoutes,
  ...guestRoutes,
  ...importRoutes,
  ...notificationRoutes,
  ...rateRoutes,
  ...registrationRoutes,
  ...reservationRoutes,
  ...scannerRoutes,
  ...settingsRoutes,
  ...statisticsRoutes,
  ...teamRoutes,
];
