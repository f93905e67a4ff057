import { screen, userEvent } from '@testing-library/react-native';

import { apiMock } from '../../../../jest/apiMock';
import { CHANNELS } from '../../../../jest/fixtures';
import { renderScreen } from '../../../../jest/renderScreen';
import { StayFields } from '../components/form/StayFields';
import { NewReservationScreen } from '../screens/NewReservationScreen';

// StayFields is not memoized, so it renders whenever the screen does.
jest.mock('../components/form/StayFields', () => ({ StayFields: jest.fn() }));

test.each(['Name', 'Phone', 'Note'])(
  'typing in %s does not re-render the screen',
  async (label) => {
    apiMock.onGet('/availability').reply(200, { items: [] });
    apiMock.onGet('/channels').reply(200, { items: CHANNELS });
    await renderScreen(NewReservationScreen);
    await screen.findByText(CHANNELS[0].name);
    StayFields.mockClear();

    await userEvent.type(screen.getByLabelText(label), '1');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('1');
    expect(StayFields).not.toHaveBeenCalled();
  },
);
