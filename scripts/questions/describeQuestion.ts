import { resolvePeriod } from '../../app/src/domain/questions/resolvePeriod';
import { parseQuestion } from '../../server/src/questions/parseQuestion';

import { askRequestSchema, MAX_QUESTION_LENGTH } from '@tallyroll/common/api/ask';

/** Runs the server's parser and the app's period resolution on `question`. */
export function describeQuestion(question: string, today: string) {
  if (!askRequestSchema.safeParse({ question }).success) {
    return { question, error: `question must have 1 to ${MAX_QUESTION_LENGTH} characters` };
  }
  const query = parseQuestion(question);
  const range = query && resolvePeriod(query.period, today);
  if (!query || !range) return { question, error: 'question is not understood' };
  const { startDate = null, endDate = null } = range;
  const { categories, merchants, itemTerms, aggregate, groupBy } = query;
  return { question, startDate, endDate, categories, merchants, itemTerms, aggregate, groupBy };
}
