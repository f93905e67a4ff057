import { i18n } from '../../i18n';
import { negateAmount } from '../../utils/amounts';
import { formatDate } from '../../utils/dateFormats';
import { getDateInTimeZone } from '../../utils/dates';
import { formatExactPercentage, formatMoney, formatNumber } from '../../utils/numberFormats';
import { joinDetails } from '../../utils/text';

function describeUnitPrice({ quantity, unitPrice }, currency) {
  return `${formatNumber(quantity)} × ${formatMoney(unitPrice, currency)}`;
}

function describeNights({ quantity, unitPrice }, currency) {
  const nights = i18n.t('common.nightCount', { count: quantity });
  return unitPrice ? `${nights} × ${formatMoney(unitPrice, currency)}` : nights;
}

function describeTax({ guestCount, quantity, unitPrice }, currency) {
  const nights = describeNights({ quantity: quantity / guestCount, unitPrice }, currency);
  return `${i18n.t('common.guestCount', { count: guestCount })} × ${nights}`;
}

/** Returns the `title` and `subtitle` of one of `reservation.billLines`. */
export function describeBillLine(line, { currency, status, touristTax }) {
  const title = i18n.t(`bill.lines.${line.kind}`, { context: status });
  switch (line.kind) {
    case 'accommodation':
      return { title, subtitle: joinDetails(line.description, describeNights(line, currency)) };
    case 'discount':
      return {
        title,
        subtitle: joinDetails(line.pct && formatExactPercentage(line.pct), line.description),
      };
    case 'tourist_tax':
      return {
        title: touristTax?.isEstimate ? i18n.t('bill.estimatedTax') : title,
        subtitle: describeTax(line, currency),
      };
    case 'fee':
      return { title };
    default:
      return { title: line.description, subtitle: describeUnitPrice(line, currency) };
  }
}

export function describePayment({ kind, note, method, date, userName, settlementId }) {
  const kindName = i18n.t(settlementId ? 'payments.settled' : `payments.kinds.${kind}`);
  return {
    title: note ? `${kindName}: ${note}` : kindName,
    subtitle: joinDetails(i18n.t(`payments.methods.${method}`), formatDate(date), userName),
  };
}

/** Says who voided a charge or a payment, when, and why. */
export function describeVoid({ voidedAt, voidedByName, voidReason }, timeZone) {
  return joinDetails(voidReason, voidedByName, formatDate(getDateInTimeZone(voidedAt, timeZone)));
}

/** A refund is negative. */
export function getSignedAmount({ kind, amount }) {
  return kind === 'refund' ? negateAmount(amount) : amount;
}
