import { useTranslation } from 'react-i18next';

import { StatusPill } from '../StatusPill';

const ENGLISH_ORDINAL_CONTEXTS = { 1: 'st', 2: 'nd', 3: 'rd' };

/** Returns "5th stay", or null for a first stay. Hermes has no ordinal rules in Intl.PluralRules. */
export function describeStayNumber(t, stayNumber) {
  if (!(stayNumber > 1)) return null;
  const isTeen = Math.floor(stayNumber / 10) % 10 === 1;
  const context = isTeen ? undefined : ENGLISH_ORDINAL_CONTEXTS[stayNumber % 10];
  return t('contacts.stayNumber', { number: stayNumber, context });
}

/** Renders nothing for a first stay. */
export function StayNumberPill({ stayNumber }) {
  const { t } = useTranslation();
  const label = describeStayNumber(t, stayNumber);
  return label && <StatusPill tint="purple" icon="star" label={label} />;
}
