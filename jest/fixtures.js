const STAFF_PERMISSIONS = [
  'view_inventory',
  'view_reservations',
  'edit_reservations',
  'edit_guests',
  'register_guests',
  'record_payments',
  'edit_charges',
  'manage_cleaning',
  'leave_property',
];
const MANAGEMENT_PERMISSIONS = [
  'override_restrictions',
  'settle_stays',
  'view_revenue',
  'import_reservations',
  'manage_blocks',
  'manage_channels',
  'manage_property',
  'manage_rates',
  'manage_registration',
  'manage_team',
  'manage_units',
];

/** The fields of a PropertyResponse that depend on the member's role. */
export const AS_STAFF = { role: 'staff', permissions: STAFF_PERMISSIONS };
export const AS_CLEANER = { role: 'cleaner', permissions: ['manage_cleaning', 'leave_property'] };
export const AS_OWNER = {
  role: 'owner',
  permissions: [...STAFF_PERMISSIONS, ...MANAGEMENT_PERMISSIONS],
};

export const SESSION = {
  accessToken: 'access-1',
  refreshToken: 'refresh-1',
  user: { id: 'user-1', email: 'maja@example.com', displayName: 'Maja Zupan', language: 'en' },
};

export const PROPERTY = {
  id: 'property-1',
  name: 'Vila Jezero',
  countryCode: 'SI',
  currency: 'EUR',
  timeZone: 'Europe/Ljubljana',
  checkInTime: '15:00:00',
  checkOutTime: '11:00:00',
  serviceIntervalNights: null,
  showsCleaningStatus: true,
  ...AS_OWNER,
};

export const CHANNELS = [
  { id: 'channel-1', name: 'Direct', site: 'other', isDefault: true, commissionPct: '0.00' },
  {
    id: 'channel-2',
    name: 'Booking.com',
    site: 'booking_com',
    isDefault: false,
    commissionPct: '15.00',
  },
];

/** Returns a ReservationDetail that arrives on the tests' today. */
export function buildReservation(fields) {
  const status = fields?.status ?? 'confirmed';
  return {
    id: 'reservation-1',
    reference: 'KR-7F3K9Q',
    externalReference: null,
    propertyId: PROPERTY.id,
    unitId: 'unit-1',
    unitName: 'Lake Suite',
    channelId: 'channel-1',
    channelName: 'Direct',
    arrival: '2027-06-10',
    departure: '2027-06-14',
    adults: 2,
    children: 1,
    mainGuestName: 'Lena Hoffmann',
    isUnnamed: false,
    guestCountry: 'DE',
    phone: '+49 555 010 2030',
    email: 'lena@example.com',
    totalPrice: '670.00',
    priceEstimated: false,
    currency: 'EUR',
    note: '',
    status,
    isSold: !['tentative', 'cancelled', 'no_show'].includes(status),
    isPinned: false,
    groupId: null,
    childAges: [],
    arrivalTime: null,
    isActive: ['tentative', 'confirmed', 'checked_in'].includes(status),
    isCancelled: ['cancelled', 'no_show'].includes(status),
    nightsReleased: false,
    version: 1,
    createdAt: '2027-05-01T08:00:00Z',
    updatedAt: '2027-05-01T08:00:00Z',
    segments: [
      { unitId: 'unit-1', unitName: 'Lake Suite', arrival: '2027-06-10', departure: '2027-06-14' },
    ],
    guests: [],
    nightPrices: ['167.50', '167.50', '167.50', '167.50'],
    billLines: [
      {
        kind: 'accommodation',
        description: 'Lake Suite',
        quantity: 4,
        unitPrice: '167.50',
        amount: '670.00',
      },
    ],
    billAmount: '670.00',
    charges: [],
    voidedCharges: [],
    touristTax: null,
    channelCollects: false,
    channelAmount: '0.00',
    payments: [],
    voidedPayments: [],
    paymentsUnknown: false,
    paidAmount: '0.00',
    balance: '670.00',
    allowedActions: ['check_in', 'no_show', 'cancel', 'move'],
    earlyCheckOut: null,
    ...fields,
  };
}

export function createMemoryTokenStorage(initialSession) {
  let storedSession = initialSession;
  let pendingRevocations = null;
  return {
    loadSession: async () => storedSession,
    saveSession: async (session) => {
      storedSession = session;
    },
    loadPendingRevocations: async () => pendingRevocations,
    savePendingRevocations: async (refreshTokens) => {
      pendingRevocations = refreshTokens;
    },
    deleteSession: async () => {
      storedSession = null;
    },
  };
}
