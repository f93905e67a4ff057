import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  PagedList,
  QueryContent,
  SearchField,
  Skeleton,
  SkeletonCard,
  Text,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useContactListQuery } from '../../../queries/contacts';
import { PropertyScreen } from '../../../session/PropertyScreen';
import { useToday } from '../../../session/useToday';
import { spacing } from '../../../theme';
import { ContactRow } from '../components/ContactRow';

const SKELETON_ROW_COUNT = 8;

export function GuestDirectoryScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const listRef = useRef(null);
  const [searchText, setSearchText] = useState('');
  const listQuery = useContactListQuery(searchText);
  const refreshControl = useRefreshControl(listQuery.refetch);

  function searchContacts(text) {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderEmptyState() {
    if (listQuery.isPlaceholderData) return <DirectorySkeleton />;
    if (searchText) {
      return (
        <EmptyState
          icon="magnify"
          tint="grey"
          title={t('common.noMatches')}
          message={t('contacts.noMatchesMessage')}
        />
      );
    }
    return (
      <EmptyState
        icon="account-group-outline"
        title={t('contacts.emptyTitle')}
        message={t('contacts.emptyMessage')}
      >
        <Button
          label={t('reservations.add')}
          icon="plus"
          requiresConnection
          onPress={() => navigation.navigate('NewReservation')}
        />
      </EmptyState>
    );
  }

  function renderList(contacts) {
    if (contacts.length === 0) return renderEmptyState();
    return (
      <PagedList
        ref={listRef}
        query={listQuery}
        data={contacts}
        renderItem={({ item, index }) => (
          <ContactRow
            contact={item}
            today={today}
            isFirst={index === 0}
            isLast={index === contacts.length - 1}
          />
        )}
        ListHeaderComponent={
          <Text variant="captionStrong" color="textMuted" style={styles.caption}>
            {t('contacts.order')}
          </Text>
        }
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    );
  }

  return (
    <PropertyScreen title={t('contacts.title')} dataUpdatedAt={listQuery.dataUpdatedAt}>
      <View style={styles.search}>
        <SearchField
          aria-label={t('contacts.searchLabel')}
          placeholder={t('contacts.searchPlaceholder')}
          onSearch={searchContacts}
        />
      </View>
      <QueryContent query={listQuery} skeleton={<DirectorySkeleton />}>
        {renderList}
      </QueryContent>
    </PropertyScreen>
  );
}

function DirectorySkeleton() {
  return (
    <Skeleton>
      <SkeletonCard rowCount={SKELETON_ROW_COUNT} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  search: { padding: spacing.lg, paddingBottom: spacing.md },
  caption: { marginBottom: spacing.md },
  content: { paddingHorizontal: spacing.lg, paddingBottom: 2 * spacing.xxl },
});
