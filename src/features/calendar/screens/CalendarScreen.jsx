import { useTranslation } from 'react-i18next';

import { EmptyState, HeaderButton, QueryContent, Screen } from '../../../components';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useSheetState } from '../../../hooks/useSheetState';
import { useCalendarQuery } from '../../../queries/calendar';
import { useHasPermission } from '../../../session/currentProperty';
import { PropertyHeader } from '../../../session/PropertyHeader';
import { useToday } from '../../../session/useToday';
import { SearchReservationsButton } from '../../reservations/components/SearchReservationsButton';
import { CalendarSkeleton } from '../components/CalendarSkeleton';
import { CalendarToolbar } from '../components/CalendarToolbar';
import { CalendarGrid } from '../components/grid/CalendarGrid';
import { BlockSheet } from '../components/sheets/BlockSheet';
import { MoveSheet } from '../components/sheets/MoveSheet';
import { NightsSheet } from '../components/sheets/NightsSheet';
import { UnitActionsSheet } from '../components/sheets/UnitActionsSheet';
import { useCalendarView } from '../hooks/useCalendarView';
import { useMoveRequest } from '../hooks/useMoveRequest';

export function CalendarScreen({ navigation }) {
  const { t } = useTranslation();
  const canManageRates = useHasPermission('manage_rates');
  const today = useToday();
  const view = useCalendarView(today);
  const calendarQuery = useCalendarQuery(view);
  const refreshControl = useRefreshControl(calendarQuery.refetch);
  useRefetchOnFocus(calendarQuery);
  const nightsSheet = useSheetState();
  const unitSheet = useSheetState();
  const blockSheet = useSheetState();
  const moveRequest = useMoveRequest();

  const bulkEditButton = canManageRates && (
    <HeaderButton
      icon="playlist-edit"
      label={t('calendar.bulkEdit')}
      onPress={() => navigation.navigate('BulkEdit')}
    />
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
        isLoading={calendarQuery.isPlaceholderData}
        selection={nightsSheet.isOpen ? nightsSheet.subject : null}
        refreshControl={refreshControl}
        onSelectNights={nightsSheet.openSheet}
        onPressUnit={unitSheet.openSheet}
        onPressBlock={blockSheet.openSheet}
        onMoveStay={moveRequest.requestMove}
      />
    );
  }

  return (
    <Screen
      header={
        <PropertyHeader
          title={t('tabs.calendar')}
          left={<SearchReservationsButton />}
          right={bulkEditButton}
        />
      }
      dataUpdatedAt={calendarQuery.dataUpdatedAt}
    >
      <CalendarToolbar view={view} today={today} />
      <QueryContent query={calendarQuery} skeleton={<CalendarSkeleton />}>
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
          unit={unitSheet.subject}
          view={view}
          today={today}
          isOpen={unitSheet.isOpen}
          onClose={unitSheet.closeSheet}
          onPressBlock={blockSheet.openSheet}
        />
      )}
      {blockSheet.subject && (
        <BlockSheet
          {...blockSheet.subject}
          isOpen={blockSheet.isOpen}
          onClose={blockSheet.closeSheet}
        />
      )}
      {moveRequest.move && (
        <MoveSheet
          move={moveRequest.move}
          isOpen={moveRequest.isOpen}
          onSettle={moveRequest.settleMove}
        />
      )}
    </Screen>
  );
}
