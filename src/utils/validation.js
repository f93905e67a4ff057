import { z } from 'zod';

import { i18n } from '../i18n';
import { parseAmountText } from './amounts';

// Building blocks of form schemas. The server checks every rule that involves stored data.

const MAX_NAME_LENGTH = 100;

/** Returns zod parameters whose message is the translation `fieldErrors.<key>`. */
export function translateFieldError(key, values) {
  return { error: () => i18n.t(`fieldErrors.${key}`, values) };
}

export function createTextSchema(maxLength = MAX_NAME_LENGTH) {
  return z.string().trim().max(maxLength, translateFieldError('tooLong', { maxLength }));
}

export function createRequiredTextSchema(maxLength) {
  return createTextSchema(maxLength).min(1, translateFieldError('required'));
}

/** Accepts typed text and outputs a decimal string. */
export function createAmountSchema(currency) {
  return createRequiredTextSchema()
    .transform((text) => parseAmountText(text, currency))
    .pipe(z.string(translateFieldError('invalidAmount')));
}

export const choiceSchema = z.string(translateFieldError('choiceRequired'));

export const optionalEmailSchema = createTextSchema(254).regex(
  /^([^\s@]+@[^\s@]+\.[^\s@]+)?$/,
  translateFieldError('invalidEmail'),
);

export const emailSchema = optionalEmailSchema.min(1, translateFieldError('required'));

/** Accepts typed digits and outputs a number. */
export function createIntegerSchema(min, max) {
  const error = translateFieldError('invalidInteger', { min, max });
  return createRequiredTextSchema()
    .pipe(z.string().regex(/^\d+$/, error))
    .transform(Number)
    .pipe(z.number().min(min, error).max(max, error));
}

/** Accepts typed text from 0 to 100 and outputs a decimal string. Empty text means 0. */
export const percentageSchema = createTextSchema()
  .transform((text) => parseAmountText(text || '0'))
  .refine(
    (value) => value !== null && Number(value) <= 100,
    translateFieldError('invalidPercentage'),
  );
