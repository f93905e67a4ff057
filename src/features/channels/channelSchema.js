import { z } from 'zod';

import { commissionSchema, createRequiredTextSchema } from '../../utils/validation';

export const channelSchema = z.object({
  name: createRequiredTextSchema(),
  commissionPct: commissionSchema,
  site: z.string().optional(),
  applyToReservations: z.boolean().optional(),
});
