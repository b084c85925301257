import { useMemo } from 'react';

import { listRuleMatches } from '../../../domain/categorization/applyRule';
import type { RuleField } from '../../../domain/categorization/rule';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLedger } from '../../../store/ledger/ledgerReducer';

export function useRuleMatchCount(pattern: string, matchField: RuleField): number {
  const ledger = useAppSelector(selectLedger);
  return useMemo(
    () => listRuleMatches({ pattern, matchField }, ledger).length,
    [ledger, matchField, pattern],
  );
}
