import { z } from 'zod';

export const FREE_SCANS_PER_MONTH = 10;

export const quotaSchema = z.object({
  /** The UTC calendar month, as YYYY-MM. */
  month: z.string().regex(/^\d{4}-\d{2}$/),
  usedCount: z.int().min(0),
  limit: z.int().min(0),
});
export type Quota = z.infer<typeof quotaSchema>;
