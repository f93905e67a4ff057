import { RankingScreen } from './screens/RankingScreen';

export const statisticsRoutes = [
  { name: 'StatisticsRanking', component: RankingScreen, isOwnerOnly: true },
];
