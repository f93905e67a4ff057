import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  CountBadge,
  HeaderButton,
  Icon,
  InputFrame,
  NewReservationButton,
  Row,
  Screen,
  SearchField,
  SegmentedControl,
  Text,
  TextButton,
} from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useReservationListQuery } from '../../../queries/reservations';
import { PropertyHeader } from '../../../session/PropertyHeader';
import { useToday } from '../../../session/useToday';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { FilterBar } from '../components/list/FilterBar';
import { NoMatchesState, NoReservationsState } from '../components/list/ListEmptyState';
import { ReservationList } from '../components/list/ReservationList';
import { useListFilters } from '../hooks/useListFilters';
import { getParamsBySegment } from '../listFilters';

/** The route parameter `shouldFocusSearch` focuses the search field once. */
export function ReservationListScreen({ route, navigation }) {
  const { t } = useTranslation();
  const searchInputRef = useRef(null);
  const listRef = useRef(null);
  const [searchText, setSearchText] = useState('');
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);
  const [chosenSegment, setChosenSegment] = useState('upcoming');
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const paramsBySegment = getParamsBySegment(useToday());
  const listFilters = useListFilters();
  const hasFilters = listFilters.activeCount > 0;
  const segment = hasFilters || searchText ? 'all' : chosenSegment;
  const params = { ...listFilters.params, ...paramsBySegment[segment], q: searchText };
  const listQuery = useReservationListQuery(params);
  useRefetchOnFocus(listQuery);
  // The previous segment's rows keep their headings while the next one loads.
  const [shownSegment, setShownSegment] = useState(segment);
  if (!listQuery.isPlaceholderData && shownSegment !== segment) setShownSegment(segment);

  const shouldFocusSearch = route.params?.shouldFocusSearch;
  useEffect(() => {
    if (!shouldFocusSearch) return undefined;
    // An input cannot take the focus until its tab is attached, which happens after this render.
    const frameId = requestAnimationFrame(() => {
      searchInputRef.current.focus();
      navigation.setParams({ shouldFocusSearch: undefined });
    });
    return () => cancelAnimationFrame(frameId);
  }, [shouldFocusSearch, navigation]);

  const serializedParams = JSON.stringify(params);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [serializedParams]);

  function chooseSegment(nextSegment) {
    setChosenSegment(nextSegment);
    if (nextSegment === 'all') return;
    listFilters.clearFilters();
    setSearchText('');
    setSearchFieldKey(searchFieldKey + 1);
  }

  const header = (
    <PropertyHeader
      title={t('tabs.reservations')}
      left={
        <HeaderButton
          icon="account-group-outline"
          label={t('reservations.guestDirectory')}
          onPress={() => navigation.navigate('GuestDirectory')}
        />
      }
      right={<NewReservationButton />}
    />
  );
  const emptyState =
    hasFilters || searchText ? (
      <NoMatchesState hasFilters={hasFilters} onClearFilters={listFilters.clearFilters} />
    ) : (
      <NoReservationsState segment={segment} />
    );

  return (
    <Screen header={header} dataUpdatedAt={listQuery.dataUpdatedAt}>
      <View style={styles.search}>
        <Row>
          <View style={styles.searchField}>
            <SearchField
              key={searchFieldKey}
              ref={searchInputRef}
              placeholder={t('reservations.searchPlaceholder')}
              onSearch={setSearchText}
            />
          </View>
          <FilterButton
            activeCount={listFilters.activeCount}
            onPress={() => setIsOverviewOpen(true)}
          />
        </Row>
        <SegmentedControl
          label={t('reservations.segments.label')}
          options={Object.keys(paramsBySegment).map((value) => ({
            value,
            label: t(`reservations.segments.${value}`),
          }))}
          value={segment}
          onChange={chooseSegment}
        />
        {segment === 'unpaid' && <RefundsDueButton />}
      </View>
      <FilterBar
        listFilters={listFilters}
        listQuery={listQuery}
        isOverviewOpen={isOverviewOpen}
        onCloseOverview={() => setIsOverviewOpen(false)}
      />
      <ReservationList
        ref={listRef}
        listQuery={listQuery}
        filters={params}
        hasDateHeadings={shownSegment === 'upcoming'}
        emptyState={emptyState}
      />
    </Screen>
  );
}

/** Renders nothing while no refund is due. */
function RefundsDueButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filters = { hasRefundDue: true };
  const count = useReservationListQuery(filters).data?.totalCount;
  if (!count) return null;
  const title = t('reservations.refundsDue');
  return (
    <TextButton
      icon="cash-refund"
      color="blue"
      label={joinDetails(title, String(count))}
      onPress={() => navigation.navigate('FilteredReservations', { title, filters })}
    />
  );
}

/** Shows the number of filters in use. A compact layout has no room for its text. */
function FilterButton({ activeCount, onPress }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const title = t('reservations.filters.title');
  const label =
    activeCount > 0 ? t('reservations.filters.buttonWithCount', { count: activeCount }) : title;
  return (
    <InputFrame aria-label={label} onPress={onPress} style={styles.filterButton}>
      <Icon name="tune-variant" color="primary" />
      {!isCompact && (
        <Text variant="label" color="primary">
          {title}
        </Text>
      )}
      <CountBadge count={activeCount} style={styles.badge} />
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  search: {
    padding: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    gap: spacing.sm,
  },
  searchField: { flex: 1 },
  filterButton: { paddingHorizontal: spacing.md, gap: 6 },
  badge: { top: -6, right: -6 },
});
