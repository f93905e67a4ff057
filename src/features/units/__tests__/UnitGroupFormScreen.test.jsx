import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { pressButton } from '../../../../jest/interactions';
import { openScreen } from '../../../../jest/renderScreen';
import { UnitGroupFormScreen } from '../screens/UnitGroupFormScreen';

const GROUP_URL = '/unit-groups/group-1';

test('renaming a group does not send its units, which a colleague can have changed', async () => {
  apiMock.onPut(GROUP_URL).reply(200, {});
  const params = { group: { id: 'group-1', name: 'Doubles' }, unitIds: ['unit-1', 'unit-2'] };
  await openScreen(UnitGroupFormScreen, { params });

  await fireEvent.changeText(screen.getByDisplayValue('Doubles'), 'Double rooms');
  await pressButton('Save');

  await screen.findByText('Group saved');
  expect(listRequestBodies('put', GROUP_URL)).toEqual([{ name: 'Double rooms' }]);
});
