import { screen, userEvent } from '@testing-library/react-native';

import { buildQuote } from './quoteFixtures';
import { apiMock } from '../../../../jest/apiMock';
import { CHANNELS } from '../../../../jest/fixtures';
import { renderScreen } from '../../../../jest/renderScreen';
import { NewReservationScreen } from '../screens/NewReservationScreen';

test.each(['Name', 'Phone', 'Note'])(
  'typing in %s does not re-render the screen',
  async (label) => {
    apiMock.onGet('/availability').reply(200, { items: [buildQuote()] });
    apiMock.onGet('/channels').reply(200, { items: CHANNELS });
    const ScreenSpy = jest.fn(NewReservationScreen);
    const TestedScreen = (props) => <ScreenSpy {...props} />;
    await renderScreen(TestedScreen);
    await screen.findByText(CHANNELS[0].name);
    expect(ScreenSpy).toHaveBeenCalled();
    ScreenSpy.mockClear();

    await userEvent.type(screen.getByLabelText(label), '1');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('1');
    expect(ScreenSpy).not.toHaveBeenCalled();
  },
);
