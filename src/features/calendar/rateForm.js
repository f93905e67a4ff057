// In the form, null stands for a field that varies between the nights and has not been set.
import { z } from 'zod';

import { formatAmountText } from '../../utils/amounts';
import { createAmountSchema } from '../../utils/validation';

const RATE_FIELD_NAMES = ['price', 'open', 'minStay', 'closedToArrival', 'closedToDeparture'];

/** An emptied price becomes null, which returns the nights to the base price. */
export function createRateSchema(currency) {
  return z.looseObject({
    price: z.preprocess((text) => text?.trim() || null, createAmountSchema(currency).nullable()),
  });
}

export function getRateValues(cells) {
  const values = Object.fromEntries(
    RATE_FIELD_NAMES.map((name) => {
      const isShared = cells.every((cell) => cell[name] === cells[0][name]);
      return [name, isShared ? cells[0][name] : null];
    }),
  );
  return { ...values, price: values.price && formatAmountText(values.price) };
}
