import { CleaningScreen } from './screens/CleaningScreen';

export const cleaningRoutes = [
  { name: 'Cleaning', component: CleaningScreen, path: 'cleaning', permission: 'manage_cleaning' },
];
