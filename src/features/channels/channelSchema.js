import { z } from 'zod';

import { percentageSchema, createRequiredTextSchema } from '../../utils/validation';

export const channelSchema = z.object({
  name: createRequiredTextSchema(),
  commissionPct: percentageSchema,
  site: z.string().optional(),
  collectsPayment: z.boolean().optional(),
  applyToReservations: z.boolean().optional(),
});
