import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderForm, saveForm, selectUnit } from './editScreen';
import { apiMock } from '../../../../jest/apiMock';
import { buildReservation } from '../../../../jest/fixtures';
import { pressControl } from '../../../../jest/interactions';
import { buildHistoryEntry, RESERVATION_URL } from '../../../../jest/reservationDetail';

const HISTORY_ENTRY = buildHistoryEntry({
  changes: [{ field: 'phone', before: '+49 555 010 2030', after: '+386 40 111 222' }],
});

test("the form starts from the server's version, not the cached one", async () => {
  await renderForm({ version: 5 });

  expect(await saveForm()).toMatchObject({ version: 5 });
});

test('another unit for an in-house stay warns that past nights move too', async () => {
  const stay = { unitId: 'unit-1', arrival: '2027-06-08', departure: '2027-06-14' };
  await renderForm({ ...stay, status: 'checked_in', segments: [stay] });

  await selectUnit(/^Attic/);

  expect(await screen.findByText(/nights already spent in Lake Suite/)).toBeOnTheScreen();
});

test('the form keeps its version when the reservation is refetched', async () => {
  const queryClient = await renderForm();
  apiMock.onGet(RESERVATION_URL).reply(200, buildReservation({ version: 2, reference: 'KR-2' }));

  await act(() => queryClient.invalidateQueries());
  await screen.findByText('KR-2');

  expect(await saveForm()).toMatchObject({ version: 1 });
});

test('a stay in a unit without a quote can be saved', async () => {
  await renderForm({}, []);

  expect(await saveForm()).toMatchObject({ unitId: 'unit-1' });
});

test.each(['cancelled', 'no_show'])('the stay is read-only with status %s', async (status) => {
  await renderForm({ status });

  expect(screen.getByText(/can’t be changed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Dates/ })).toBeNull();
});

test('an owner can override a restriction', async () => {
  const violations = [{ code: 'closed', date: '2027-06-11' }];
  apiMock.onPut(RESERVATION_URL).replyOnce(422, { code: 'restriction_violation', violations });
  await renderForm();
  await selectUnit(/Attic/);
  await pressControl('button', 'Keep €670.00');

  await pressControl('button', 'Save');

  expect(await saveForm('Save anyway')).toMatchObject({ overrideRestrictions: true });
});

test('a stay is extended without choosing its arrival again', async () => {
  await renderForm({ arrival: '2027-06-08' });

  await pressControl('button', /^Dates/);
  await pressControl('button', /^Departure/);
  await pressControl('checkbox', /20 June 2027/);
  await pressControl('button', 'Done');
  await pressControl('button', 'Use €700.00');

  expect(await saveForm()).toMatchObject({ arrival: '2027-06-08', departure: '2027-06-20' });
});

describe('a moved stay that is shortened to its first part', () => {
  beforeEach(async () => {
    const segments = [
      { unitId: 'unit-1', unitName: 'Lake Suite', arrival: '2027-06-10', departure: '2027-06-12' },
      { unitId: 'unit-2', unitName: 'Attic', arrival: '2027-06-12', departure: '2027-06-14' },
    ];
    await renderForm({ unitId: 'unit-2', unitName: 'Attic', segments });

    await pressControl('button', /^Dates/);
    await pressControl('button', /^Departure/);
    await pressControl('checkbox', /12 June 2027/);
    await pressControl('button', 'Done');
  });

  test('selects the unit of that part', async () => {
    expect(await screen.findByRole('radio', { name: /Lake Suite/ })).toBeChecked();
  });

  test('no longer lists the unit of the dropped part', () => {
    expect(screen.queryByRole('radio', { name: /Attic/ })).toBeNull();
  });
});

describe('after a version conflict', () => {
  beforeEach(async () => {
    apiMock.onPut(RESERVATION_URL).replyOnce(409, {
      code: 'version_conflict',
      latestReservation: buildReservation({ version: 2, phone: '+386 40 111 222' }),
      history: [HISTORY_ENTRY],
    });
    await renderForm();
    await fireEvent.changeText(screen.getByLabelText('Note'), 'Late arrival');
    await pressControl('button', 'Save');
    await screen.findByText('Changed by someone else');
  });

  test('the sheet shows who changed what', () => {
    expect(screen.getByText(/Luka Kranjc/)).toBeOnTheScreen();
    expect(screen.getByText(/\+386 40 111 222/)).toBeOnTheScreen();
  });

  test('Reload replaces the input with the latest version', async () => {
    await pressControl('button', 'Reload');

    expect(await saveForm()).toMatchObject({ version: 2, phone: '+386 40 111 222', note: '' });
  });

  test('the input can be kept on top of the latest version', async () => {
    await pressControl('button', 'Keep my changes');

    expect(await saveForm()).toMatchObject({
      version: 2,
      phone: '+386 40 111 222',
      note: 'Late arrival',
    });
  });

  test('kept input still counts as unsaved', async () => {
    await pressControl('button', 'Keep my changes');

    await fireEvent.press(screen.getAllByRole('button', { name: 'Close' })[0]);

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
