import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { openMessage } from '../messageLinks';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const BODY = 'A&B #1?\n100%';
const ENCODED_BODY = 'A%26B%20%231%3F%0A100%25';

test('WhatsApp gets the number without its plus sign', async () => {
  await openMessage({ medium: 'whatsapp', recipient: '+495550102030', body: BODY });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    `https://wa.me/495550102030?text=${ENCODED_BODY}`,
  );
});

test('an SMS gets the separator of its platform', async () => {
  await openMessage({ medium: 'sms', recipient: '+49 (0) 555 0102030', body: BODY });

  const separator = Platform.select({ ios: '&', android: '?' });
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    `sms:+495550102030${separator}body=${ENCODED_BODY}`,
  );
});

test('no part of an e-mail can add a recipient', async () => {
  const text = 'x&bcc=b';
  await openMessage({
    medium: 'mail_app',
    recipient: 'a?cc=c@example.com',
    subject: text,
    body: text,
  });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'mailto:a%3Fcc%3Dc@example.com?subject=x%26bcc%3Db&body=x%26bcc%3Db',
  );
});
