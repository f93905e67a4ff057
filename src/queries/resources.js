// A resource names one kind of query. Keys start with it, and each write lists those it changes.

export const ACCOUNT = 'account';
export const ACCOUNT_DELETION = 'accountDeletion';
export const AFFECTED_RESERVATIONS = 'affectedReservations';
export const AVAILABILITY = 'availability';
export const BULK_EDIT_PREVIEW = 'bulkEditPreview';
export const CALENDAR = 'calendar';
export const CHANNELS = 'channels';
export const CONTACT = 'contact';
export const CONTACTS = 'contacts';
export const CONTACT_STAYS = 'contactStays';
export const CONTACT_SUGGESTIONS = 'contactSuggestions';
export const DASHBOARD = 'dashboard';
export const DOCUMENT_COPIES = 'documentCopies';
export const DOCUMENT_COPY = 'documentCopy';
export const DOUBLE_BOOKINGS = 'doubleBookings';
export const FEED = 'feed';
export const FEEDS = 'feeds';
export const GUEST = 'guest';
export const HISTORY = 'history';
export const IMPORT_PROGRESS = 'importProgress';
export const INVITE_PREVIEW = 'invitePreview';
export const LOCALE_OPTIONS = 'localeOptions';
export const MONTHLY_REPORT = 'monthlyReport';
export const MOVE_QUOTES = 'moveQuotes';
export const NOTIFICATION_PREFERENCES = 'notificationPreferences';
export const NOTIFICATIONS = 'notifications';
export const OPEN_CANCELLATIONS = 'openCancellations';
export const PROPERTIES = 'properties';
export const PROPERTY_DELETION = 'propertyDeletion';
export const PROPERTY_DETAIL = 'propertyDetail';
export const RECEIVED_INVITE = 'receivedInvite';
export const REGISTRATION_SETTINGS = 'registrationSettings';
export const RESERVATION = 'reservation';
export const RESERVATIONS = 'reservations';
export const RETENTION = 'retention';
export const STATISTICS = 'statistics';
export const TEAM = 'team';
export const TOKEN_REVOCATION = 'tokenRevocation';
export const UNCACHED_RESERVATION = 'uncachedReservation';
export const UNITS = 'units';

/** The queries that show rates, restrictions, blocks or free units. */
export const INVENTORY_VIEWS = [
  AVAILABILITY,
  BULK_EDIT_PREVIEW,
  CALENDAR,
  DASHBOARD,
  DOUBLE_BOOKINGS,
  MONTHLY_REPORT,
  MOVE_QUOTES,
];

/** The queries that show the guests, payments or history of single reservations. */
export const DETAIL_VIEWS = [
  DASHBOARD,
  HISTORY,
  OPEN_CANCELLATIONS,
  RESERVATION,
  UNCACHED_RESERVATION,
];

export const CONTACT_VIEWS = [CONTACT, CONTACTS, CONTACT_STAYS, CONTACT_SUGGESTIONS];

/** The queries whose data changes when a reservation is added, moved, renamed or cancelled. */
export const RESERVATION_VIEWS = [
  ...INVENTORY_VIEWS,
  ...DETAIL_VIEWS,
  ...CONTACT_VIEWS,
  AFFECTED_RESERVATIONS,
  FEED,
  NOTIFICATIONS,
  REGISTRATION_SETTINGS,
  RESERVATIONS,
  STATISTICS,
];
