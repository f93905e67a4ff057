import { apiMock } from '../../../../jest/apiMock';
import { CALENDAR_PAGE_DAY_COUNT } from '../../../config/limits';
import { shiftDate } from '../../../utils/dates';

const FIRST_DATE = '2027-06-09';

export const STAY = {
  reservationId: 'reservation-1',
  mainGuestName: 'Lena Hoffmann',
  status: 'confirmed',
  isActive: true,
  arrival: '2027-06-12',
  departure: '2027-06-14',
  firstNight: '2027-06-12',
  lastNight: '2027-06-13',
  channelIndex: 0,
};

export const BLOCK = {
  id: 'block-1',
  unitId: 'unit-1',
  from: '2027-06-16',
  to: '2027-06-17',
  reason: 'repair',
  note: 'New shower',
};

export function buildUnit(fields) {
  return {
    id: 'unit-1',
    name: 'Lake Suite',
    maxGuests: 4,
    basePrice: '160.00',
    prices: Array(CALENDAR_PAGE_DAY_COUNT).fill('160.00'),
    restrictions: [],
    stays: [],
    blocks: [],
    overdueStays: [],
    ...fields,
  };
}

export function buildUnitGroup(fields) {
  return { freeUnitCounts: Array(CALENDAR_PAGE_DAY_COUNT).fill(1), ...fields };
}

/** A CalendarResponse whose units are in no group, unless `fields` overrides it. */
export function buildCalendar(fields, firstDate = FIRST_DATE) {
  return {
    dailyOccupancy: Array.from({ length: CALENDAR_PAGE_DAY_COUNT }, (_, index) => ({
      date: shiftDate(firstDate, index),
      soldUnitCount: 3,
      activeUnitCount: 4,
      occupancyPct: 75,
    })),
    channels: [{ name: 'Airbnb', kind: 'airbnb' }],
    unitGroups: [buildUnitGroup()],
    units: [buildUnit()],
    ...fields,
  };
}

export function replyWithCalendar(fields) {
  apiMock.onGet('/calendar').reply(({ params }) => [200, buildCalendar(fields, params.from)]);
}
