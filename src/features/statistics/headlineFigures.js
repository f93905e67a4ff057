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

/**
 * `field` is read from the statistics and from their comparison, and `changeField` from the
 * comparison. A card uses `formatRounded` where there is one; the figure's sheet is always exact.
 */
export const HEADLINE_FIGURES = [
  {
    name: 'occupancy',
    icon: 'bed',
    tint: 'green',
    field: 'occupancyPct',
    formatValue: (percentage) => formatPercentage(percentage),
    changeField: 'occupancyChangePoints',
    formatChange: formatPoints,
  },
  {
    name: 'revenue',
    icon: 'cash-multiple',
    tint: 'amber',
    field: 'revenue',
    formatValue: formatMoney,
    formatRounded: formatWholeMoney,
    changeField: 'revenueChangePct',
    formatChange: formatPercentage,
  },
  {
    name: 'adr',
    icon: 'tag-outline',
    tint: 'blue',
    field: 'adr',
    formatValue: formatMoney,
    formatRounded: formatRate,
    changeField: 'adrChangePct',
    formatChange: formatPercentage,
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
  },
];
