import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BackButton, Button, Column, EmptyState, Screen, ScreenHeader } from '../../../components';
import { useReservationListQuery } from '../../../queries/reservations';
import { spacing } from '../../../theme';
import { ReservationList } from '../components/list/ReservationList';

/** The route parameter `filters` holds query parameters of `GET /reservations`. */
export function FilteredReservationsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { title, subtitle, filters } = route.params;
  const listQuery = useReservationListQuery(filters);

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} left={<BackButton />} />}
      dataUpdatedAt={listQuery.dataUpdatedAt}
    >
      <Column isFlexible style={styles.content}>
        <ReservationList
          listQuery={listQuery}
          filters={filters}
          emptyState={
            <EmptyState
              icon="book-open-page-variant-outline"
              tint="grey"
              title={t('reservations.nothingListedTitle')}
            >
              <Button label={t('common.done')} variant="tinted" onPress={navigation.goBack} />
            </EmptyState>
          }
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.md } });
