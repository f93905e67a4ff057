// Parses the PDF417 barcode of US and Canadian driving licences and ID cards (AAMVA, any version).
import { isValid, parseISO } from 'date-fns';

// Scanners drop or replace the control characters that precede this marker.
const HEADER_MARKER = /(?:ANSI ?|AAMVA)\d{6}/;
const SUBFILE_TYPE = /(?:DL|ID|EN)(?=D[A-Z]{2})/;
const ELEMENT_ID_LENGTH = 3;
const PLACEHOLDER_NAMES = ['NONE', 'UNAVL', 'UNAVAIL'];
const SEXES_BY_CODE = new Map(Object.entries({ 1: 'M', 2: 'F', M: 'M', F: 'F', X: 'X' }));
const COUNTRIES_BY_CODE = new Map(Object.entries({ USA: 'US', CAN: 'CA' }));
const CANADIAN_PROVINCES = 'AB BC MB NB NL NS NT NU ON PE QC SK YT'.split(' ');

/** Returns the subfile type and the values by element id, or null for another kind of payload. */
function parseSubfile(payload) {
  const headerIndex = payload.search(HEADER_MARKER);
  if (headerIndex < 0) return null;
  const content = payload.slice(headerIndex);
  const match = SUBFILE_TYPE.exec(content);
  if (!match) return null;

  const [type] = match;
  const elements = {};
  for (const line of content.slice(match.index + type.length).split(/[\r\n]+/)) {
    elements[line.slice(0, ELEMENT_ID_LENGTH)] ||= line.slice(ELEMENT_ID_LENGTH).trim();
  }
  return { type, elements };
}

/** US dates are MMDDYYYY. Canada and version 1 use YYYYMMDD, whose century is not a month. */
function parseDate(text = '') {
  const digits = text.replace(/\D/g, '');
  if (digits.length !== 8) return null;
  const startsWithYear = Number(digits.slice(0, 2)) > 12;
  const isoDigits = startsWithYear ? digits : digits.slice(4) + digits.slice(0, 4);
  const isoDate = `${isoDigits.slice(0, 4)}-${isoDigits.slice(4, 6)}-${isoDigits.slice(6)}`;
  return isValid(parseISO(isoDate)) ? isoDate : null;
}

function formatName(parts) {
  const words = parts.join(' ').split(/[\s,$]+/);
  const name = words
    .filter((word) => word && !PLACEHOLDER_NAMES.includes(word.toUpperCase()))
    .join(' ');
  return name.toLowerCase().replace(/(^|[ '-])./g, (start) => start.toUpperCase()) || null;
}

/** Version 1 has the whole name in one element, in an order that issuers disagree on. */
function parseFullName(fullName) {
  const isSurnameFirst = /[,$]/.test(fullName);
  const parts = fullName.split(isSurnameFirst ? /[,$]/ : /\s+/);
  const surname = isSurnameFirst ? parts.shift() : parts.pop();
  return { firstName: formatName(parts), lastName: formatName([surname]), isGuessed: true };
}

function parseNames(elements) {
  const surname = elements.DCS || elements.DAB;
  if (!surname) return parseFullName(elements.DAA ?? '');
  const givenNames = elements.DAC ? [elements.DAC, elements.DAD] : [elements.DCT];
  return { firstName: formatName(givenNames), lastName: formatName([surname]), isGuessed: false };
}

function parseCountry({ DCG: countryCode, DAJ: jurisdiction }) {
  const isCanadian = CANADIAN_PROVINCES.includes(jurisdiction);
  return COUNTRIES_BY_CODE.get(countryCode) ?? (isCanadian ? 'CA' : 'US');
}

/** @returns {import('../../services/schema').DocumentScan | null} */
export function parseAamvaBarcode(payload) {
  const subfile = parseSubfile(payload);
  if (!subfile?.elements.DAQ) return null;

  const {
    DAQ: documentNumber,
    DBA: expiryDate,
    DBB: birthDate,
    DBC: sexCode,
    DDE: lastNameTruncation,
    DDF: firstNameTruncation,
    DDG: middleNameTruncation,
  } = subfile.elements;
  const { firstName, lastName, isGuessed } = parseNames(subfile.elements);
  const country = parseCountry(subfile.elements);
  const isUncertain = {
    firstName: isGuessed || firstNameTruncation === 'T' || middleNameTruncation === 'T',
    lastName: isGuessed || lastNameTruncation === 'T',
    // The barcode has no nationality, and the issuing country is the likeliest one.
    nationality: true,
  };
  return {
    guest: {
      firstName,
      lastName,
      birthDate: parseDate(birthDate),
      sex: SEXES_BY_CODE.get(sexCode) ?? null,
      nationality: country,
      addressCountry: country,
      documentType: subfile.type === 'ID' ? 'id_card' : 'other',
      documentKind: subfile.type === 'ID' ? undefined : 'driving_licence',
      documentNumber,
    },
    uncertainFields: Object.keys(isUncertain).filter((name) => isUncertain[name]),
    expiryDate: parseDate(expiryDate),
  };
}
