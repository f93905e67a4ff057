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
    ...fields,
  };
}

export function buildDailyOccupancy(firstDate = FIRST_DATE) {
  return Array.from({ length: CALENDAR_PAGE_DAY_COUNT }, (_, index) => ({
    date: shiftDate(firstDate, index),
    soldUnitCount: 3,
    activeUnitCount: 4,
    occupancyPct: 75,
  }));
}
