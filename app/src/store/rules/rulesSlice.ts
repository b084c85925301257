import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Rule } from '../../domain/categorization/rule';
import { categoryDeleted } from '../categories/categoriesSlice';
import { saveEntity } from '../saveEntity';

/** Rules in order of priority, highest first. */
export const rulesSlice = createSlice({
  name: 'rules',
  initialState: [] as Rule[],
  reducers: {
    /** A new rule gets the highest priority. */
    ruleAdded: (rules, { payload }: PayloadAction<Rule>) => [payload, ...rules],
    ruleChanged: (rules, { payload }: PayloadAction<Rule>) => saveEntity(rules, payload),
    ruleDeleted: (rules, { payload: ruleId }: PayloadAction<string>) =>
      rules.filter(({ id }) => id !== ruleId),
    ruleMoved(rules, { payload }: PayloadAction<{ fromIndex: number; toIndex: number }>) {
      rules.splice(payload.toIndex, 0, ...rules.splice(payload.fromIndex, 1));
    },
  },
  extraReducers: (builder) => {
    builder.addCase(categoryDeleted, (rules, { payload }) => {
      for (const rule of rules) {
        if (rule.categoryId === payload.categoryId) rule.categoryId = payload.replacementId;
      }
    });
  },
  selectors: {
    selectRules: (rules) => rules,
  },
});

export const { ruleAdded, ruleChanged, ruleDeleted, ruleMoved } = rulesSlice.actions;
export const { selectRules } = rulesSlice.selectors;
