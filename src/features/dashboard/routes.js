import { DashboardListScreen } from './screens/DashboardListScreen';

export const dashboardRoutes = [{ name: 'DashboardList', component: DashboardListScreen }];
