import { sendPublicRequest } from './httpClient';

/** @returns {Promise<import('./schema').LocaleOptions>} */
export function fetchLocaleOptions(language) {
  return sendPublicRequest({ url: '/locale-options', params: { language } });
}
