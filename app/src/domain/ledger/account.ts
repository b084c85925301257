import { currencyCodeSchema } from '@tallyroll/common/api/primitives';
import { z } from 'zod';

export const ACCOUNT_KINDS = ['card', 'bank', 'cash'] as const;
export const MAX_ACCOUNT_NAME_LENGTH = 40;

export const accountSchema = z.object({
  id: z.string(),
  name: z.string().min(1).max(MAX_ACCOUNT_NAME_LENGTH),
  currency: currencyCodeSchema,
  kind: z.enum(ACCOUNT_KINDS),
  createdAt: z.iso.datetime(),
});
export type Account = z.infer<typeof accountSchema>;
export type AccountKind = Account['kind'];
