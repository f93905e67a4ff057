// Weekdays are ISO numbers: 1 is Monday and 7 is Sunday.
import { formatWeekday } from '../../utils/dateFormats';

export const WEEKDAY_PRESETS = {
  all: [1, 2, 3, 4, 5, 6, 7],
  weekends: [6, 7],
  weekendNights: [5, 6],
};

/** Returns the key of WEEKDAY_PRESETS that equals the ascending `weekdays`, if there is one. */
export function findPresetName(weekdays) {
  return Object.keys(WEEKDAY_PRESETS).find(
    (name) => WEEKDAY_PRESETS[name].join() === weekdays.join(),
  );
}

export function formatWeekdays(weekdays) {
  return weekdays.map((weekday) => formatWeekday(weekday, 'weekday')).join(', ');
}
