import { AddUnitScreen } from './screens/AddUnitScreen';
import { EditUnitScreen } from './screens/EditUnitScreen';
import { ReorderUnitsScreen } from './screens/ReorderUnitsScreen';
import { UnitGroupFormScreen } from './screens/UnitGroupFormScreen';
import { UnitGroupsScreen } from './screens/UnitGroupsScreen';
import { UnitsScreen } from './screens/UnitsScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const unitRoutes = [
  { name: 'Units', component: UnitsScreen },
  { name: 'AddUnit', component: AddUnitScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'EditUnit', component: EditUnitScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'ReorderUnits', component: ReorderUnitsScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'UnitGroups', component: UnitGroupsScreen },
  { name: 'UnitGroupForm', component: UnitGroupFormScreen, options: FORM_SCREEN_OPTIONS },
].map((route) => ({ ...route, permission: 'manage_units' }));
