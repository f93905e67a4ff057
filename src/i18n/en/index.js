import auth from './auth.json';
import common from './common.json';
import dashboard from './dashboard.json';
import properties from './properties.json';
import reservationForm from './reservationForm.json';
import reservations from './reservations.json';

export const englishBundles = [auth, common, dashboard, properties, reservationForm, reservations];
