import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RevenueTable } from './RevenueTable';
import { QueryContent, Skeleton, SkeletonValueRow, Text } from '../../../../components';
import { usePropertiesQuery } from '../../../../queries/properties';
import { usePropertyTotalsQuery } from '../../../../queries/statistics';
import { hasPermission, useCurrentProperty } from '../../../../session/currentProperty';
import { selectProperty } from '../../../../stores/preferencesStore';
import { spacing } from '../../../../theme';
import { useDrillDown } from '../../hooks/useDrillDown';
import { buildRevenueEntry, DEFAULT_SORT, sortEntries } from '../../rankings';
import { RowsCard } from '../RowsCard';

/** Totals the owner's properties that have the current one's currency, if there are several. */
export function PropertiesCard({ period }) {
  const { currency } = useCurrentProperty();
  const { data: properties = [] } = usePropertiesQuery();
  const matchingProperties = properties.filter(
    (property) => property.currency === currency && hasPermission(property, 'view_revenue'),
  );
  return matchingProperties.length > 1 && <TotalsCard period={period} />;
}

function TotalsCard({ period }) {
  const { t } = useTranslation();
  const totalsQuery = usePropertyTotalsQuery(period);
  return (
    <RowsCard title={t('statistics.properties.title')}>
      <QueryContent
        query={totalsQuery}
        skeleton={
          <Skeleton>
            <SkeletonValueRow />
            <SkeletonValueRow />
          </Skeleton>
        }
      >
        {(totals) => <TotalsTable totals={totals} period={period} />}
      </QueryContent>
    </RowsCard>
  );
}

/** The current property opens its rows, and another one becomes the current property. */
function TotalsTable({ totals, period }) {
  const { t } = useTranslation();
  const currentId = useCurrentProperty().id;
  const { openEntry } = useDrillDown(period);
  const [sort, setSort] = useState(DEFAULT_SORT);
  const { currency, otherCurrencyCount } = totals;
  const entries = totals.items.map((item) =>
    buildRevenueEntry(item, currency, {
      id: item.propertyId,
      name: item.propertyName,
      filters: {},
    }),
  );

  return (
    <>
      <RevenueTable
        entries={sortEntries(entries, sort)}
        total={buildRevenueEntry(totals, currency, { id: 'total', name: t('statistics.total') })}
        maxValue={entries[0].value}
        currency={currency}
        sort={sort}
        onSortChange={setSort}
        onPress={(entry) => (entry.id === currentId ? openEntry(entry) : selectProperty(entry.id))}
      />
      {otherCurrencyCount > 0 && (
        <Text variant="caption" color="textMuted" style={styles.note}>
          {t('statistics.properties.otherCurrencies', { currency })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: spacing.sm } });
