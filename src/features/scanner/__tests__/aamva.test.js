import { parseAamvaBarcode } from '../aamva';

const HEADER = '@\n\x1e\rANSI 636000100002DL00410278ZV03190008DL';
const ELEMENTS = {
  DAQ: 'T64235789',
  DCS: 'CARTER',
  DAC: 'MICHAEL',
  DBB: '06071986',
  DBA: '06072030',
  DBC: '1',
  DCG: 'USA',
};

function parseLicence(changes, header = HEADER) {
  const lines = Object.entries({ ...ELEMENTS, ...changes })
    .filter(([, value]) => value !== null)
    .map(([id, value]) => id + value);
  return parseAamvaBarcode(`${header}${lines.join('\n')}\rZVZVA01\r`);
}

test('a US licence yields every field, with a presumed nationality', () => {
  expect(parseLicence()).toEqual({
    guest: {
      firstName: 'Michael',
      lastName: 'Carter',
      birthDate: '1986-06-07',
      sex: 'M',
      nationality: 'US',
      addressCountry: 'US',
      documentType: 'other',
      documentKind: 'driving_licence',
      documentNumber: 'T64235789',
    },
    uncertainFields: ['nationality'],
    expiryDate: '2030-06-07',
  });
});

test.each([
  ['a Canadian date', { DBB: '19850131' }, { birthDate: '1985-01-31' }],
  ['an impossible date', { DBB: '02311985' }, { birthDate: null }],
  ['a province without a country', { DCG: null, DAJ: 'ON' }, { addressCountry: 'CA' }],
  ['an unspecified sex', { DBC: '9' }, { sex: null }],
  ['a middle name', { DAD: 'JOHN,PAUL' }, { firstName: 'Michael John Paul' }],
  ['a placeholder middle name', { DAD: 'NONE' }, { firstName: 'Michael' }],
  ['a compound surname', { DCS: "O'NEIL-SMITH" }, { lastName: "O'Neil-Smith" }],
  ['an element id in a name', { DCS: 'DACOST' }, { firstName: 'Michael', lastName: 'Dacost' }],
  ['version 3 given names', { DAC: null, DCT: 'MARY,ANN' }, { firstName: 'Mary Ann' }],
  [
    'a version 1 full name',
    { DCS: null, DAC: null, DAA: 'DOE,JANE,Q' },
    { firstName: 'Jane Q', lastName: 'Doe' },
  ],
])('%s is converted', (_description, changes, expected) => {
  expect(parseLicence(changes).guest).toMatchObject(expected);
});

test.each([
  ['without control characters', 'ANSI 636000100002DL00410278ZV03190008DL'],
  ['of version 1', '@\n\x1c\rAAMVA6360000101DL00290178DL'],
  ['on its own line', '@\nANSI 636000100001DL00310278\nDL'],
])('a header %s is accepted', (_description, header) => {
  expect(parseLicence({}, header).guest.documentNumber).toBe('T64235789');
});

test('an ID subfile is an identity card', () => {
  expect(parseLicence({}, 'ANSI 636000100001ID00310278ID').guest.documentType).toBe('id_card');
});

test('a truncated surname is uncertain', () => {
  expect(parseLicence({ DDE: 'T' }).uncertainFields).toContain('lastName');
});

test.each(['', 'https://example.com', HEADER])('the payload %j is no licence', (payload) => {
  expect(parseAamvaBarcode(payload)).toBeNull();
});
