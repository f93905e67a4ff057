import { clampDate, shiftDate } from '../../utils/dates';

const DEFAULT_HOLD_DAY_COUNT = 2;
const DEFAULT_HOLD_TIME = '18:00';
const LAST_HOLD_TIME = '23:59';

export const HOLD_TIMES = ['10:00', '14:00', DEFAULT_HOLD_TIME, LAST_HOLD_TIME];

/**
 * Proposes the end of an option: two days after `start`, a local "YYYY-MM-DDTHH:mm", but not after
 * `lastDate` and never before `start`.
 */
export function proposeHold(start, lastDate) {
  const startDate = start.slice(0, 10);
  const holdUntil = clampDate(lastDate, startDate, shiftDate(startDate, DEFAULT_HOLD_DAY_COUNT));
  const isAfterStart = `${holdUntil}T${DEFAULT_HOLD_TIME}` > start;
  return { holdUntil, holdTime: isAfterStart ? DEFAULT_HOLD_TIME : LAST_HOLD_TIME };
}
