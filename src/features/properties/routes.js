import { accountRoutes } from '../account/routes';
import { joinRoutes } from '../team/routes';
import { PropertySetupScreen } from './screens/PropertySetupScreen';

const PROPERTY_SETUP_ROUTE = { name: 'PropertySetup', component: PropertySetupScreen };

/** The screens of a signed-in user who has no property. */
export const setupRoutes = [PROPERTY_SETUP_ROUTE, ...joinRoutes, ...accountRoutes];

/** The same screens, starting at JoinProperty, for a user whose e-mail has a pending invite. */
export const invitedRoutes = [...joinRoutes, PROPERTY_SETUP_ROUTE, ...accountRoutes];
