import { z } from 'zod';

import { parseAmountText } from '../../utils/amounts';
import {
  createRequiredTextSchema,
  createTextSchema,
  translateFieldError,
} from '../../utils/validation';

/** An empty commission means 0. */
export const channelSchema = z.object({
  name: createRequiredTextSchema(),
  commissionPct: createTextSchema()
    .transform((text) => parseAmountText(text || '0'))
    .refine(
      (value) => value !== null && Number(value) <= 100,
      translateFieldError('invalidPercentage'),
    ),
  site: z.string().optional(),
  applyToReservations: z.boolean().optional(),
});
