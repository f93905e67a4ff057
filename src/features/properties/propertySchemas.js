import { z } from 'zod';

import { choiceSchema, createAmountSchema, createRequiredTextSchema } from '../../utils/validation';

export const propertyDetailsSchema = z.object({
  name: createRequiredTextSchema(),
  countryCode: choiceSchema,
  currency: choiceSchema,
  timeZone: choiceSchema,
});

export function createUnitSchema(currency) {
  return z.object({
    name: createRequiredTextSchema(),
    type: choiceSchema,
    maxGuests: z.number(),
    basePrice: createAmountSchema(currency),
  });
}
