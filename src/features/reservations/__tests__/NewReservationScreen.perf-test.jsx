import { fireEvent, screen } from '@testing-library/react-native';
import { measureRenders } from 'reassure';

import { buildQuote } from './quoteFixtures';
import { apiMock } from '../../../../jest/apiMock';
import { CHANNELS } from '../../../../jest/fixtures';
import { buildScreenElement } from '../../../../jest/renderScreen';
import { NewReservationScreen } from '../screens/NewReservationScreen';

test('New reservation: typing a name of ten letters', async () => {
  apiMock.onGet('/availability').reply(200, { items: [buildQuote()] });
  apiMock.onGet('/channels').reply(200, { items: CHANNELS });

  await measureRenders(await buildScreenElement(NewReservationScreen), {
    runs: 3,
    async scenario() {
      await screen.findByText('Unit · 1 free');
      for (let length = 1; length <= 10; length += 1) {
        await fireEvent.changeText(screen.getByLabelText('Name'), 'a'.repeat(length));
      }
    },
  });
});
