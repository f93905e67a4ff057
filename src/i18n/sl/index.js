import account from './account.json';
import bill from './bill.json';
import bookingPage from './bookingPage.json';
import calendar from './calendar.json';
import channels from './channels.json';
import cleaning from './cleaning.json';
import common from './common.json';
import dashboard from './dashboard.json';
import errors from './errors.json';
import extras from './extras.json';
import feeds from './feeds.json';
import groups from './groups.json';
import guestPage from './guestPage.json';
import guests from './guests.json';
import history from './history.json';
import imports from './imports.json';
import messages from './messages.json';
import notifications from './notifications.json';
import offline from './offline.json';
import payments from './payments.json';
import properties from './properties.json';
import rates from './rates.json';
import registration from './registration.json';
import reservationForm from './reservationForm.json';
import reservations from './reservations.json';
import scanner from './scanner.json';
import statistics from './statistics.json';
import team from './team.json';
import touristTax from './touristTax.json';
import units from './units.json';

export const slovenianTexts = {
  ...account,
  ...bill,
  ...bookingPage,
  ...calendar,
  ...channels,
  ...cleaning,
  ...common,
  ...dashboard,
  ...errors,
  ...extras,
  ...feeds,
  ...groups,
  ...guestPage,
  ...guests,
  ...history,
  ...imports,
  ...messages,
  ...notifications,
  ...offline,
  ...payments,
  ...properties,
  ...rates,
  ...registration,
  ...reservationForm,
  ...reservations,
  ...scanner,
  ...statistics,
  ...team,
  ...touristTax,
  ...units,
};
