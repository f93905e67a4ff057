import { Platform } from 'react-native';

import { getDialableNumber, openLink } from '../../components/contactLinks';
import { i18n } from '../../i18n';

const URL_BUILDERS_BY_MEDIUM = {
  whatsapp: ({ recipient, body }) =>
    `https://wa.me/${recipient.replace(/\D/g, '')}?text=${encodeURIComponent(body)}`,

  sms({ recipient, body }) {
    // Messages on iOS reads the body only after an ampersand.
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return `sms:${getDialableNumber(recipient)}${separator}body=${encodeURIComponent(body)}`;
  },

  mail_app({ recipient, subject, body }) {
    const address = recipient.split('@').map(encodeURIComponent).join('@');
    // RFC 6068 requires CRLF.
    const encodedBody = encodeURIComponent(body.replaceAll('\n', '\r\n'));
    return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
  },
};

/** Opens the app for `message.medium` with the text filled in. Resolves to false if none opens. */
export function openMessage(message) {
  const url = URL_BUILDERS_BY_MEDIUM[message.medium](message);
  return openLink(url, i18n.t(`messages.cannotOpen.${message.medium}`));
}
