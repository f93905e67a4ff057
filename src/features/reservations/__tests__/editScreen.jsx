import { useQueryClient } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildQuote } from './quoteFixtures';
import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { buildReservation, CHANNELS } from '../../../../jest/fixtures';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { RESERVATION_URL } from '../../../../jest/reservationDetail';
import { Button } from '../../../components';
import { cacheReservation } from '../../../queries/reservations';
import { EditReservationScreen } from '../screens/EditReservationScreen';

export const QUOTES = [
  buildQuote({ totalPrice: '700.00' }),
  buildQuote({ unitId: 'unit-2', unitName: 'Attic', totalPrice: '480.00' }),
];

/** Opens the form from a screen that has cached version 1. Returns the query client. */
export async function openForm(cachedFields) {
  apiMock.onGet('/channels').reply(200, { items: CHANNELS });
  const onOpen = jest.fn((queryClient) =>
    cacheReservation(queryClient, buildReservation(cachedFields)),
  );

  function PreviousScreen({ navigation }) {
    const queryClient = useQueryClient();
    function handlePress() {
      onOpen(queryClient);
      navigation.navigate('EditReservation', { reservationId: 'reservation-1' });
    }
    return <Button label="Edit" onPress={handlePress} />;
  }

  const routes = [{ name: 'EditReservation', component: EditReservationScreen }];
  await renderScreen(PreviousScreen, { routes });
  await pressControl('button', 'Edit');
  return onOpen.mock.lastCall[0];
}

/** Like `openForm`, but answers its requests and waits for its last fields. */
export async function renderForm(fields, quotes = QUOTES) {
  apiMock.onGet(RESERVATION_URL).reply(200, buildReservation(fields));
  apiMock.onGet('/availability').reply(200, { items: quotes });
  const queryClient = await openForm();
  await screen.findByRole('radio', { name: 'Direct' });
  return queryClient;
}

/** Saves successfully, and returns the request's body. */
export async function saveForm(buttonName = 'Save') {
  apiMock.onPut(RESERVATION_URL).reply(200, buildReservation());
  await pressControl('button', buttonName);
  await screen.findByText('Changes saved');
  return listRequestBodies('put', RESERVATION_URL).at(-1);
}

export async function selectUnit(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}
