import type { NavigationProp } from '@react-navigation/native';

import type { ImportReviewParamList } from './routes';
import type { ParsedStatement, StatementLayout } from '../../domain/statements/types';

/** A parsed file on its way from the mapping to the review. */
export interface ImportDraft {
  fileName: string;
  accountId: string;
  statement: ParsedStatement;
  /** The layout as the user confirmed it. Its mapping is remembered when the import is saved. */
  layout: StatementLayout;
}

/** A draft can hold 100,000 rows, too many for navigation params or the store. Only one review is open. */
let currentDraft: ImportDraft | undefined;

export function openImportReview(
  navigation: Pick<NavigationProp<ImportReviewParamList>, 'navigate'>,
  draft: ImportDraft,
): void {
  currentDraft = draft;
  navigation.navigate('ImportReview');
}

export function getImportDraft(): ImportDraft {
  if (!currentDraft) throw new Error('The ImportReview route must be opened through openImportReview');
  return currentDraft;
}

export function releaseImportDraft(draft: ImportDraft): void {
  if (currentDraft === draft) currentDraft = undefined;
}
