import type { TFunction } from 'i18next';
import { z } from 'zod';

import { accountSchema, MAX_ACCOUNT_NAME_LENGTH } from '../domain/ledger/account';

export function createAccountFormSchema(t: TFunction) {
  return accountSchema.pick({ currency: true, kind: true }).extend({
    name: z
      .string()
      .trim()
      .min(1, t('common.errors.nameRequired'))
      .max(MAX_ACCOUNT_NAME_LENGTH, t('common.errors.tooLong', { maxLength: MAX_ACCOUNT_NAME_LENGTH })),
  });
}

export type AccountFormValues = z.infer<ReturnType<typeof createAccountFormSchema>>;
