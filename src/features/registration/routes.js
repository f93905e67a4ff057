import { AccountFormScreen } from './screens/AccountFormScreen';
import { GuestBookScreen } from './screens/GuestBookScreen';
import { MonthlyReportScreen } from './screens/MonthlyReportScreen';
import { RegistrationSettingsScreen } from './screens/RegistrationSettingsScreen';
import { ReportFormScreen } from './screens/ReportFormScreen';
import { SerialNumberFormScreen } from './screens/SerialNumberFormScreen';
import { TaxRateFormScreen } from './screens/TaxRateFormScreen';
import { UnitFacilityFormScreen } from './screens/UnitFacilityFormScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const registrationRoutes = [
  { name: 'RegistrationSettings', component: RegistrationSettingsScreen, path: 'registration' },
  { name: 'RegistrationAccountForm', component: AccountFormScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'SerialNumberForm', component: SerialNumberFormScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'TaxRateForm', component: TaxRateFormScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'UnitFacilityForm', component: UnitFacilityFormScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'MonthlyReport', component: MonthlyReportScreen },
  { name: 'MonthlyReportForm', component: ReportFormScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'GuestBook', component: GuestBookScreen },
].map((route) => ({ ...route, permission: 'manage_registration' }));
