import { z } from 'zod';

import {
  choiceSchema,
  percentageSchema,
  createTextSchema,
  translateFieldError,
} from '../../utils/validation';

const MAX_URL_LENGTH = 2000;

export const importSchema = z.object({
  importUrl: createTextSchema(MAX_URL_LENGTH).regex(
    /^((https?|webcals?):\/\/\S+)?$/i,
    translateFieldError('invalid_feed_url'),
  ),
  bookingsOnly: z.boolean(),
});

export const newFeedSchema = importSchema.extend({
  channelId: choiceSchema,
  unitId: choiceSchema,
  commissionPct: percentageSchema,
});
