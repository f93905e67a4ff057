import { EditReservationScreen } from './screens/EditReservationScreen';
import { FilteredReservationsScreen } from './screens/FilteredReservationsScreen';
import { MoveReservationScreen } from './screens/MoveReservationScreen';
import { NewReservationScreen } from './screens/NewReservationScreen';
import { ReservationDetailScreen } from './screens/ReservationDetailScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';
import { HistoryScreen } from '../history/screens/HistoryScreen';

export const reservationRoutes = [
  { name: 'FilteredReservations', component: FilteredReservationsScreen },
  { name: 'EditReservation', component: EditReservationScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'NewReservation', component: NewReservationScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'MoveReservation', component: MoveReservationScreen, options: FORM_SCREEN_OPTIONS },

  { name: 'ReservationHistory', component: HistoryScreen },
  {
    name: 'ReservationDetail',
    component: ReservationDetailScreen,
    path: 'reservations/:reservationId',
  },
];
