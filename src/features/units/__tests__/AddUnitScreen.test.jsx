import { screen } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { PROPERTY } from '../../../../jest/fixtures';
import { renderScreen } from '../../../../jest/renderScreen';
import { AddUnitScreen } from '../screens/AddUnitScreen';

test.each([
  [true, 'Thu 10 Jun'],
  [false, 'Choose a date'],
])('with hasPastStays %p, the first day in service shows %p', async (hasPastStays, expected) => {
  apiMock.onGet('/properties/property-1').reply(200, { ...PROPERTY, hasPastStays });

  await renderScreen(AddUnitScreen);

  expect(await screen.findByLabelText(`First day in service: ${expected}`)).toBeOnTheScreen();
});
