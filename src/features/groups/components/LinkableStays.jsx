import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
  EmptyState,
  ListRow,
  QueryContent,
  SearchField,
  SkeletonBlock,
} from '../../../components';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { buildGroupAction } from '../../../queries/groups';
import { useReservationListQuery } from '../../../queries/reservations';
import { formatDateRange } from '../../../utils/dateFormats';
import { shiftDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { getOverallDates } from '../memberActions';

// Stays up to this many days before and after the group's are offered for linking.
const LINK_MARGIN_DAY_COUNT = 3;

export function LinkableStays({ group, onClose }) {
  const { t } = useTranslation();
  const { arrival, departure } = getOverallDates(group.reservations);
  const [searchText, setSearchText] = useState('');
  const nearbyParams = {
    dateField: 'stay',
    from: shiftDate(arrival, -LINK_MARGIN_DAY_COUNT),
    to: shiftDate(departure, LINK_MARGIN_DAY_COUNT),
  };
  const listQuery = useReservationListQuery(searchText ? { q: searchText } : nearbyParams);
  const linking = useWriteAction({
    ...buildGroupAction(group.id, 'reservations'),
    successMessage: t('groups.linked'),
    onSuccess: onClose,
  });

  function renderStays({ reservations }) {
    const stays = reservations.filter((stay) => !stay.groupId && !stay.isCancelled);
    if (stays.length === 0)
      return <EmptyState icon="magnify" tint="grey" title={t('groups.nothingToLink')} />;
    return (
      <Column>
        {stays.map((stay) => (
          <ListRow
            key={stay.id}
            title={stay.mainGuestName}
            subtitle={joinDetails(stay.unitName, formatDateRange(stay.arrival, stay.departure))}
            disabled={linking.isPending}
            onPress={() => linking.runAction({ reservationIds: [stay.id] })}
          />
        ))}
      </Column>
    );
  }

  return (
    <>
      <SearchField placeholder={t('reservations.searchPlaceholder')} onSearch={setSearchText} />
      <QueryContent query={listQuery} skeleton={<SkeletonBlock height={160} />}>
        {renderStays}
      </QueryContent>
    </>
  );
}
