import { screen, userEvent } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { CHANNELS } from '../../../../jest/fixtures';
import { renderScreen } from '../../../../jest/renderScreen';
import { NewReservationFooter } from '../components/form/NewReservationFooter';
import { NewReservationScreen } from '../screens/NewReservationScreen';

// NewReservationFooter is not memoized, so it renders whenever the screen does.
jest.mock('../components/form/NewReservationFooter', () => ({ NewReservationFooter: jest.fn() }));

test.each(['Name', 'Phone', 'Note'])(
  'typing in %s does not re-render the screen',
  async (label) => {
    apiMock.onGet('/availability').reply(200, { items: [] });
    apiMock.onGet('/channels').reply(200, { items: CHANNELS });
    await renderScreen(NewReservationScreen);
    await screen.findByText(CHANNELS[0].name);
    NewReservationFooter.mockClear();

    await userEvent.type(screen.getByLabelText(label), '1');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('1');
    expect(NewReservationFooter).not.toHaveBeenCalled();
  },
);
