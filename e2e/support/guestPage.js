import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { getButton } from './app';
import { bookStay } from './reservationDetail';

const SHARED_FIELDS = { last_name: 'Krüger', nationality: 'DE', address_country: 'DE' };

/** Each item has the fields of the page's form. */
export const FAMILY = [
  ['Katrin', '14.3.1988', 'F', 'id_card', 'L01X00T47'],
  ['Jonas', '2.11.1986', 'M', 'passport', 'C9Z558K21'],
  ['Mia', '21.6.2017', 'F', 'passport', 'C7KK21P90'],
  ['Ben', '8.1.2024', 'M', 'none', ''],
].map(([firstName, birthDate, sex, document, documentNumber]) => {
  const [day, month, year] = birthDate.split('.');
  return {
    ...SHARED_FIELDS,
    first_name: firstName,
    birth_day: day,
    birth_month: month,
    birth_year: year,
    sex,
    document,
    document_number: documentNumber,
  };
});

/** Books two adults and two children in Unit B. Their page is in English. */
export function bookFamily(hotel, arrivalOffset, fields) {
  return bookStay(hotel, arrivalOffset, {
    unitId: hotel.units[1].id,
    mainGuestName: 'Katrin Krüger',
    guestCountry: 'NL',
    children: 2,
    ...fields,
  });
}

export async function createGuestLink(hotel, reservation) {
  return (await hotel.sendRequest('POST', `/reservations/${reservation.id}/guest-link`)).url;
}

/** Sends the form of each of `people` without a browser. */
export async function submitGuests(url, people) {
  for (const person of people) {
    const body = new URLSearchParams(person);
    const response = await fetch(`${url}/guests/${randomUUID()}`, { method: 'POST', body });
    expect(response.status).toBe(200);
  }
}

/** Fills in an item of FAMILY, and sends it. */
export async function fillPersonForm(page, person) {
  await page.getByLabel('First name').fill(person.first_name);
  await page.getByLabel('Day').fill(person.birth_day);
  await page.getByLabel('Month').selectOption(person.birth_month);
  await page.getByLabel('Year').fill(person.birth_year);
  await page.locator(`[name=sex][value=${person.sex}]`).check();
  await page.getByLabel('Nationality').selectOption(person.nationality);
  await page.locator(`[name=document][value=${person.document}]`).check();
  if (person.document_number) await page.getByLabel('Document number').fill(person.document_number);
  await getButton(page, /^Save/).click();
}

export async function describeHost(hotel, fields) {
  const propertyId = hotel.property.id;
  await hotel.sendRequest('PUT', '/billing-profile', {
    propertyId,
    companyName: 'Vila Jezero d.o.o.',
    iban: 'SI56263300012039086',
  });
  await hotel.sendRequest('PUT', '/host-profile', {
    propertyId,
    address: 'Jezerska pot 12, 4260 Bled',
    directions:
      'At the lake, turn left. We are the third house on the right.\nParking is behind it.',
    phone: '+386 4 555 01 20',
    ...fields,
  });
}
