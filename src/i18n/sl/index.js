import account from './account.json';
import auth from './auth.json';
import calendar from './calendar.json';
import common from './common.json';
import dashboard from './dashboard.json';
import feeds from './feeds.json';
import guests from './guests.json';
import imports from './imports.json';
import notifications from './notifications.json';
import properties from './properties.json';
import rates from './rates.json';
import registration from './registration.json';
import reservationDetail from './reservationDetail.json';
import reservationForm from './reservationForm.json';
import reservations from './reservations.json';
import scanner from './scanner.json';
import settings from './settings.json';
import statistics from './statistics.json';
import team from './team.json';

export const slovenianBundles = [
  account,
  auth,
  calendar,
  common,
  dashboard,
  feeds,
  guests,
  imports,
  notifications,
  properties,
  rates,
  registration,
  reservationDetail,
  reservationForm,
  reservations,
  scanner,
  settings,
  statistics,
  team,
];
