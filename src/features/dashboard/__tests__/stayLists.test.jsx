import { fireEvent, screen } from '@testing-library/react-native';

import { ARRIVING_STAY, buildStays, renderDashboard } from './renderDashboard';
import { apiMock, createPendingReply, listRequestBodies } from '../../../../jest/apiMock';
import { pressButton, pressControl } from '../../../../jest/interactions';

const CHECK_IN_URL = '/reservations/reservation-1/check-in';

function listGuestNames() {
  return screen.getAllByText(/^Guest \d+$/).map((text) => text.props.children);
}

test('a tile switches the list', async () => {
  const [arrivingStay, departingStay] = buildStays(2);
  await renderDashboard({ arrivals: [arrivingStay], departures: [departingStay] });

  await pressControl('radio', 'Departures: 1');

  expect(listGuestNames()).toEqual(['Guest 1']);
});

test('an arrival has its time, party, channel, unit state, notes and amount', async () => {
  const fields = { arrivalTime: '17:30:00', unitReadiness: 'ready', stayNumber: 5, note: 'Dog' };
  await renderDashboard({ arrivals: [{ ...ARRIVING_STAY, ...fields, cleaningNote: 'Cot' }] });

  expect(screen.getByRole('button', { name: /^Lena Hoffmann/ })).toHaveAccessibleName(
    'Lena Hoffmann, Lake Suite, 17:30 4 nights, 3 guests, Direct, Room ready, Cot · 5th stay, Dog, €670.00 due',
  );
});

test('arrivals are ordered by time, with the check-in time for an unknown one', async () => {
  const times = ['16:00:00', null, '14:00:00'];
  await renderDashboard({
    arrivals: buildStays(3).map((stay, index) => ({ ...stay, arrivalTime: times[index] })),
  });

  expect(listGuestNames()).toEqual(['Guest 2', 'Guest 1', 'Guest 0']);
});

test('arrivals that are checked in are listed last', async () => {
  const [firstStay, secondStay] = buildStays(2);
  await renderDashboard({
    arrivals: [{ ...firstStay, status: 'checked_in', dueAction: null }, secondStay],
  });

  expect(listGuestNames()).toEqual(['Guest 1', 'Guest 0']);
});

test('the amount to collect leaves out refunds', async () => {
  const balances = ['100.10', '0.20', '-50.00'];
  await renderDashboard({
    arrivals: buildStays(3).map((stay, index) => ({ ...stay, balance: balances[index] })),
  });

  expect(screen.getByText('To collect €100.30')).toBeOnTheScreen();
});

test('a departure’s unit is due by the arrival of its next guests', async () => {
  const fields = { id: 'departed', status: 'checked_out', dueAction: null, unitReadiness: 'dirty' };
  await renderDashboard({
    arrivals: [{ ...ARRIVING_STAY, arrivalTime: '16:30:00' }],
    departures: [{ ...ARRIVING_STAY, ...fields }],
  });

  await pressControl('radio', 'Departures: 1');

  expect(screen.getByText('To clean by 16:30')).toBeOnTheScreen();
});

test('a list of 200 stays mounts eight rows', async () => {
  await renderDashboard({ arrivals: buildStays(200) });

  expect(listGuestNames()).toHaveLength(8);
});

test('the full list can be searched', async () => {
  await renderDashboard({ arrivals: buildStays(200) });
  await pressButton('See all 200');

  await fireEvent.changeText(await screen.findByRole('searchbox'), 'guest 199');

  expect(await screen.findByText('1 of 200 reservations')).toBeOnTheScreen();
});

describe('Check in on a row', () => {
  async function pressCheckIn(fields, property) {
    apiMock.onPost(CHECK_IN_URL).reply(createPendingReply);
    await renderDashboard({ arrivals: [{ ...ARRIVING_STAY, version: 4, ...fields }] }, property);
    await pressButton('Check in Lena Hoffmann');
  }

  async function expectCheckInRequest() {
    await screen.findByRole('button', { name: 'Check in Lena Hoffmann', busy: true });
    expect(listRequestBodies('post', CHECK_IN_URL)).toEqual([{ version: 4 }]);
  }

  test('sends the version of its stay', async () => {
    await pressCheckIn({ unitReadiness: 'ready' });

    await expectCheckInRequest();
  });

  test.each([
    ['dirty', 'Lake Suite isn’t clean yet'],
    ['occupied', 'Lake Suite is still occupied'],
  ])('warns of a unit that is %s', async (unitReadiness, expectedTitle) => {
    await pressCheckIn({ unitReadiness });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(listRequestBodies('post', CHECK_IN_URL)).toEqual([]);
  });

  test('continues after the warning is confirmed', async () => {
    await pressCheckIn({ unitReadiness: 'dirty' });

    await pressButton('Check in anyway');

    await expectCheckInRequest();
  });

  test('does not warn in a property that hides the cleaning status', async () => {
    await pressCheckIn({ unitReadiness: 'dirty' }, { showsCleaningStatus: false });

    await expectCheckInRequest();
  });
});
