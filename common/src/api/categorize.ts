import { z } from 'zod';

import { categoryKeySchema } from '../categories';

export const MAX_DESCRIPTIONS_PER_REQUEST = 200;
export const MAX_DESCRIPTION_LENGTH = 300;

export const categorizeRequestSchema = z.object({
  descriptions: z.array(z.string().max(MAX_DESCRIPTION_LENGTH)).min(1).max(MAX_DESCRIPTIONS_PER_REQUEST),
});

/** `categories[i]` belongs to `descriptions[i]` and is null when the server has no suggestion. */
export const categorizeReplySchema = z.object({ categories: z.array(categoryKeySchema.nullable()) });
