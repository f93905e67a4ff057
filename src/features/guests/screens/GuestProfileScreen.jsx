import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BackButton,
  BottomBar,
  Button,
  Card,
  Column,
  EmptyState,
  HeaderButton,
  PagedList,
  QueryContent,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  Skeleton,
  SkeletonCard,
  Text,
  TextButton,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useSheetState } from '../../../hooks/useSheetState';
import { evictContact, useContactQuery, useContactStaysQuery } from '../../../queries/contacts';
import { useToday } from '../../../session/useToday';
import { useIsOffline } from '../../../stores/connectionStore';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';
import { MessageSheet } from '../../messages/components/MessageSheet';
import { ContactStayRow } from '../components/ContactStayRow';
import { ContactSummaryCard } from '../components/ContactSummaryCard';
import { MergeSheet } from '../components/MergeSheet';
import { ProfileFooter } from '../components/ProfileFooter';
import { getMainGuestValues } from '../contactValues';

export function GuestProfileScreen({ route, navigation }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { contactId } = route.params;
  const contactQuery = useContactQuery(contactId);
  const staysQuery = useContactStaysQuery(contactId);
  const refreshControl = useRefreshControl(() =>
    Promise.all([contactQuery.refetch(), staysQuery.refetch()]),
  );

  const isDeleted = contactQuery.error?.code === 'not_found';
  const editButton = contactQuery.data && !isDeleted && (
    <HeaderButton
      icon="pencil-outline"
      label={t('contactForm.title')}
      disabled={isOffline}
      onPress={() => navigation.navigate('ContactForm', { contactId })}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader title={t('contacts.profileTitle')} left={<BackButton />} right={editButton} />
      }
      dataUpdatedAt={contactQuery.dataUpdatedAt}
    >
      {isDeleted ? (
        <DeletedProfile cachedContact={contactQuery.data} />
      ) : (
        <QueryContent query={contactQuery} skeleton={<ProfileSkeleton />}>
          {(contact) => (
            <QueryContent query={staysQuery} skeleton={<ProfileSkeleton />}>
              {() => (
                <Profile
                  contact={contact}
                  staysQuery={staysQuery}
                  refreshControl={refreshControl}
                />
              )}
            </QueryContent>
          )}
        </QueryContent>
      )}
    </Screen>
  );
}

/** A colleague has merged or erased the contact, which can still be cached. */
function DeletedProfile({ cachedContact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  // A form above this screen still needs `cachedContact`.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && cachedContact) evictContact(queryClient, cachedContact);
  }, [isFocused, cachedContact, queryClient]);
  return (
    <EmptyState
      icon="account-off-outline"
      tint="grey"
      title={t('contacts.deletedTitle')}
      message={t('contacts.deletedMessage')}
    >
      <Button label={t('common.back')} variant="tinted" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

function Profile({ contact, staysQuery, refreshControl }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [isMessageSheetOpen, setIsMessageSheetOpen] = useState(false);
  const mergeSheet = useSheetState();
  const stays = staysQuery.data;
  const messageStayId = (contact.phone || contact.email) && contact.currentStay?.id;

  const header = (
    <Column gap="md">
      <ContactSummaryCard
        contact={contact}
        onMessage={messageStayId ? () => setIsMessageSheetOpen(true) : undefined}
      />
      <NoteCard contact={contact} />
      <SectionHeader
        title={t('contacts.stayListTitle')}
        action={
          contact.firstArrival < today && (
            <Text variant="secondary" color="textSecondary">
              {t('contacts.guestSince', { year: formatDate(contact.firstArrival, 'year') })}
            </Text>
          )
        }
        style={styles.sectionHeader}
      />
    </Column>
  );
  // Until the last page, the list's own footer shows the state of the next one.
  const footerProps = !staysQuery.hasNextPage && {
    ListFooterComponent: <ProfileFooter contact={contact} onMerge={mergeSheet.openSheet} />,
  };

  return (
    <>
      <PagedList
        query={staysQuery}
        data={stays}
        renderItem={({ item, index }) => (
          <ContactStayRow
            stay={item}
            contactId={contact.id}
            today={today}
            isFirst={index === 0}
            isLast={index === stays.length - 1}
          />
        )}
        ListHeaderComponent={header}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        {...footerProps}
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
      {messageStayId && (
        <MessageSheet
          reservationId={messageStayId}
          contact={contact}
          isOpen={isMessageSheetOpen}
          onClose={() => setIsMessageSheetOpen(false)}
        />
      )}
      <MergeSheet
        contact={contact}
        duplicate={mergeSheet.subject}
        isOpen={mergeSheet.isOpen}
        onClose={mergeSheet.closeSheet}
      />
    </>
  );
}

function NoteCard({ contact: { id, note } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.noteCard}>
      <Row isSpread>
        <Text variant="secondary" color="textMuted">
          {t('contactForm.note')}
        </Text>
        <TextButton
          label={note ? t('contacts.editNote') : t('contacts.addNote')}
          isInline
          requiresConnection
          onPress={() => navigation.navigate('ContactForm', { contactId: id, isNoteFocused: true })}
        />
      </Row>
      {Boolean(note) && <Text selectable>{note}</Text>}
    </Card>
  );
}

function ProfileSkeleton() {
  return (
    <Skeleton>
      <SkeletonCard rowCount={2} />
      <SkeletonCard rowCount={1} />
      <SkeletonCard />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  noteCard: { gap: spacing.xs },
  sectionHeader: { marginTop: spacing.xs, marginBottom: spacing.sm },
});
