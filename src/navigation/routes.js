// A route is `{ name, component, options?, path?, isOwnerOnly? }`.
import { signedOutRoutes } from '../features/auth/routes';
import { setupRoutes } from '../features/properties/routes';
import { reservationRoutes } from '../features/reservations/routes';

export { setupRoutes, signedOutRoutes };

/** The screens above the tabs, for a user who has a property. */
export const propertyRoutes = [...reservationRoutes];
