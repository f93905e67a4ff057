export const MAX_NIGHT_COUNT = 365;

export const MAX_GUESTS_PER_UNIT = 50;

export const CALENDAR_PAGE_DAY_COUNT = 14;
