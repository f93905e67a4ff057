import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BackButton,
  EmptyState,
  QueryContent,
  Screen,
  ScreenHeader,
  SearchField,
  Skeleton,
  SkeletonCard,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useStatisticsViewQuery } from '../../../queries/statistics';
import { spacing } from '../../../theme';
import { matchesSearchText } from '../../../utils/text';
import { RankingEntryCard } from '../components/RankingEntryCard';
import { useDrillDown } from '../hooks/useDrillDown';
import { formatPeriod } from '../periods';
import { listRankingEntries } from '../rankings';

const MAX_ENTRIES_WITHOUT_SEARCH = 10;

/** Every unit, unit group, channel or country of a period. */
export function RankingScreen({ route }) {
  const { t } = useTranslation();
  const { dimension, period, filters, sort } = route.params;
  const breakdownQuery = useStatisticsViewQuery('breakdown', period, filters);
  const refreshControl = useRefreshControl(breakdownQuery.refetch);
  const { openEntry } = useDrillDown(period, filters);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`statistics.rankings.${dimension}`)}
          subtitle={formatPeriod(period)}
          left={<BackButton />}
        />
      }
      dataUpdatedAt={breakdownQuery.dataUpdatedAt}
    >
      <QueryContent
        query={breakdownQuery}
        skeleton={
          <Skeleton>
            <SkeletonCard rowCount={6} />
          </Skeleton>
        }
      >
        {(breakdown) => (
          <RankingList
            entries={listRankingEntries(breakdown, dimension, sort)}
            onEntryPress={openEntry}
            refreshControl={refreshControl}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function RankingList({ entries, onEntryPress, refreshControl }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const maxValue = Math.max(...entries.map((entry) => entry.value));
  const matchingEntries = entries
    .map((entry, index) => ({ ...entry, rank: index + 1 }))
    .filter((entry) => matchesSearchText(entry.name, searchText));

  return (
    <>
      {entries.length > MAX_ENTRIES_WITHOUT_SEARCH && (
        <View style={styles.search}>
          <SearchField placeholder={t('common.search')} onSearch={setSearchText} />
        </View>
      )}
      <FlashList
        data={matchingEntries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <RankingEntryCard entry={item} maxValue={maxValue} onPress={() => onEntryPress(item)} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={searchText ? 'magnify' : 'chart-box-outline'}
            tint="grey"
            title={searchText ? t('common.noMatches') : t('statistics.emptyTitle')}
          />
        }
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: 2 * spacing.xxl },
});
