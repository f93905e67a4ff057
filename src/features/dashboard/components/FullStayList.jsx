import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StayRow } from './StayRow';
import { Card, Column, EmptyState, SearchField, Text } from '../../../components';
import { spacing } from '../../../theme';
import { matchesSearchText } from '../../../utils/text';
import { BalanceTotal } from '../../billing/components/BalanceTotal';

const MAX_STAYS_WITHOUT_SEARCH = 8;

/** `list` is a result of `getStayList`. */
export function FullStayList({ list, actions, refreshControl }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { stays, count, balanceTotal } = list;
  const isSearchable = stays.length > MAX_STAYS_WITHOUT_SEARCH || searchText !== '';
  const matchingStays = stays.filter(({ mainGuestName, unitName, reference }) =>
    matchesSearchText(`${mainGuestName} ${unitName} ${reference}`, searchText),
  );

  return (
    <>
      <Column gap="md" style={styles.header}>
        {isSearchable && (
          <SearchField placeholder={t('dashboard.searchPlaceholder')} onSearch={setSearchText} />
        )}
        {balanceTotal && <BalanceTotal balanceTotal={balanceTotal} />}
        <Text aria-live="polite" variant="captionStrong" color="textMuted">
          {matchingStays.length < count
            ? t('dashboard.shownStayCount', { shownCount: matchingStays.length, count })
            : t('reservations.count', { count })}
        </Text>
      </Column>
      <FlashList
        data={matchingStays}
        keyExtractor={(stay) => stay.id}
        renderItem={({ item: stay }) => (
          <Card style={styles.card}>
            <StayRow stay={stay} list={list} actions={actions} />
          </Card>
        )}
        ListEmptyComponent={<EmptyState icon="magnify" tint="grey" title={t('common.noMatches')} />}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg, paddingBottom: spacing.md },
  content: { paddingHorizontal: spacing.lg, paddingBottom: 2 * spacing.xxl },
  card: { marginBottom: spacing.sm, paddingVertical: 2, paddingHorizontal: spacing.md },
});
