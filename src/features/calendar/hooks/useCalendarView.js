import { useCallback, useState } from 'react';

import { CALENDAR_PAGE_DAY_COUNT } from '../../../config/limits';
import { useAvailableStartDate } from '../../../queries/calendar';
import { getMonthStart, shiftDate } from '../../../utils/dates';

// A null `startDate` follows today. `direction` is the side from which the page slides in.
const INITIAL_PAGE = { startDate: null, direction: 0, opensAtEnd: false };

/**
 * The dates on screen, their `mode` ("days" or "month") and their zoom. Each navigation creates a
 * new `page` object.
 */
export function useCalendarView(today) {
  const [page, setPage] = useState(INITIAL_PAGE);
  const [mode, setMode] = useState('days');
  const [isZoomedOut, setIsZoomedOut] = useState(false);
  // Starting yesterday keeps the stays that depart today in view.
  const defaultStartDate = shiftDate(today, -1);
  const startDate = useAvailableStartDate(
    page.startDate ?? defaultStartDate,
    page.startDate ?? today,
  );

  const goToDate = useCallback(
    (date) => setPage({ ...INITIAL_PAGE, startDate: date === today ? null : date }),
    [today],
  );
  const zoomInOnDate = useCallback(
    (date) => {
      goToDate(date);
      setMode('days');
      setIsZoomedOut(false);
    },
    [goToDate],
  );

  return {
    page,
    mode,
    startDate,
    defaultStartDate,
    endDate: shiftDate(startDate, CALENDAR_PAGE_DAY_COUNT - 1),
    startMonth: getMonthStart(page.startDate ?? today),
    isZoomedOut,
    setMode,
    goToDate,
    toggleZoom: () => setIsZoomedOut(!isZoomedOut),
    zoomInOnDate,
    /** `direction` is 1 for the next page and -1 for the previous one. */
    turnPage(direction, { opensAtEnd = false } = {}) {
      setPage({
        startDate: shiftDate(startDate, direction * CALENDAR_PAGE_DAY_COUNT),
        direction,
        opensAtEnd,
      });
    },
  };
}
