import { useTranslation } from 'react-i18next';

import {
  BackButton,
  Button,
  EmptyState,
  ErrorNotice,
  ListCard,
  QueryContent,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Skeleton,
  SkeletonCard,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useHistoryQuery, useReservationQuery } from '../../../queries/reservations';
import { useCurrentProperty } from '../../../session/currentProperty';
import { HistoryEntryRow } from '../components/HistoryEntryRow';

export function HistoryScreen({ route }) {
  const { t } = useTranslation();
  const { reservationId } = route.params;
  const guestName = useReservationQuery(reservationId).data?.mainGuestName;
  const historyQuery = useHistoryQuery(reservationId);
  const refreshControl = useRefreshControl(historyQuery.refetch);
  const skeleton = (
    <Skeleton>
      <SkeletonCard rowCount={4} />
    </Skeleton>
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('history.title')} subtitle={guestName} left={<BackButton />} />
      }
      dataUpdatedAt={historyQuery.dataUpdatedAt}
    >
      <QueryContent query={historyQuery} skeleton={skeleton}>
        {(entries) => (
          <ScreenScrollView refreshControl={refreshControl}>
            <HistoryEntries entries={entries} />
            {historyQuery.isFetchNextPageError && <ErrorNotice error={historyQuery.error} />}
            {historyQuery.hasNextPage && (
              <Button
                label={t('history.showEarlier')}
                variant="tinted"
                isLoading={historyQuery.isFetchingNextPage}
                onPress={() => historyQuery.fetchNextPage()}
              />
            )}
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

function HistoryEntries({ entries }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="history"
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    );
  }
  return (
    <ListCard>
      {entries.map((entry) => (
        <HistoryEntryRow key={entry.id} entry={entry} currency={currency} />
      ))}
    </ListCard>
  );
}
