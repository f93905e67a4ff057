import { getButton } from './app';
import { openDetail } from './reservationDetail';

const EXTRAS = [
  { name: 'Bike hire', icon: 'bike', price: '15' },
  { name: 'Boat hire', icon: 'boat', price: '20' },
  { name: 'Breakfast', icon: 'breakfast', price: '12', pricingUnit: 'per_guest_night' },
  { name: 'Late check-out', icon: 'clock', price: '30', pricingUnit: 'per_stay' },
];

export function createExtra(hotel, fields) {
  return hotel.sendRequest('POST', '/extras', { propertyId: hotel.property.id, ...fields });
}

export function createPriceList(hotel) {
  return Promise.all(EXTRAS.map((fields) => createExtra(hotel, fields)));
}

export function addCharge(hotel, reservation, fields) {
  const defaults = { reservationId: reservation.id, description: 'Wine', unitPrice: '18' };
  return hotel.sendRequest('POST', '/charges', { ...defaults, ...fields });
}

export async function openBill(page, hotel, reservation) {
  await openDetail(page, hotel, reservation);
  await getButton(page, 'Open bill').click();
}

export async function fetchBalance(hotel, reservation) {
  return (await hotel.sendRequest('GET', `/reservations/${reservation.id}`)).balance;
}
