import { i18n } from '../../i18n';
import { getCountryName } from '../../utils/countries';
import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatTimeOfDay,
} from '../../utils/dateFormats';
import { getDateTimeInTimeZone } from '../../utils/dates';
import { formatMoney } from '../../utils/numberFormats';

const quoteText = (text) => i18n.t('history.quotedText', { text });

// A field that is absent here, such as `status`, is already told by the entry's title.
const VALUE_FORMATTERS = {
  mainGuestName: String,
  arrival: (date) => formatDate(date),
  departure: (date) => formatDate(date),
  arrivalTime: formatTimeOfDay,
  unitName: String,
  adults: String,
  children: String,
  totalPrice: formatMoney,
  channelName: String,
  channelCollects: (isTrue) => i18n.t(isTrue ? 'history.paidToChannel' : 'history.paidToProperty'),
  externalReference: String,
  guestCountry: (countryCode) => getCountryName(countryCode),
  phone: String,
  email: String,
  note: quoteText,
  cleaningNote: quoteText,
};

const isBlank = (value) => value === null || value === '';

export function describeAction({ action, details }, currency, timeZone) {
  return i18n.t(`history.actions.${action}`, {
    context: details.kind,
    guestName: details.guestName,
    reference: details.reference,
    time: details.holdUntil && formatDateTime(details.holdUntil, timeZone),
    date: details.fromDate && formatDate(details.fromDate),
    dates: details.toDate && formatDateRange(details.fromDate, details.toDate),
    unitName: details.unitName,
    amount: details.amount && formatMoney(details.amount, currency),
    previousAmount: details.previousAmount && formatMoney(details.previousAmount, currency),
    description: details.description,
    quantity: details.quantity,
    method: details.method && i18n.t(`payments.methods.${details.method}`),
  });
}

function describeChange({ field, before, after }, currency) {
  const formatValue = (value) => VALUE_FORMATTERS[field](value, currency);
  const label = i18n.t(`history.fields.${field}`);
  if (isBlank(before)) return i18n.t('history.valueAdded', { label, after: formatValue(after) });
  if (isBlank(after)) return i18n.t('history.valueRemoved', { label, before: formatValue(before) });
  return i18n.t('history.valueChanged', {
    label,
    before: formatValue(before),
    after: formatValue(after),
  });
}

/** Returns one line per changed field. */
export function describeChanges(changes, currency) {
  return changes
    .filter(({ field }) => field in VALUE_FORMATTERS)
    .map((change) => describeChange(change, currency));
}

export function describeAuthorAndTime({ userName, createdAt }, timeZone) {
  const timestamp = getDateTimeInTimeZone(createdAt, timeZone);
  return i18n.t(userName ? 'history.authorAndTime' : 'history.time', {
    userName,
    date: formatDate(timestamp),
    time: formatDate(timestamp, 'time'),
  });
}
