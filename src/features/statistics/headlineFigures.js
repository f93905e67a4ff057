import { i18n } from '../../i18n';
import {
  formatMoney,
  formatNumber,
  formatPercentage,
  formatWholeMoney,
} from '../../utils/numberFormats';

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
    changeField: 'adrChangePct',
    formatChange: formatPercentage,
  },
  {
    name: 'revpar',
    icon: 'chart-line',
    tint: 'purple',
    field: 'revpar',
    formatValue: formatMoney,
    changeField: 'revparChangePct',
    formatChange: formatPercentage,
  },
];
