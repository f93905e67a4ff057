import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { pressControl } from '../../../../jest/interactions';
import { openScreen } from '../../../../jest/renderScreen';
import { EditUnitScreen } from '../screens/EditUnitScreen';

const UNIT = {
  id: 'unit-1',
  name: 'Lipa',
  type: 'apartment',
  maxGuests: 4,
  basePrice: '150.00',
  active: true,
  firstServiceDate: null,
  deactivationDate: null,
  includedGuests: null,
  extraAdultPrice: '0.00',
  extraChildPrice: '0.00',
  unitGroupId: 'group-1',
};
const GROUP = { id: 'group-1', name: 'Apartments', unitIds: ['unit-1', 'unit-2'] };

async function renderForm(fields) {
  apiMock.onGet('/units').reply(200, { items: [{ ...UNIT, ...fields }] });
  apiMock.onGet('/unit-groups').reply(200, { items: [GROUP], proposals: [] });
  apiMock.onPut('/units/unit-1').reply(200, UNIT);
  await openScreen(EditUnitScreen, { params: { unitId: 'unit-1' } });
  await screen.findByLabelText('Unit name');
}

async function saveForm() {
  await pressControl('button', 'Save');
  await screen.findByText('Unit saved');
  return listRequestBodies('put', '/units/unit-1')[0];
}

test('extra guest prices start with two included guests', async () => {
  await renderForm();

  await pressControl('switch', 'Charge for extra guests');
  await fireEvent.changeText(screen.getByLabelText('Extra adult'), '20');

  expect(await saveForm()).toEqual({ includedGuests: 2, extraAdultPrice: '20' });
});

test('stored prices can be applied to the whole group', async () => {
  await renderForm({ includedGuests: 2, extraAdultPrice: '20.00' });

  await pressControl('switch', 'Use for all of Apartments');

  expect(await saveForm()).toEqual({ applyToGroup: true });
});

test('an invalid price that has been switched off does not block saving', async () => {
  await renderForm({ includedGuests: 2 });
  await fireEvent.changeText(screen.getByLabelText('Extra child'), 'x');

  await pressControl('switch', 'Charge for extra guests');

  expect(await saveForm()).toEqual({ includedGuests: null });
});

test('a single room has no extra guests', async () => {
  await renderForm({ maxGuests: 1 });

  expect(screen.queryByText('Charge for extra guests')).toBeNull();
});
