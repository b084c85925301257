import type { CategoryKey } from '../../categories';
import type { TermTable } from '../termMatcher';

export const ru: TermTable<CategoryKey> = {};
