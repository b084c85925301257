import type { SpendingQuery } from '@tallyroll/common/api/ask';

/** Returns the query that `question` asks for, or null when the question is not understood. */
export function parseQuestion(_question: string): SpendingQuery | null {
  return null;
}
