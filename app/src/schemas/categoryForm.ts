import { foldText } from '@tallyroll/common/text';
import type { TFunction } from 'i18next';
import type { z } from 'zod';

import { createNameField } from './receiptForms';
import { categorySchema } from '../domain/ledger/category';

export const MAX_CATEGORY_NAME_LENGTH = 40;

export function createCategoryFormSchema(t: TFunction, otherNames: readonly string[]) {
  const isUnique = (name: string) => !otherNames.some((otherName) => foldText(otherName) === foldText(name));
  return categorySchema.pick({ icon: true, color: true, parentId: true }).extend({
    name: createNameField(t).refine(isUnique, t('settings.categories.nameTaken')),
  });
}

export type CategoryFormValues = z.infer<ReturnType<typeof createCategoryFormSchema>>;
