import { RankingScreen } from './screens/RankingScreen';

export const statisticsRoutes = [
  { name: 'StatisticsRanking', component: RankingScreen, permission: 'view_revenue' },
];
