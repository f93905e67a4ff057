import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Differences } from './Differences';
import {
  Card,
  Column,
  Icon,
  IconLabel,
  ReservationStatusPill,
  Row,
  StatusPill,
  Text,
} from '../../../components';
import { formatDate, formatDateRange } from '../../../utils/dateFormats';
import { formatMoney } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';
import { describeRowError, describeRowWarning } from '../problemMessages';

const TINTS_BY_OUTCOME = { update: 'blue', changed: 'amber', duplicate: 'grey', error: 'red' };

function describeDates({ arrival, departure }) {
  if (!arrival) return null;
  return departure ? formatDateRange(arrival, departure) : formatDate(arrival);
}

/**
 * An updated row has the values that will be stored, so its other differences are left out. Its
 * price already says whether it is estimated.
 */
function listShownDifferences(row) {
  if (!row.change || !['update', 'changed'].includes(row.outcome)) return [];
  return row.change.differences.filter(
    ({ field, fileValue }) => field !== 'priceEstimated' && row[field] === fileValue,
  );
}

export function RowCard({ row }) {
  const { t } = useTranslation();
  const { outcome, errors, warnings } = row;
  const price = row.totalPrice && formatMoney(row.totalPrice, row.currency);
  const details = joinDetails(
    t('imports.row.number', { number: row.rowNumber }),
    describeDates(row),
  );
  const unitName = row.unitName ?? row.listingName;
  const differences = listShownDifferences(row);
  return (
    <Card accessible>
      <Column gap="xs">
        <Row isSpread>
          <Text variant="title" color={row.mainGuestName ? 'text' : 'textMuted'} numberOfLines={3}>
            {row.mainGuestName || t('imports.row.noName')}
          </Text>
          {outcome === 'create' ? (
            <ReservationStatusPill status={row.status} />
          ) : (
            <StatusPill
              label={t(`imports.row.outcomes.${outcome}`)}
              tint={TINTS_BY_OUTCOME[outcome]}
            />
          )}
        </Row>
        <Text variant="secondary" color="textSecondary">
          {details}
        </Text>
        <Row isSpread isWrapping>
          {Boolean(unitName) && <IconLabel icon="door" text={unitName} />}
          {price && (
            <Text variant="label" isTabular>
              {row.priceEstimated ? t('imports.row.estimatedPrice', { price }) : price}
            </Text>
          )}
        </Row>
      </Column>
      {differences.length > 0 && <Differences differences={differences} currency={row.currency} />}
      {errors.length > 0 && (
        <Problems icon="alert-circle-outline" color="red" messages={errors.map(describeRowError)} />
      )}
      {warnings.length > 0 && (
        <Problems icon="alert-outline" color="amber" messages={warnings.map(describeRowWarning)} />
      )}
    </Card>
  );
}

// A Notice would make a screen reader announce each row that scrolls into view.
function Problems({ icon, color, messages }) {
  return (
    <Row style={styles.problems}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="secondary" color={color}>
        {messages.join('\n')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ problems: { alignItems: 'flex-start' } });
