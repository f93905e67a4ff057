import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BackButton,
  BottomBar,
  Button,
  Column,
  PagedList,
  QueryContent,
  ReservationCard,
  Screen,
  ScreenHeader,
  SectionHeader,
  Skeleton,
  SkeletonCard,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useContactQuery, useContactStaysQuery } from '../../../queries/contacts';
import { spacing } from '../../../theme';
import { ContactDetailsCard } from '../components/ContactDetailsCard';
import { ContactSummaryCard } from '../components/ContactSummaryCard';
import { getMainGuestValues } from '../contactValues';

export function GuestProfileScreen({ route, navigation }) {
  const { t } = useTranslation();
  const contactQuery = useContactQuery(route.params.contactId);
  const staysQuery = useContactStaysQuery(route.params.contactId);
  const refreshControl = useRefreshControl(() =>
    Promise.all([contactQuery.refetch(), staysQuery.refetch()]),
  );

  function renderProfile(contact, stays) {
    return (
      <>
        <PagedList
          query={staysQuery}
          data={stays}
          renderItem={({ item }) => <ReservationCard reservation={item} />}
          ListHeaderComponent={
            <Column gap="md">
              <ContactSummaryCard contact={contact} />
              <ContactDetailsCard contact={contact} reference={stays[0]?.reference} />
              <SectionHeader title={t('contacts.reservations')} style={styles.sectionHeader} />
            </Column>
          }
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        />
        <BottomBar>
          <Button
            label={t('reservations.add')}
            icon="plus"
            requiresConnection
            onPress={() =>
              navigation.navigate('NewReservation', { prefill: getMainGuestValues(contact) })
            }
          />
        </BottomBar>
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('contacts.profileTitle')} left={<BackButton />} />}
      dataUpdatedAt={contactQuery.dataUpdatedAt}
    >
      <QueryContent query={contactQuery} skeleton={<ProfileSkeleton />}>
        {(contact) => (
          <QueryContent query={staysQuery} skeleton={<ProfileSkeleton />}>
            {(stays) => renderProfile(contact, stays)}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}

function ProfileSkeleton() {
  return (
    <Skeleton>
      <SkeletonCard rowCount={2} />
      <SkeletonCard />
      <SkeletonCard rowCount={1} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  sectionHeader: { marginTop: spacing.xs, marginBottom: spacing.md },
});
