// Invented documents. `photoName` is a photo that the dev server generates.

function buildAamvaPayload(issuerId, elements) {
  const lines = Object.entries(elements).map(([id, value]) => id + value);
  const subfile = `DL${lines.join('\n')}\r`;
  const length = String(subfile.length).padStart(4, '0');
  return `@\n\x1e\rANSI ${issuerId}100001DL0031${length}${subfile}`;
}

export const TEST_DOCUMENTS = [
  { label: 'Passport photo', photoName: 'passport' },
  { label: 'ID card photo', photoName: 'id-card' },
  { label: 'Expired passport photo', photoName: 'expired-passport' },
  { label: 'Blurred photo', photoName: 'blurred-passport' },
  {
    label: 'US licence barcode',
    barcode: buildAamvaPayload('636000', {
      DAQ: 'T64235789',
      DCS: 'CARTER',
      DAC: 'MICHAEL',
      DBB: '06061986',
      DBA: '06062060',
      DBC: '1',
      DCG: 'USA',
    }),
  },
  {
    label: 'Canadian licence barcode',
    barcode: buildAamvaPayload('636012', {
      DAQ: 'T7654-32108-50131',
      DCS: 'TREMBLAY',
      DAC: 'CLAIRE',
      DBB: '19850131',
      DBA: '20600131',
      DBC: '2',
      DCG: 'CAN',
    }),
  },
  {
    label: 'QR code with MRZ text',
    barcode: [
      'P<ITAROSSI<<GIULIA<<<<<<<<<<<<<<<<<<<<<<<<<<',
      'YA55120346ITA9309212F6005199<<<<<<<<<<<<<<<4',
    ].join('\n'),
  },
  { label: 'QR code with a web address', barcode: 'https://example.com/menu' },
];
