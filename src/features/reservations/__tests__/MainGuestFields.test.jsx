import { fireEvent, screen } from '@testing-library/react-native';

import { buildQuote } from './quoteFixtures';
import { apiMock } from '../../../../jest/apiMock';
import { CHANNELS } from '../../../../jest/fixtures';
import { pressControl } from '../../../../jest/interactions';
import { renderScreen } from '../../../../jest/renderScreen';
import { renderReservationScreen } from '../../../../jest/reservationDetail';
import { getMainGuestValues } from '../../guests/contactValues';
import { EditReservationScreen } from '../screens/EditReservationScreen';
import { NewReservationScreen } from '../screens/NewReservationScreen';

const CONTACT = {
  id: 'contact-1',
  name: 'Ana Novak',
  country: 'SI',
  phone: '+386 40 111 222',
  email: 'ana@example.com',
  earlierStayCount: 2,
};

async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function chooseSuggestion(contact) {
  apiMock.onGet('/contacts').reply(200, { items: [contact] });
  await typeText('Name', 'Ana');
  await pressControl('button', /Ana Novak/);
}

function getPhoneAndEmail() {
  return ['Phone', 'E-mail'].map((label) => screen.getByLabelText(label).props.value);
}

beforeEach(() => {
  apiMock.onGet('/availability').reply(200, { items: [buildQuote()] });
  apiMock.onGet('/channels').reply(200, { items: CHANNELS });
});

describe('after a suggested guest is used', () => {
  beforeEach(async () => {
    await renderScreen(NewReservationScreen);
    await chooseSuggestion(CONTACT);
  });

  test('another name removes their phone and e-mail', async () => {
    await typeText('Name', 'Marco Bianchi');

    expect(getPhoneAndEmail()).toEqual(['', '']);
  });

  test('another name keeps a phone that was typed since', async () => {
    await typeText('Phone', '+39 333 444 555');

    await typeText('Name', 'Marco Bianchi');

    expect(getPhoneAndEmail()).toEqual(['+39 333 444 555', '']);
  });

  test('the removed details can be restored for a corrected name', async () => {
    await typeText('Name', 'Ana Novak Kos');

    await pressControl('button', 'Put them back');

    expect(getPhoneAndEmail()).toEqual([CONTACT.phone, CONTACT.email]);
  });

  test('Undo restores the typed name', async () => {
    await pressControl('button', 'Undo');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
  });
});

test('another name removes the phone and e-mail of a prefilled guest', async () => {
  await renderScreen(NewReservationScreen, { params: { prefill: getMainGuestValues(CONTACT) } });

  await typeText('Name', 'Marco Bianchi');

  expect(getPhoneAndEmail()).toEqual(['', '']);
});

test('a suggested guest without a phone keeps the typed one', async () => {
  await renderScreen(NewReservationScreen);
  await typeText('Phone', '+39 333 444 555');

  await chooseSuggestion({ ...CONTACT, phone: null });

  expect(getPhoneAndEmail()).toEqual(['+39 333 444 555', CONTACT.email]);
});

describe('in an edit', () => {
  beforeEach(() => renderReservationScreen(EditReservationScreen));

  test('a corrected name keeps the stored phone and e-mail', async () => {
    await typeText('Name', 'Lena Hofmann');

    expect(getPhoneAndEmail()).toEqual(['+49 555 010 2030', 'lena@example.com']);
  });

  test("a suggested guest does not get the previous guest's phone", async () => {
    await chooseSuggestion({ ...CONTACT, phone: null });

    expect(getPhoneAndEmail()).toEqual(['', CONTACT.email]);
  });
});
