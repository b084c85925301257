import { applyRule } from '../../domain/categorization/applyRule';
import type { Rule } from '../../domain/categorization/rule';
import type { Transaction } from '../../domain/ledger/transaction';
import { selectLedger } from '../ledger/ledgerReducer';
import type { AppThunk } from '../types';
import { selectRules } from './rulesSlice';

/** Returns the past transactions that the saved `rule` would change, as changed. It changes nothing itself. */
export function findRuleChanges(rule: Rule): AppThunk<Transaction[]> {
  return (_dispatch, getState) => applyRule(rule, selectRules(getState()), selectLedger(getState()));
}
