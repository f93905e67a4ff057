import { z } from 'zod';

import { choiceSchema, createRequiredTextSchema, emailSchema } from '../../utils/validation';

export const newInviteSchema = z.object({ email: emailSchema, role: choiceSchema });

export const inviteCodeSchema = z.object({ inviteCode: createRequiredTextSchema() });
