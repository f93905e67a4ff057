import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BottomBar,
  Button,
  Column,
  QueryContent,
  Row,
  ScreenScrollView,
  Text,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { usePaceQuery } from '../../../queries/statistics';
import { PropertyScreen } from '../../../session/PropertyScreen';
import { spacing } from '../../../theme';
import { countDaysBetween } from '../../../utils/dates';
import { ExportButton } from '../components/ExportButton';
import { NotableDates } from '../components/outlook/NotableDates';
import { PaceCard } from '../components/outlook/PaceCard';
import { PaceTiles } from '../components/outlook/PaceTiles';
import { StatisticsSkeleton } from '../components/StatisticsSkeleton';
import { formatPeriod } from '../periods';

/** How a month is filling up, and the dates whose prices may need a change. */
export function PaceScreen({ navigation, route }) {
  const { period } = route.params;
  const paceQuery = usePaceQuery(period);
  const refreshControl = useRefreshControl(paceQuery.refetch);
  // By first date. Until the owner chooses, the dates that need the same change are selected.
  const [chosenDates, setChosenDates] = useState(null);
  const notableDates = paceQuery.data?.notableDates ?? [];
  const selectedItems = notableDates.filter((item) =>
    chosenDates ? chosenDates.includes(item.from) : item.trend === notableDates[0].trend,
  );

  function toggleItem(item) {
    const otherItems = selectedItems.filter((selectedItem) => selectedItem !== item);
    const items = selectedItems.includes(item) ? otherItems : [...otherItems, item];
    setChosenDates(items.map(({ from }) => from));
  }

  function openBulkEdit() {
    const ranges = selectedItems.map(({ from, to }) => ({ from, to }));
    ranges.sort((first, second) => first.from.localeCompare(second.from));
    navigation.navigate('BulkEdit', { ranges });
  }

  return (
    <PropertyScreen
      title={formatPeriod(period)}
      headerRight={<ExportButton period={period} />}
      dataUpdatedAt={paceQuery.dataUpdatedAt}
    >
      <ScreenScrollView refreshControl={refreshControl}>
        <QueryContent query={paceQuery} skeleton={<StatisticsSkeleton />}>
          {(pace) => (
            <>
              <PaceTiles pace={pace} />
              <PaceCard pace={pace} />
              <NotableDates
                items={pace.notableDates}
                selectedItems={selectedItems}
                onToggle={toggleItem}
              />
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
      {notableDates.length > 0 && <PriceBar items={selectedItems} onPress={openBulkEdit} />}
    </PropertyScreen>
  );
}

function PriceBar({ items, onPress }) {
  const { t } = useTranslation();
  const count = items.reduce((sum, { from, to }) => sum + countDaysBetween(from, to) + 1, 0);
  return (
    <BottomBar>
      <Row gap="md" isWrapping style={styles.bar}>
        <Column aria-live="polite" style={styles.part}>
          <Text variant="title">{t('statistics.pace.selectedCount', { count })}</Text>
          <Text variant="caption" color="textMuted">
            {t('statistics.pace.opensBulkEdit')}
          </Text>
        </Column>
        <Button
          label={t('statistics.pace.changePrices')}
          icon="tag-outline"
          disabled={count === 0}
          requiresConnection
          onPress={onPress}
          style={styles.part}
        />
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({ bar: { rowGap: spacing.sm }, part: { flexGrow: 1 } });
