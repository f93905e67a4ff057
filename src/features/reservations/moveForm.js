import { z } from 'zod';

import { clampDate, shiftDate } from '../../utils/dates';
import { choiceSchema, createAmountSchema } from '../../utils/validation';

/** A null `totalPrice` keeps the agreed price. */
export function createMoveSchema(currency) {
  return z.object({
    version: z.number(),
    fromDate: choiceSchema,
    totalPrice: createAmountSchema(currency).nullable(),
  });
}

export function getLastNight({ departure }) {
  return shiftDate(departure, -1);
}

/** `fromDate` is the current night for a checked-in `reservation`, and otherwise its `arrival`. */
export function getNewMoveValues(reservation, today) {
  const { status, arrival, version } = reservation;
  const currentNight = clampDate(today, arrival, getLastNight(reservation));
  const fromDate = status === 'checked_in' ? currentNight : arrival;
  return { version, fromDate, unitId: null, totalPrice: null };
}

/** Returns the segments that the stay would have in `unitName` from `fromDate`. */
export function previewSegments({ segments, departure }, { unitId, unitName }, fromDate) {
  const earlierSegments = segments
    .filter((segment) => segment.arrival < fromDate)
    .map((segment) =>
      segment.departure > fromDate ? { ...segment, departure: fromDate } : segment,
    );
  const continuesLastSegment = earlierSegments.at(-1)?.unitId === unitId;
  const arrival = continuesLastSegment ? earlierSegments.pop().arrival : fromDate;
  return [...earlierSegments, { unitId, unitName, arrival, departure }];
}
