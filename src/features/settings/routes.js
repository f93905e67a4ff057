import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';
import { EditPropertyScreen } from '../properties/screens/EditPropertyScreen';
import { PropertiesScreen } from '../properties/screens/PropertiesScreen';
import { PropertySetupScreen } from '../properties/screens/PropertySetupScreen';
import { unitRoutes } from '../units/routes';

export const settingsRoutes = [
  { name: 'Properties', component: PropertiesScreen },
  { name: 'AddProperty', component: PropertySetupScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'EditProperty', component: EditPropertyScreen, options: FORM_SCREEN_OPTIONS },
  ...unitRoutes,
];
