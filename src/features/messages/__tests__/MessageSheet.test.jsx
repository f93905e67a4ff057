import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { apiMock, listRequestBodies } from '../../../../jest/apiMock';
import { AS_STAFF } from '../../../../jest/fixtures';
import { pressButton, pressControl, refetchQueries } from '../../../../jest/interactions';
import { buildDrafts, buildMessage } from '../../../../jest/messageFixtures';
import { renderScreen } from '../../../../jest/renderScreen';
import { mockReservation, RESERVATION_URL } from '../../../../jest/reservationDetail';
import { useConnectionStore } from '../../../stores/connectionStore';
import { ReservationDetailScreen } from '../../reservations/screens/ReservationDetailScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const DRAFTS_URL = `${RESERVATION_URL}/message-drafts`;
const MAIL_URL = `${RESERVATION_URL}/mail`;
const OPENED_URL = `${RESERVATION_URL}/opened-messages`;

async function renderDetail({ drafts, messages = [], property } = {}) {
  mockReservation();
  apiMock.onGet(`${RESERVATION_URL}/messages`).reply(200, { items: messages });
  apiMock.onPost(DRAFTS_URL).reply(200, buildDrafts(drafts));
  apiMock.onPost(MAIL_URL).reply(204);
  apiMock.onPost(OPENED_URL).reply(204);
  const params = { reservationId: 'reservation-1' };
  await renderScreen(ReservationDetailScreen, { params, property });
}

async function openSheet(options) {
  await renderDetail(options);
  await pressControl('button', 'Message');
}

async function appendText(text) {
  await pressButton('Hallo Lena Hoffmann');
  await userEvent.type(screen.getByLabelText('Text'), text);
}

async function findRequestBody(url) {
  await waitFor(() => expect(listRequestBodies('post', url)).toHaveLength(1));
  return listRequestBodies('post', url)[0];
}

describe('writing', () => {
  test('a chip changes the template', async () => {
    await openSheet();

    await pressControl('radio', 'Thank you');

    expect(await screen.findByText('Danke Lena Hoffmann')).toBeOnTheScreen();
  });

  test('another language can be chosen', async () => {
    await openSheet();

    await pressButton(/^Language:/);
    await pressControl('radio', /English/);

    expect(await screen.findByText('Dear Lena Hoffmann')).toBeOnTheScreen();
  });

  test('reading in English still sends the guest’s language', async () => {
    await openSheet();
    await pressButton('Read in English');

    await pressButton('WhatsApp');

    expect((await findRequestBody(OPENED_URL)).body).toBe('Hallo Lena Hoffmann');
  });

  test('an edit survives a colleague’s change that removes its template', async () => {
    await openSheet();
    await appendText('!');
    const items = buildDrafts().items.slice(1);
    apiMock.onPost(DRAFTS_URL).reply(200, buildDrafts({ items, suggestedKind: 'thanks' }));

    await refetchQueries();

    expect(await screen.findByRole('radio', { name: 'Blank', checked: true })).toBeOnTheScreen();
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Hallo Lena Hoffmann!');
  });

  test.each([
    ['radio', 'Thank you'],
    ['button', 'Close'],
  ])('the %s %s asks before it discards an edit', async (role, name) => {
    await openSheet();
    await appendText('!');

    await pressControl(role, name);

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('another app', () => {
  test('the message is listed with its edited text', async () => {
    await openSheet();
    await appendText('!');

    await pressButton('SMS');

    expect(await findRequestBody(OPENED_URL)).toMatchObject({
      medium: 'sms',
      kind: 'confirmation',
      body: 'Hallo Lena Hoffmann!',
    });
  });

  test('nothing is listed if the app does not open', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No handler for the URL.'));
    await openSheet();

    await pressButton('SMS');

    await screen.findByText('This device can’t send text messages.');
    expect(listRequestBodies('post', OPENED_URL)).toEqual([]);
  });

  test('WhatsApp is disabled for a number without a country code', async () => {
    await openSheet({ drafts: { internationalPhone: null } });

    expect(await screen.findByRole('button', { name: 'WhatsApp' })).toBeDisabled();
  });

  test('a blank SMS opens offline', async () => {
    await renderDetail();
    await screen.findByRole('button', { name: 'Message' });
    apiMock.onPost(DRAFTS_URL).networkError();
    await act(() => useConnectionStore.setState({ hasNetwork: false }));
    await pressControl('button', 'Message');

    await pressButton('SMS');

    expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(/^sms:\+495550102030/));
  });
});

describe('e-mail', () => {
  async function openMailSheet(options) {
    await openSheet(options);
    await pressButton('E-mail');
  }

  test('it goes with the PDF in the message’s language', async () => {
    await openMailSheet();

    await pressButton('Send e-mail');

    expect(await findRequestBody(MAIL_URL)).toEqual({
      kind: 'confirmation',
      recipient: 'lena@example.com',
      subject: 'Gebucht',
      body: 'Hallo Lena Hoffmann',
      pdfLanguage: 'de',
      isForGroup: false,
    });
  });

  test('the PDF can be left out', async () => {
    await openMailSheet();
    await pressControl('switch', 'Attach the PDF');

    await pressButton('Send e-mail');

    expect((await findRequestBody(MAIL_URL)).pdfLanguage).toBeNull();
  });

  test('a blank message without text cannot be sent', async () => {
    await openMailSheet({ drafts: { suggestedKind: 'custom' } });

    expect(await screen.findByRole('button', { name: 'Send e-mail' })).toBeDisabled();
  });

  test('a refusal is shown', async () => {
    await openMailSheet();
    apiMock.onPost(MAIL_URL).reply(429, { code: 'mail_quota_exceeded' });

    await pressButton('Send e-mail');

    expect(await screen.findByText(/today’s limit of e-mails/)).toBeOnTheScreen();
  });

  test.each([{ hasReplyAddress: false }, { remainingMailCount: 0 }])(
    'with %j only the mail app is offered',
    async (drafts) => {
      await openMailSheet({ drafts });

      await screen.findByRole('button', { name: 'Open in my e-mail app' });
      expect(screen.queryByRole('button', { name: 'Send e-mail' })).toBeNull();
    },
  );

  test('staff are told that an owner sets it up', async () => {
    await openMailSheet({ drafts: { hasReplyAddress: false }, property: AS_STAFF });

    expect(await screen.findByText(/once an owner confirms/)).toBeOnTheScreen();
  });
});

describe('the reservation’s list', () => {
  test.each([
    ['sent', /Sent/],
    ['failed', /Failed/],
    ['opened', /Opened in app/],
  ])('the status %s reads %s', async (status, expected) => {
    await renderDetail({ messages: [buildMessage({ status })] });

    expect(await screen.findByRole('button', { name: /Confirmation/ })).toHaveTextContent(expected);
  });

  test('a failed message can be sent again with its text', async () => {
    await renderDetail({ messages: [buildMessage({ status: 'failed' })] });

    await pressButton(/Confirmation/);
    await pressButton('Send again');

    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Bis bald!');
  });

  test('a message that is sent again keeps its subject', async () => {
    await renderDetail({ messages: [buildMessage({ subject: 'Ihr Parkplatz' })] });
    await pressButton(/Confirmation/);
    await pressButton('Send again');

    await pressButton('E-mail');

    expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Ihr Parkplatz');
  });

  test('a group’s message is sent again to its payer, not to this room', async () => {
    const payerDraftsUrl = '/reservations/payer-1/message-drafts';
    await renderDetail({ messages: [buildMessage({ payerReservationId: 'payer-1' })] });
    apiMock.onPost(payerDraftsUrl).reply(200, buildDrafts());
    await pressButton(/Confirmation/);

    await pressButton('Send again');

    expect(await findRequestBody(payerDraftsUrl)).toEqual({ addressee: 'group' });
  });

  test('a failed load does not look empty', async () => {
    await renderDetail();
    await screen.findByRole('button', { name: 'Message' });
    apiMock.onGet(`${RESERVATION_URL}/messages`).reply(429, { code: 'rate_limited' });

    await refetchQueries();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
