const COUNTRY_COUNTS = { DE: 5, IT: 4, SI: 3, AT: 2, NL: 1, FR: 1 };

export const COMPARISON = {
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

/** Returns a StatisticsResponse for June 2027, with two units and no comparison. */
export function buildStatistics(fields) {
  const amounts = { revenue: '3000.30', commission: '450.00', netRevenue: '2550.30' };
  return {
    ...amounts,
    estimatedRevenue: '0.00',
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
        revenue: '2000.30',
        soldNights: 20,
        reservationCount: 10,
      },
      {
        unitId: 'unit-2',
        unitName: 'Attic',
        revenue: '1000.00',
        soldNights: 10,
        reservationCount: 6,
      },
    ],
    reservationsByChannel: [
      { channelId: 'channel-2', channelName: 'Booking.com', reservationCount: 16, ...amounts },
    ],
    reservationsByCountry: Object.entries(COUNTRY_COUNTS).map(
      ([countryCode, reservationCount]) => ({ countryCode, reservationCount }),
    ),
    paymentTotal: '500.00',
    paymentsByMethod: [{ method: 'cash', amount: '500.00' }],
    dailyOccupancy: Array.from({ length: 30 }, (_, index) => ({
      date: `2027-06-${String(index + 1).padStart(2, '0')}`,
      soldUnitCount: index % 3,
      activeUnitCount: 2,
      occupancyPct: 50 * (index % 3),
    })),
    occupancyByWeekday: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, occupancyPct: 50 })),
    comparison: null,
    ...fields,
  };
}
