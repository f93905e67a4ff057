import { act, screen } from '@testing-library/react-native';

import { apiMock, createPendingReply } from '../../../../jest/apiMock';
import { pressButton, pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { useConnectionStore } from '../../../stores/connectionStore';
import { ImportScreen } from '../screens/ImportScreen';

const FILE = { uri: 'file:///stays.csv', name: 'stays.csv', size: 500 };
const COUNTS = {
  createCount: 1,
  updateCount: 0,
  changedCount: 0,
  duplicateCount: 0,
  dateCorrectionCount: 0,
  errorCount: 0,
};
const ROW = {
  rowNumber: 2,
  outcome: 'create',
  errors: [],
  warnings: [],
  mainGuestName: 'Lena Hoffmann',
  unitName: 'Room 1',
  arrival: '2027-07-03',
  departure: '2027-07-05',
  totalPrice: '200.00',
  currency: 'EUR',
  status: 'confirmed',
};
const PREVIEW = {
  ...COUNTS,
  layout: 'airbnb',
  sheetNames: [''],
  sheetIndex: 0,
  columns: ['mainGuestName', 'arrival', 'departure'].map((field) => ({ header: field, field })),
  statusNames: [],
  listings: [{ name: 'Lake Studio', rowCount: 1, unitIds: ['unit-1'] }],
  newChannelNames: [],
  rows: [ROW],
  unlistedRowCount: 0,
};

async function chooseFile(previewFields = {}, file = FILE) {
  const filePicker = { pickFile: async () => file, releaseFile: jest.fn() };
  apiMock.onGet('/units').reply(200, { items: [{ id: 'unit-1', name: 'Room 1', maxGuests: 2 }] });
  apiMock.onGet('/imports/progress').reply(200, { savedCount: 2000, totalCount: 5000 });
  apiMock.onPost('/imports/preview').reply(200, { ...PREVIEW, ...previewFields });
  await renderScreen(ImportScreen, { services: { filePicker } });
  await pressButton('Choose a file');
  return filePicker;
}

async function openPreview(previewFields) {
  await chooseFile(previewFields);
  await pressButton('Continue');
}

function buildChangedRow(reservationId, changeFields) {
  const differences = [{ field: 'totalPrice', storedValue: '2000.00', fileValue: '200.00' }];
  const change = { reservationId, version: 3, isCertain: true, needsDecision: true, differences };
  return { ...ROW, outcome: 'changed', change: { ...change, ...changeFields } };
}

function getLastOptions() {
  return JSON.parse(apiMock.history.post.at(-1).data.get('options'));
}

test('a file above the size limit is refused without an upload', async () => {
  await chooseFile({}, { ...FILE, size: 11 * 1024 * 1024 });

  expect(await screen.findByText(/over 10 MB/)).toBeOnTheScreen();
  expect(apiMock.history.post).toHaveLength(0);
});

test('a failure of the file picker is reported', async () => {
  const filePicker = { pickFile: () => Promise.reject(new Error('The file is unreadable.')) };
  await renderScreen(ImportScreen, { services: { filePicker } });

  await pressButton('Choose a file');

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
});

test('a missing required column blocks the next step', async () => {
  await chooseFile({ columns: PREVIEW.columns.slice(1) });

  expect(await screen.findByText('Still needed: Guest name')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('an ambiguous date must be answered', async () => {
  const readings = { day_first: '2027-04-03', month_first: '2027-03-04' };

  await chooseFile({ dateAmbiguity: { rowNumber: 2, value: '03/04/2027', readings } });

  expect(await screen.findByRole('radio', { name: /3 April 2027/ })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('the preview says that Airbnb earnings have no commission', async () => {
  await openPreview();

  expect(screen.getByText(/imported as the price, with no commission/)).toBeOnTheScreen();
});

test('a problem is shown with its row number', async () => {
  const errors = [{ code: 'unknown_status', field: 'status', value: 'Maybe' }];

  await openPreview({
    errorCount: 1,
    rows: [ROW, { ...ROW, rowNumber: 7, outcome: 'error', errors }],
  });

  expect(screen.getByText(/^Row 7/)).toBeOnTheScreen();
  expect(screen.getByText(/“Maybe” isn’t a known status/)).toBeOnTheScreen();
});

test('a file without new rows cannot be imported', async () => {
  await openPreview({ createCount: 0, duplicateCount: 1 });

  expect(screen.getByText('Nothing to import')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('an import cannot start while offline', async () => {
  await openPreview();

  await act(() => useConnectionStore.setState({ hasNetwork: false }));

  expect(screen.getByRole('button', { name: 'Import 1 reservation' })).toBeDisabled();
});

test('a running import shows its progress', async () => {
  apiMock.onPost('/imports').reply(createPendingReply);
  await openPreview();

  await pressButton('Import 1 reservation');

  expect(await screen.findByText('2,000 of 5,000 saved')).toBeOnTheScreen();
});

test('the picked file is released when the screen closes', async () => {
  const filePicker = await chooseFile();
  await screen.findByText('Lake Studio');

  await screen.unmount();

  expect(filePicker.releaseFile.mock.calls).toEqual([[FILE]]);
});

test('a file that is not Unicode is read again with the chosen encoding', async () => {
  const readings = { 'windows-1252': 'Hélène', 'windows-1250': 'Hélčne' };
  apiMock.onPost('/imports/preview').replyOnce(422, { code: 'unknown_encoding', readings });
  await chooseFile();

  await pressControl('radio', /^Hélène/);
  await pressButton('Continue');

  expect(await screen.findByText('Match rooms to your units')).toBeOnTheScreen();
  expect(getLastOptions()).toEqual({ encoding: 'windows-1252' });
});

test('an unknown status is sent with the status chosen for it', async () => {
  await chooseFile({ statusNames: [{ name: 'Dropped', rowCount: 3, status: null }] });

  await pressButton(/^Dropped/);
  await pressControl('radio', 'Cancelled');
  await pressButton('Continue');

  await screen.findByText('Match rooms to your units');
  expect(getLastOptions()).toEqual({ statusesByName: { Dropped: 'cancelled' } });
});

test('a changed row shows its difference and must be decided', async () => {
  await openPreview({ rows: [buildChangedRow('first')] });

  expect(
    screen.getByLabelText(/^Total price: .*2,000.* in Keyrack, .*200.* in the file$/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a decision is sent with the version that was shown', async () => {
  await openPreview({ rows: [buildChangedRow('first')] });

  await pressControl('radio', 'Update');
  await pressButton('Continue');

  await screen.findByText('Ready to import');
  expect(getLastOptions()).toEqual({ decisions: { first: { version: 3, action: 'update' } } });
});

test('"Update all" leaves a row that may be another stay undecided', async () => {
  const uncertainRow = buildChangedRow('third', { isCertain: false });
  await openPreview({ rows: [buildChangedRow('first'), buildChangedRow('second'), uncertainRow] });

  await pressButton('Update all');

  expect(screen.getByText('1 reservation still needs your choice.')).toBeOnTheScreen();
});

test('an overlap names the stored stay', async () => {
  const errors = [{ code: 'overlap', value: 'KR-7H2M4Q', otherGuestName: 'Tina Kos' }];

  await openPreview({ errorCount: 1, rows: [{ ...ROW, outcome: 'error', errors }] });

  expect(screen.getByText(/^Tina Kos \(KR-7H2M4Q\) already has this unit/)).toBeOnTheScreen();
});

test('a stay in a blocked unit has a warning', async () => {
  await openPreview({ rows: [{ ...ROW, warnings: [{ code: 'unit_blocked' }] }] });

  expect(screen.getByText(/^The unit is blocked/)).toBeOnTheScreen();
});
