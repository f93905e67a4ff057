import { NewReservationScreen } from './screens/NewReservationScreen';
import { ReservationDetailScreen } from './screens/ReservationDetailScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const reservationRoutes = [
  { name: 'NewReservation', component: NewReservationScreen, options: FORM_SCREEN_OPTIONS },
  {
    name: 'ReservationDetail',
    component: ReservationDetailScreen,
    path: 'reservations/:reservationId',
  },
];
