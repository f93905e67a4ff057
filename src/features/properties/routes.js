import { PropertySetupScreen } from './screens/PropertySetupScreen';

export const setupRoutes = [{ name: 'PropertySetup', component: PropertySetupScreen }];
