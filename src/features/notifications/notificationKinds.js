import { i18n } from '../../i18n';
import { formatDateRange } from '../../utils/dateFormats';
import { toIsoDate } from '../../utils/dates';

/** `route` and `tab` name what a tap opens. A kind with neither opens its reservation. */
const NOTIFICATION_KINDS = {
  new: { icon: 'calendar-plus', tint: 'green' },
  modified: { icon: 'calendar-edit', tint: 'purple' },
  cancelled: { icon: 'calendar-remove', tint: 'red' },
  arrival_today: { icon: 'login', tint: 'blue' },
  online_check_in: { icon: 'account-check-outline', tint: 'blue' },
  option_ending: { icon: 'timer-sand', tint: 'purple' },
  option_ended: { icon: 'timer-sand-complete', tint: 'grey' },
  message_failed: { icon: 'email-alert-outline', tint: 'red' },
  double_booking: { icon: 'calendar-alert', tint: 'red', route: 'DoubleBookings' },
  feed_failing: { icon: 'sync-alert', tint: 'amber', route: 'Channels' },
  feed_empty: { icon: 'calendar-question', tint: 'amber', route: 'Channels' },
  import_summary: { icon: 'tray-arrow-down', tint: 'blue', tab: 'Reservations' },
  registration_stopped: {
    icon: 'shield-alert-outline',
    tint: 'red',
    route: 'RegistrationSettings',
  },
};

// A newer server can send kinds that this version of the app does not have.
const UNKNOWN_KIND = { icon: 'bell-outline', tint: 'grey' };

export function getKindOptions(kind) {
  return NOTIFICATION_KINDS[kind] ?? UNKNOWN_KIND;
}

/** A kind about one stay opens its reservation, and has the parameters of a stay. */
export function isStayKind(kind) {
  const options = NOTIFICATION_KINDS[kind];
  return Boolean(options) && !options.route && !options.tab;
}

/** A notification stays in the inbox after its day, when "Arriving today" is no longer true. */
function getTextContext(kind, { arrival, isBookingRequest }) {
  if (kind === 'arrival_today' && arrival < toIsoDate(new Date())) return 'past';
  return isBookingRequest ? 'request' : undefined;
}

/** Returns `{ title, message }` in the app's language. */
export function describeNotification({ kind, parameters, title }) {
  if (!NOTIFICATION_KINDS[kind]) return { title: i18n.t('appName'), message: title };
  const { arrival, departure } = parameters;
  const values = {
    ...parameters,
    dates: arrival && formatDateRange(arrival, departure),
    context: getTextContext(kind, parameters),
  };
  return {
    title: i18n.t(`notifications.kinds.${kind}.title`, values),
    message: i18n.t(`notifications.kinds.${kind}.message`, values),
  };
}
