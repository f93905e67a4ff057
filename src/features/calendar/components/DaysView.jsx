import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarSkeleton } from './CalendarSkeleton';
import { CalendarGrid } from './grid/CalendarGrid';
import { BlockSheet } from './sheets/BlockSheet';
import { MoveRequestSheet } from './sheets/MoveRequestSheet';
import { NightsSheet } from './sheets/NightsSheet';
import { UnitActionsSheet } from './sheets/UnitActionsSheet';
import { EmptyState, QueryContent } from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useSheetState } from '../../../hooks/useSheetState';
import { useMoveRequest } from '../hooks/useMoveRequest';

/** The grid of the page that `query` loads, and the sheets that it opens. */
export function DaysView({ query, view, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(query.refetch);
  const nightsSheet = useSheetState();
  const unitSheet = useSheetState();
  const blockSheet = useSheetState();
  const moveRequest = useMoveRequest();
  // The sheets follow a colleague's changes.
  const findUnit = (unit) => query.data?.units.find(({ id }) => id === unit.id) ?? unit;
  const handlers = useMemo(
    () => ({
      onSelectNights: nightsSheet.openSheet,
      onPressUnit: unitSheet.openSheet,
      onPressBlock: blockSheet.openSheet,
      onPressStay: (reservationId) => navigation.navigate('ReservationDetail', { reservationId }),
    }),
    [nightsSheet.openSheet, unitSheet.openSheet, blockSheet.openSheet, navigation],
  );

  function renderCalendar(calendar) {
    if (calendar.units.length === 0) {
      return (
        <EmptyState
          icon="bed-empty"
          title={t('calendar.emptyTitle')}
          message={t('calendar.emptyMessage')}
        />
      );
    }
    return (
      <CalendarGrid
        calendar={calendar}
        view={view}
        today={today}
        isLoading={query.isPlaceholderData}
        selection={nightsSheet.isOpen ? nightsSheet.subject : null}
        refreshControl={refreshControl}
        handlers={handlers}
        onMoveStay={moveRequest.requestMove}
      />
    );
  }

  return (
    <>
      <QueryContent query={query} skeleton={<CalendarSkeleton />}>
        {renderCalendar}
      </QueryContent>
      {nightsSheet.subject && (
        <NightsSheet
          selection={nightsSheet.subject}
          isOpen={nightsSheet.isOpen}
          onClose={nightsSheet.closeSheet}
        />
      )}
      {unitSheet.subject && (
        <UnitActionsSheet
          unit={findUnit(unitSheet.subject)}
          view={view}
          today={today}
          isOpen={unitSheet.isOpen}
          onClose={unitSheet.closeSheet}
          onPressBlock={blockSheet.openSheet}
        />
      )}
      {blockSheet.subject && (
        <BlockSheet
          unit={findUnit(blockSheet.subject.unit)}
          initialBlock={blockSheet.subject.block}
          isOpen={blockSheet.isOpen}
          onClose={blockSheet.closeSheet}
        />
      )}
      <MoveRequestSheet request={moveRequest} />
    </>
  );
}
