const COUNTRY_COUNTS = { DE: 5, IT: 4, SI: 3, AT: 2, NL: 1, FR: 1 };

function buildFigures(soldNights, availableNights, revenue) {
  return {
    soldNights,
    availableNights,
    occupancyPct: (100 * soldNights) / availableNights,
    revenue: revenue.toFixed(2),
    adr: soldNights ? (revenue / soldNights).toFixed(2) : null,
    revpar: (revenue / availableNights).toFixed(2),
  };
}

const getJuneDate = (index) => `2027-06-${String(index + 1).padStart(2, '0')}`;

export const COMPARISON = {
  asOf: null,
  isComparable: true,
  hasUndatedCancellations: false,
  final: buildFigures(24, 60, 3000),
  from: '2026-06-01',
  to: '2026-06-30',
  occupancyPct: 40,
  soldNights: 24,
  availableNights: 60,
  revenue: '3000.00',
  adr: '125.00',
  revpar: '50.00',
  reservationCount: 12,
  cancelledCount: 0,
  cancellationPct: 0,
  averageStayNights: 2,
  averageLeadTimeDays: 20,
  occupancyChangePoints: 10,
  revenueChangePct: 0,
  adrChangePct: -20,
  revparChangePct: 0,
  dailyOccupancyPct: Array(30).fill(50),
};

export const SAME_TIME_COMPARISON = {
  ...COMPARISON,
  asOf: '2026-06-10',
  final: buildFigures(36, 60, 4500),
};

/** Returns a StatisticsResponse for June 2027, with two units and no comparison. */
export function buildStatistics(fields) {
  const amounts = { revenue: '3000.30', commission: '450.00', netRevenue: '2550.30' };
  return {
    ...amounts,
    estimatedRevenue: '0.00',
    extrasRevenue: '0.00',
    feeRevenue: '0.00',
    totalRevenue: amounts.revenue,
    currency: 'EUR',
    occupancyPct: 50,
    soldNights: 30,
    availableNights: 60,
    adr: '100.01',
    revpar: '50.01',
    reservationCount: 16,
    cancelledCount: 4,
    cancellationPct: 20,
    averageStayNights: 1.9,
    averageLeadTimeDays: 31.5,
    revenueByUnit: [
      {
        unitId: 'unit-1',
        unitName: 'Lake Suite',
        ...buildFigures(24, 30, 2000.3),
        reservationCount: 10,
      },
      {
        unitId: 'unit-2',
        unitName: 'Attic',
        ...buildFigures(6, 30, 1000),
        reservationCount: 6,
      },
    ],
    reservationsByChannel: [
      {
        channelId: 'channel-2',
        channelName: 'Booking.com',
        channelKind: 'booking_com',
        reservationCount: 16,
        cancelledCount: 4,
        cancellationPct: 20,
        netAdr: '85.01',
        ...amounts,
      },
    ],
    reservationsByCountry: Object.entries(COUNTRY_COUNTS).map(
      ([countryCode, reservationCount]) => ({ countryCode, reservationCount }),
    ),
    paymentTotal: '500.00',
    paymentsByMethod: [{ method: 'cash', amount: '500.00' }],
    dailyOccupancy: Array.from({ length: 30 }, (_, index) => ({
      date: getJuneDate(index),
      soldUnitCount: index % 3,
      activeUnitCount: 2,
      occupancyPct: 50 * (index % 3),
    })),
    occupancyByWeekday: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, occupancyPct: 50 })),
    seriesInterval: 'day',
    series: Array.from({ length: 30 }, (_, index) => ({
      ...buildFigures(index % 3, 2, 100 * (index % 3)),
      from: getJuneDate(index),
      to: getJuneDate(index),
      stayedNights: 0,
      stayedRevenue: '0.00',
      lastYear: null,
    })),
    comparison: null,
    ...fields,
  };
}

export function buildBreakdown(fields) {
  return buildStatistics({
    revenueByUnitGroup: [],
    stayLengths: [
      { minimum: 1, maximum: 1, reservationCount: 4 },
      { minimum: 4, maximum: 6, reservationCount: 12 },
    ],
    leadTimes: [{ minimum: 181, maximum: null, reservationCount: 15 }],
    undatedCount: 1,
    returningCount: 2,
    returningPct: 12.5,
    ...fields,
  });
}

export function buildPropertyTotals(properties) {
  return {
    ...buildFigures(30 * properties.length, 60 * properties.length, 3000 * properties.length),
    currency: 'EUR',
    otherCurrencyCount: 0,
    items: properties.map(({ id, name }) => ({
      ...buildFigures(30, 60, 3000),
      propertyId: id,
      propertyName: name,
    })),
  };
}

export const FIGURE_ROWS = {
  currency: 'EUR',
  totalCount: 1,
  totalAmount: '604.00',
  totalNightCount: 2,
  nextCursor: null,
  items: [
    {
      id: 'reservation-1',
      reservationId: 'reservation-1',
      date: '2027-06-29',
      arrival: '2027-06-29',
      departure: '2027-07-04',
      amount: '604.00',
      nightCount: 2,
      totalPrice: '1510.00',
      status: 'confirmed',
      mainGuestName: 'Lena Hoffmann',
      guestCountry: 'DE',
      unitName: 'Attic',
      channelName: 'Direct',
      channelKind: 'direct',
    },
  ],
};

/** Returns August 2027 at 12 units, as both an OutlookMonth and a PaceResponse. */
export function buildPace(fields) {
  const notableFields = { bookedPct: 38, usualPct: 61, pacePoints: -23, freeNights: 30 };
  return {
    from: '2027-08-01',
    to: '2027-08-31',
    asOf: '2027-06-10',
    revenue: '41958.00',
    availableNights: 372,
    bookedNights: 259,
    bookedPct: 69.6,
    pickupNights: 31,
    lastYear: {
      from: '2026-08-02',
      to: '2026-09-01',
      asOf: '2026-06-11',
      availableNights: 372,
      bookedPct: 64,
      finalNights: 312,
      finalPct: 83.9,
      hasUndatedCancellations: false,
    },
    lastYearGap: null,
    pacePoints: 5.6,
    trend: 'ahead',
    forecast: { nights: 331, lowerNights: 312, upperNights: 350, isSeasonal: true },
    forecastGap: null,
    curve: [
      { date: '2027-05-03', bookedPct: 38, lastYearPct: 33 },
      { date: '2027-06-10', bookedPct: 69.6, lastYearPct: 64 },
      { date: '2027-08-31', bookedPct: null, lastYearPct: 83.9 },
    ],
    notableDates: [
      { ...notableFields, from: '2027-08-29', to: '2027-08-31', trend: 'behind' },
      { ...notableFields, from: '2027-08-23', to: '2027-08-26', trend: 'behind' },
      { ...notableFields, from: '2027-08-05', to: '2027-08-08', trend: 'ahead', pacePoints: 21 },
    ],
    ...fields,
  };
}

export function buildOutlook(month) {
  const pickup = {
    from: '2027-06-01',
    to: '2028-05-31',
    nightCount: 64,
    revenue: '9664.00',
    reservationCount: 19,
    cancelledCount: 0,
    lastYearNightCount: 52,
    days: [{ date: '2027-06-10', nightCount: 64 }],
  };
  return { asOf: '2027-06-10', currency: 'EUR', pickup, months: [month] };
}
