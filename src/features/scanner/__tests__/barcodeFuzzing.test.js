import { isValid, parseISO } from 'date-fns';
import * as fc from 'fast-check';

import { parseAamvaBarcode } from '../aamva';
import { extractMrzText } from '../mrzText';

fc.configureGlobal({ seed: 20270610, numRuns: 500 });

const LICENCE_START = '@\n\x1e\rANSI 636000100002DL00410278DLDAQT64235789';
const ELEMENT_IDS = ['DAA', 'DAC', 'DAD', 'DAJ', 'DBA', 'DBB', 'DBC', 'DCG', 'DCS', 'DCT'];

const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
const elementValue = fc.oneof(
  anyText,
  fc.stringMatching(/^[0-3]{8}$/),
  fc.constantFrom(...Object.getOwnPropertyNames(Object.prototype)),
);
const licencePayload = fc
  .array(fc.tuple(fc.constantFrom(...ELEMENT_IDS), elementValue))
  .map((elements) => [LICENCE_START, ...elements.map(([id, value]) => id + value)].join('\n'));
const mrzLikePayload = fc
  .array(fc.oneof(anyText, fc.stringMatching(/^P<<[A-Z0-9<]{41}$/)), { maxLength: 4 })
  .map((lines) => lines.join('\n'));

function checkEach(arbitrary, assertion) {
  fc.assert(fc.property(arbitrary, assertion));
}

test('a damaged header gives no scan, or one with a document number', () => {
  checkEach(fc.tuple(fc.nat(LICENCE_START.length), anyText), ([length, rest]) => {
    const scan = parseAamvaBarcode(LICENCE_START.slice(0, length) + rest);

    expect(scan === null || scan.guest.documentNumber.length > 0).toBe(true);
  });
});

test('any licence gives a sex and a country that the guest form accepts', () => {
  checkEach(licencePayload, (payload) => {
    const { guest } = parseAamvaBarcode(payload);

    expect(['M', 'F', 'X', null]).toContain(guest.sex);
    expect(['US', 'CA']).toContain(guest.nationality);
  });
});

test('any licence gives only real dates', () => {
  checkEach(licencePayload, (payload) => {
    const { guest, expiryDate } = parseAamvaBarcode(payload);
    const dates = [guest.birthDate, expiryDate].filter((date) => date !== null);

    expect(dates.filter((date) => !isValid(parseISO(date)))).toEqual([]);
  });
});

test('only MRZ characters of a payload are extracted for the server', () => {
  checkEach(mrzLikePayload, (payload) => {
    expect(extractMrzText(payload) ?? '').toMatch(/^[A-Z0-9<\n]{0,92}$/);
  });
});
