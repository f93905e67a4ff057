import { differenceInYears, parseISO } from 'date-fns';
import { z } from 'zod';

import { formatDateText, parseDateText } from './dateText';
import {
  choiceSchema,
  createRequiredTextSchema,
  createTextSchema,
  translateFieldError,
} from '../../utils/validation';

export const SEXES = ['F', 'M', 'X'];
export const DOCUMENT_TYPES = ['passport', 'id_card', 'other'];

const EMPTY_VALUES = {
  firstName: '',
  lastName: '',
  birthDate: '',
  sex: null,
  nationality: null,
  addressCountry: null,
  documentType: 'passport',
  documentNumber: '',
};

export function hasDocument({ documentType, documentKind }) {
  return !(documentType === 'other' && documentKind === 'child_without_document');
}

export function calculateAge(birthDate, today) {
  return differenceInYears(parseISO(today), parseISO(birthDate));
}

const guestFieldsSchema = z.object({
  firstName: createRequiredTextSchema(),
  lastName: createRequiredTextSchema(),
  birthDate: createRequiredTextSchema()
    .transform(parseDateText)
    .pipe(z.string(translateFieldError('invalidDate'))),
  sex: choiceSchema,
  nationality: choiceSchema,
  addressCountry: z.string().nullable(),
  documentType: choiceSchema,
  documentKind: z.string().nullish(),
  documentNumber: createTextSchema(40),
});

export const guestSchema = guestFieldsSchema.refine(
  (guest) => guest.documentNumber !== '' || !hasDocument(guest),
  // Without `when`, an error in another field would skip this check.
  { ...translateFieldError('required'), path: ['documentNumber'], when: () => true },
);

/** Splits "Tom de Vries" after the first word, and "de Vries, Tom" at the comma. */
function splitFullName(fullName) {
  const [beforeComma, afterComma] = fullName.split(',');
  if (afterComma) return { firstName: afterComma.trim(), lastName: beforeComma.trim() };
  const [firstWord, ...otherWords] = beforeComma.trim().split(/\s+/);
  if (otherWords.length === 0) return { firstName: '', lastName: firstWord };
  return { firstName: firstWord, lastName: otherWords.join(' ') };
}

/** The first guest of a reservation is presumed to be its main guest. */
export function getNewGuestValues(reservation) {
  const { guests, mainGuestName, guestCountry } = reservation;
  return {
    ...EMPTY_VALUES,
    ...(guests.length === 0 && !reservation.isUnnamed && splitFullName(mainGuestName)),
    nationality: guestCountry,
    addressCountry: guestCountry,
  };
}

/** Keeps what the members of a family usually share. */
export function getNextGuestValues({ lastName, nationality, addressCountry, documentType }) {
  return { ...EMPTY_VALUES, lastName, nationality, addressCountry, documentType };
}

export function getStoredGuestValues(guest) {
  return { ...guest, birthDate: formatDateText(guest.birthDate) };
}
