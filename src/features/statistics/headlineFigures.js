import { i18n } from '../../i18n';
import {
  formatMoney,
  formatNumber,
  formatPercentage,
  formatWholeMoney,
} from '../../utils/numberFormats';

// From this amount, a rate with its minor unit does not fit a card on a small phone.
const MIN_ROUNDED_RATE = 100_000;

function formatRate(amount, currency) {
  const isRounded = Number(amount) >= MIN_ROUNDED_RATE;
  return isRounded ? formatWholeMoney(amount, currency) : formatMoney(amount, currency);
}

function formatPoints(points) {
  const value = formatNumber(points, { minimumFractionDigits: 1 });
  return i18n.t('statistics.change.points', { value });
}

function getRevenueShare(item) {
  return item.stayedRevenue / item.revenue;
}

/**
 * `field` is read from any HeadlineFigures, and `changeField` from the comparison. A tile uses
 * `formatRounded` where there is one. `getStayedShare` gives the part of a series item that is in
 * the past.
 */
export const HEADLINE_FIGURES = [
  {
    name: 'revenue',
    icon: 'cash-multiple',
    tint: 'green',
    field: 'revenue',
    formatValue: formatMoney,
    formatRounded: formatWholeMoney,
    changeField: 'revenueChangePct',
    formatChange: formatPercentage,
    getStayedShare: getRevenueShare,
  },
  {
    name: 'occupancy',
    icon: 'bed',
    tint: 'blue',
    field: 'occupancyPct',
    isPercentage: true,
    formatValue: (percentage) => formatPercentage(percentage),
    changeField: 'occupancyChangePoints',
    formatChange: formatPoints,
    getStayedShare: (item) => item.stayedNights / item.soldNights,
  },
  {
    name: 'adr',
    icon: 'tag-outline',
    tint: 'amber',
    field: 'adr',
    formatValue: formatMoney,
    formatRounded: formatRate,
    changeField: 'adrChangePct',
    formatChange: formatPercentage,
    // An average has no parts.
    getStayedShare: (item) => Number(item.stayedNights === item.soldNights),
  },
  {
    name: 'revpar',
    icon: 'chart-line',
    tint: 'purple',
    field: 'revpar',
    formatValue: formatMoney,
    formatRounded: formatRate,
    changeField: 'revparChangePct',
    formatChange: formatPercentage,
    getStayedShare: getRevenueShare,
  },
];

/** Returns the exact value of `figure` in `figures`, or a dash for an average of nothing. */
export function formatFigure(figure, figures, currency) {
  const value = figures[figure.field];
  return value === null ? i18n.t('statistics.noValue') : figure.formatValue(value, currency);
}
