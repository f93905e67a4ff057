import { BillDetailsScreen } from './screens/BillDetailsScreen';
import { BillingProfileScreen } from './screens/BillingProfileScreen';
import { BillPdfScreen } from './screens/BillPdfScreen';
import { BillScreen } from './screens/BillScreen';
import { ChargeFormScreen } from './screens/ChargeFormScreen';
import { DiscountFormScreen } from './screens/DiscountFormScreen';
import { FeeFormScreen } from './screens/FeeFormScreen';
import { PaymentFormScreen } from './screens/PaymentFormScreen';
import { SettlementScreen } from './screens/SettlementScreen';
import { TakingsScreen } from './screens/TakingsScreen';
import { TaxCorrectionScreen } from './screens/TaxCorrectionScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

const formRoutes = [
  { name: 'BillDetails', component: BillDetailsScreen },
  { name: 'BillingProfile', component: BillingProfileScreen, permission: 'manage_property' },
  { name: 'BillPdf', component: BillPdfScreen },
  { name: 'ChargeForm', component: ChargeFormScreen },
  { name: 'DiscountForm', component: DiscountFormScreen },
  { name: 'FeeForm', component: FeeFormScreen },
  { name: 'PaymentForm', component: PaymentFormScreen },
  { name: 'Settlement', component: SettlementScreen, permission: 'settle_stays' },
  { name: 'TaxCorrection', component: TaxCorrectionScreen, permission: 'manage_registration' },
];

export const billingRoutes = [
  { name: 'Bill', component: BillScreen },
  { name: 'Takings', component: TakingsScreen, permission: 'record_payments' },
  ...formRoutes.map((route) => ({ ...route, options: FORM_SCREEN_OPTIONS })),
];
