import { accountRoutes } from '../account/routes';
import { joinRoutes } from '../team/routes';
import { PropertySetupScreen } from './screens/PropertySetupScreen';

/** The screens of a signed-in user who has no property. */
export const setupRoutes = [
  { name: 'PropertySetup', component: PropertySetupScreen },
  ...joinRoutes,
  ...accountRoutes,
];
