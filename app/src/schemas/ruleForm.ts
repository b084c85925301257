import { normalizeText } from '@tallyroll/common/text';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { ruleSchema } from '../domain/categorization/rule';

export const MAX_PATTERN_LENGTH = 120;

export function createRuleFormSchema(t: TFunction) {
  return ruleSchema.pick({ matchField: true, categoryId: true }).extend({
    pattern: z
      .string()
      .trim()
      .refine((pattern) => normalizeText(pattern) !== '', t('settings.rules.patternRequired')),
  });
}
