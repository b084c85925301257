import { type CategoryCorrection, proposeRule } from '../../domain/categorization/correction';
import type { Rule } from '../../domain/categorization/rule';
import { selectRules } from '../rules/rulesSlice';
import type { AppThunk } from '../types';
import { categoryCorrected, selectCategoryCorrections } from './correctionsSlice';

export type Recategorization = Omit<CategoryCorrection, 'id' | 'at'>;
export type RuleProposal = Omit<Rule, 'id'>;

/** Stores each recategorisation as a correction and returns the rules to offer to the user. */
export function recordCorrections(recategorizations: readonly Recategorization[]): AppThunk<RuleProposal[]> {
  return (dispatch, getState, { createId }) =>
    recategorizations
      .filter(({ fromCategoryId, toCategoryId }) => fromCategoryId !== toCategoryId)
      .flatMap((recategorization) => {
        const correction = { ...recategorization, id: createId(), at: new Date().toISOString() };
        dispatch(categoryCorrected(correction));
        return proposeRule(correction, selectCategoryCorrections(getState()), selectRules(getState())) ?? [];
      });
}
