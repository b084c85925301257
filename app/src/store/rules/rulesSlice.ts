import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Rule } from '../../domain/categorization/rule';

/** Rules in order of priority, highest first. */
export const rulesSlice = createSlice({
  name: 'rules',
  initialState: [] as Rule[],
  reducers: {
    /** A new rule gets the highest priority. */
    ruleAdded: (rules, { payload }: PayloadAction<Rule>) => [payload, ...rules],
  },
  selectors: {
    selectRules: (rules) => rules,
  },
});

export const { ruleAdded } = rulesSlice.actions;
export const { selectRules } = rulesSlice.selectors;
