import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Screen, SearchField } from '../../../components';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { spacing } from '../../../theme';
import { PropertyHeader } from '../../properties/components/PropertyHeader';
import { ReservationList } from '../components/list/ReservationList';
import { NewReservationButton } from '../components/NewReservationButton';
import { useReservationListQuery } from '../hooks/useReservationListQuery';

export function ReservationListScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const listQuery = useReservationListQuery({ q: searchText });
  useRefetchOnFocus(listQuery);

  const emptyState = searchText ? (
    <EmptyState
      icon="magnify"
      tint="grey"
      title={t('common.noMatches')}
      message={t('reservations.noMatchesMessage')}
    />
  ) : (
    <EmptyState
      icon="book-open-page-variant-outline"
      title={t('reservations.emptyTitle')}
      message={t('reservations.emptyMessage')}
    />
  );

  return (
    <Screen
      header={<PropertyHeader title={t('tabs.reservations')} />}
      dataUpdatedAt={listQuery.dataUpdatedAt}
    >
      <View style={styles.search}>
        <SearchField placeholder={t('reservations.searchPlaceholder')} onSearch={setSearchText} />
      </View>
      <ReservationList listQuery={listQuery} emptyState={emptyState} />
      <NewReservationButton />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { padding: spacing.lg, paddingBottom: spacing.md } });
