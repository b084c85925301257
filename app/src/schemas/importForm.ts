import type { TFunction } from 'i18next';
import { z } from 'zod';

import { findMissingFields } from '../domain/statements/mappings';
import { mappingSchema } from '../domain/statements/mappingSchema';

export function createImportFormSchema(t: TFunction) {
  return z.object({
    accountId: z.string(),
    mapping: mappingSchema.superRefine((mapping, context) => {
      const [missingField] = findMissingFields(mapping);
      if (missingField) context.addIssue({ code: 'custom', message: t(`import.missing.${missingField}`) });
    }),
    /** False while the day/month question has no answer. */
    isDateOrderKnown: z.boolean().refine((isKnown) => isKnown, t('import.dateQuestion.required')),
  });
}

export type ImportFormValues = z.infer<ReturnType<typeof createImportFormSchema>>;
