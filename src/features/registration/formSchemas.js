import { z } from 'zod';

import { TAX_CURRENCY } from './codeLists';
import {
  choiceSchema,
  createAmountSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  translateFieldError,
} from '../../utils/validation';

const MAX_SECRET_LENGTH = 200;
const MAX_IDENTIFIER = 999_999_999;
const MAX_TAX_RATE = 100;

const secretSchema = z
  .string()
  .max(MAX_SECRET_LENGTH, translateFieldError('tooLong', { maxLength: MAX_SECRET_LENGTH }));

const taxAmountSchema = createAmountSchema(TAX_CURRENCY).refine(
  (amount) => amount > 0 && amount <= MAX_TAX_RATE,
  translateFieldError('invalidTaxRate'),
);

const facilityFields = {
  facilityId: createIntegerSchema(0, MAX_IDENTIFIER),
  nextSerialNumber: createIntegerSchema(1, MAX_IDENTIFIER),
};

export const storedAccountSchema = z.object({
  username: createRequiredTextSchema(),
  password: secretSchema,
  certificate: z.any(),
  passphrase: secretSchema,
  ...facilityFields,
});

export const newAccountSchema = storedAccountSchema.extend({
  password: secretSchema.min(1, translateFieldError('required')),
  certificate: z.any().refine(Boolean, translateFieldError('certificateRequired')),
  taxRate: taxAmountSchema,
  taxValidFrom: choiceSchema,
});

export const taxRateSchema = z.object({
  amount: taxAmountSchema,
  validFrom: choiceSchema,
  partialPct: createIntegerSchema(0, 100),
});

export const unitFacilitySchema = z.object({ unitId: choiceSchema, ...facilityFields });

export const serialNumberSchema = z.object({ nextSerialNumber: facilityFields.nextSerialNumber });

export const reportSchema = z.object({
  operatingStatus: z.number(),
  soldNightCount: createIntegerSchema(0, 99_999),
  openDayCount: createIntegerSchema(0, 31),
  extraBedCount: createIntegerSchema(0, 99_999),
});
