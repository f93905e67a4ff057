import { formatTimeOfDay } from './dateFormats';

/** Converts records with an `id` and a `name`, such as units or channels, to a picker's options. */
export function buildNameOptions(records = []) {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

/** Returns a picker's options for each half hour of a day, starting at `firstHour`. */
export function buildTimeOptions(firstHour) {
  return Array.from({ length: 48 }, (_, index) => {
    const hour = (firstHour + Math.floor(index / 2)) % 24;
    const value = `${String(hour).padStart(2, '0')}:${index % 2 ? '30' : '00'}:00`;
    return { value, label: formatTimeOfDay(value) };
  });
}
