import { z } from 'zod';

import { calendarDateSchema } from './primitives';

export const healthReplySchema = z.object({
  isDatabaseReady: z.boolean(),
  isRecognizerReady: z.boolean(),
  /** Null before the first import and while the database is unreachable. */
  newestRateDate: calendarDateSchema.nullable(),
});
