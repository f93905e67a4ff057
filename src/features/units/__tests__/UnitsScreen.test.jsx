import { screen } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { EditUnitScreen } from '../screens/EditUnitScreen';
import { UnitsScreen } from '../screens/UnitsScreen';

const UNIT = {
  id: 'unit-1',
  name: 'Lake Suite',
  type: 'suite',
  maxGuests: 4,
  basePrice: '160.00',
  active: true,
  firstServiceDate: null,
  deactivationDate: null,
};

test.each([
  [{ active: false, deactivationDate: '2027-06-10' }, 'Inactive'],
  [{ active: true, deactivationDate: '2027-06-10' }, 'Inactive'],
  [{ active: true, deactivationDate: '2027-06-11' }, 'Inactive from 11 Jun'],
  [{ firstServiceDate: '2027-07-01' }, 'Starts 1 Jul'],
])('a unit with %j is labelled %p', async (fields, expected) => {
  apiMock.onGet('/units').reply(200, { items: [{ ...UNIT, ...fields }] });

  await renderScreen(UnitsScreen);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a scheduled deactivation can be cancelled', async () => {
  apiMock.onGet('/units').reply(200, { items: [{ ...UNIT, deactivationDate: '2027-06-11' }] });
  apiMock.onPost('/units/unit-1/reactivate').reply(200, UNIT);
  await renderScreen(EditUnitScreen, { params: { unitId: UNIT.id } });

  await pressButton('Cancel deactivation');

  expect(await screen.findByText('The unit stays active')).toBeOnTheScreen();
});

test('a property without units shows the empty state', async () => {
  apiMock.onGet('/units').reply(200, { items: [] });

  await renderScreen(UnitsScreen);

  expect(await screen.findByText('No units yet')).toBeOnTheScreen();
});

test('an unreachable server disables adding a unit', async () => {
  apiMock.onGet('/units').networkError();

  await renderScreen(UnitsScreen);
  await screen.findByText('Can’t reach Keyrack');

  expect(screen.getByRole('button', { name: 'Add unit' })).toBeDisabled();
});
