// A resource names one kind of query. Keys start with it, and each write lists those it changes.

export const ACCOUNT = 'account';
export const ACCOUNT_DELETION = 'accountDeletion';
export const AFFECTED_RESERVATIONS = 'affectedReservations';
export const AVAILABILITY = 'availability';
export const BILL_DETAILS = 'billDetails';
export const BILLING_PROFILE = 'billingProfile';
export const BOOKING_PAGE = 'bookingPage';
export const BULK_EDIT_PREVIEW = 'bulkEditPreview';
export const CALENDAR = 'calendar';
export const CALENDAR_MONTHS = 'calendarMonths';
export const CHANNELS = 'channels';
export const CHECK_OUT_PREVIEW = 'checkOutPreview';
export const CONTACT = 'contact';
export const CONTACTS = 'contacts';
export const CONTACT_DUPLICATES = 'contactDuplicates';
export const CONTACT_ERASURE = 'contactErasure';
export const CONTACT_STAYS = 'contactStays';
export const CONTACT_SUGGESTIONS = 'contactSuggestions';
export const DASHBOARD = 'dashboard';
export const DOCUMENT_COPIES = 'documentCopies';
export const DOCUMENT_COPY = 'documentCopy';
export const DOUBLE_BOOKINGS = 'doubleBookings';
export const EXTRAS = 'extras';
export const FEED = 'feed';
export const FEEDS = 'feeds';
export const GAPS = 'gaps';
export const GUEST = 'guest';
export const GUEST_LINK = 'guestLink';
export const GUEST_SUBMISSIONS = 'guestSubmissions';
export const GROUP = 'group';
export const HISTORY = 'history';
export const HOUSEKEEPING = 'housekeeping';
export const HOST_PROFILE = 'hostProfile';
export const IMPORT_PROGRESS = 'importProgress';
export const INVITE_PREVIEW = 'invitePreview';
export const LOCALE_OPTIONS = 'localeOptions';
export const MESSAGE_DRAFTS = 'messageDrafts';
export const MESSAGE_SETTINGS = 'messageSettings';
export const MESSAGE_TEMPLATES = 'messageTemplates';
export const MESSAGES = 'messages';
export const MONTHLY_REPORT = 'monthlyReport';
export const MOVE_QUOTES = 'moveQuotes';
export const NOTIFICATION_PREFERENCES = 'notificationPreferences';
export const NOTIFICATIONS = 'notifications';
export const OPEN_CANCELLATIONS = 'openCancellations';
export const PROPERTIES = 'properties';
export const PROPERTY_DELETION = 'propertyDeletion';
export const PROPERTY_DETAIL = 'propertyDetail';
export const PROPOSED_CHARGES = 'proposedCharges';
export const RATE_EDITS = 'rateEdits';
export const RECEIVED_INVITE = 'receivedInvite';
export const REGISTRATION_SETTINGS = 'registrationSettings';
export const RESERVATION = 'reservation';
export const RESERVATIONS = 'reservations';
export const RETENTION = 'retention';
export const RETURNING_GUESTS = 'returningGuests';
export const SEASONS = 'seasons';
export const SETTLEMENT_PREVIEW = 'settlementPreview';
export const SETTLEMENTS = 'settlements';
export const STATISTICS = 'statistics';
export const STAY_DISCOUNTS = 'stayDiscounts';
export const TAKINGS = 'takings';
export const TAX_CORRECTION = 'taxCorrection';
export const TEAM = 'team';
export const TEMPLATE_PREVIEW = 'templatePreview';
export const TOKEN_REVOCATION = 'tokenRevocation';
export const UNCACHED_RESERVATION = 'uncachedReservation';
export const UNIT_GROUPS = 'unitGroups';
export const UNITS = 'units';

/** The queries that show rates, restrictions, blocks or free units. */
export const INVENTORY_VIEWS = [
  AFFECTED_RESERVATIONS,
  AVAILABILITY,
  BULK_EDIT_PREVIEW,
  CALENDAR,
  CALENDAR_MONTHS,
  DASHBOARD,
  DOUBLE_BOOKINGS,
  GAPS,
  MONTHLY_REPORT,
  MOVE_QUOTES,
  STATISTICS,
];

/** The queries that show or quote the guests, bill or history of single reservations. */
export const DETAIL_VIEWS = [
  AVAILABILITY,
  CALENDAR,
  CHECK_OUT_PREVIEW,
  CONTACT,
  CONTACT_STAYS,
  DASHBOARD,
  GROUP,
  HISTORY,
  MOVE_QUOTES,
  OPEN_CANCELLATIONS,
  RESERVATION,
  RESERVATIONS,
  TAX_CORRECTION,
  UNCACHED_RESERVATION,
];

/** The queries whose data changes with a charge or a payment. */
export const BILL_VIEWS = [...DETAIL_VIEWS, SETTLEMENT_PREVIEW, SETTLEMENTS, STATISTICS, TAKINGS];

export const CONTACT_VIEWS = [
  CONTACT,
  CONTACTS,
  CONTACT_DUPLICATES,
  CONTACT_ERASURE,
  CONTACT_STAYS,
  CONTACT_SUGGESTIONS,
  RETURNING_GUESTS,
];

/** The queries whose data changes when a reservation is added, moved, renamed or cancelled. */
export const RESERVATION_VIEWS = [
  ...INVENTORY_VIEWS,
  ...BILL_VIEWS,
  ...CONTACT_VIEWS,
  FEED,
  HOUSEKEEPING,
  NOTIFICATIONS,
  PROPOSED_CHARGES,
  REGISTRATION_SETTINGS,
];
