import { DeletePropertyScreen } from './screens/DeletePropertyScreen';
import { EditPropertyScreen } from './screens/EditPropertyScreen';
import { PropertiesScreen } from './screens/PropertiesScreen';
import { PropertySetupScreen } from './screens/PropertySetupScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const propertySettingsRoutes = [
  { name: 'Properties', component: PropertiesScreen },
  { name: 'AddProperty', component: PropertySetupScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'EditProperty', component: EditPropertyScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'DeleteProperty', component: DeletePropertyScreen, options: FORM_SCREEN_OPTIONS },
];
