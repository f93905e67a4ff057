export const LENA = {
  id: 'submission-1',
  version: 1,
  firstName: 'Lena',
  lastName: 'Hoffmann',
  birthDate: '1988-03-14',
  sex: 'F',
  nationality: 'DE',
  addressCountry: 'DE',
  documentType: 'passport',
  documentKind: null,
  documentNumber: 'C01X00T47',
  isDuplicate: false,
};
