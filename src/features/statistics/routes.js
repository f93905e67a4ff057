import { FigureRowsScreen } from './screens/FigureRowsScreen';
import { PaceScreen } from './screens/PaceScreen';
import { RankingScreen } from './screens/RankingScreen';

export const statisticsRoutes = [
  { name: 'StatisticsPace', component: PaceScreen },
  { name: 'StatisticsRanking', component: RankingScreen },
  { name: 'StatisticsRows', component: FigureRowsScreen },
].map((route) => ({ ...route, permission: 'view_revenue' }));
