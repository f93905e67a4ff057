import { z } from 'zod';

import { choiceSchema, createAmountSchema, createRequiredTextSchema } from '../../utils/validation';

export const propertyDetailsSchema = z.object({
  name: createRequiredTextSchema(),
  countryCode: choiceSchema,
  currency: choiceSchema,
  timeZone: choiceSchema,
});

export const propertySettingsSchema = propertyDetailsSchema.extend({
  checkInTime: choiceSchema,
  checkOutTime: choiceSchema,
  serviceIntervalNights: z.number().nullable(),
  showsCleaningStatus: z.boolean(),
});

export function createUnitSchema(currency) {
  return z.object({
    name: createRequiredTextSchema(),
    type: choiceSchema,
    maxGuests: z.number(),
    basePrice: createAmountSchema(currency),
  });
}
