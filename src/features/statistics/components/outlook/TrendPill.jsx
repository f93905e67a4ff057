import { StatusPill } from '../../../../components';
import { describeTrend } from '../../paceTexts';

const STYLES_BY_TREND = {
  ahead: { tint: 'green', icon: 'arrow-up' },
  behind: { tint: 'amber', icon: 'arrow-down' },
  level: { tint: 'grey' },
};

/** `item` has a `trend`, which can be null, and its `pacePoints`. */
export function TrendPill({ item }) {
  return item.trend && <StatusPill label={describeTrend(item)} {...STYLES_BY_TREND[item.trend]} />;
}
