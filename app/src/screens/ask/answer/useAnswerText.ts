import { useTranslation } from 'react-i18next';

import type { Answer, RankedGroup } from '../../../domain/questions/answerQuery';
import { useBaseMoney } from '../../../hooks/useBaseMoney';
import { useCategories } from '../../../hooks/useCategories';
import { useFormat } from '../../../hooks/useFormat';

export function useAnswerText({ query, scope, matches, groups, figure, isIncome }: Answer) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const { formatExact } = useBaseMoney();
  const { getCategory } = useCategories();
  const { aggregate, averageUnit, groupBy, isAscending } = query;

  const formatFigure = (value: number) => (aggregate === 'count' ? formatNumber(value) : formatExact(value));

  function getGroupName({ merchant, categoryId }: RankedGroup): string {
    return groupBy === 'category' ? getCategory(categoryId).label : merchant || t('ask.noMerchant');
  }

  function getSentence(): string {
    const [firstMatch] = matches;
    const [firstGroup] = groups;
    if (!firstMatch) return t(scope.itemTerms.length > 0 ? 'ask.sentences.noItems' : 'ask.sentences.none');

    const values = { count: matches.length, amount: formatFigure(figure) };
    if (firstGroup) {
      const key = `ask.sentences.${isAscending ? 'lowestGroup' : 'highestGroup'}` as const;
      return t(key, { name: getGroupName(firstGroup), count: firstGroup.transactionCount });
    }
    if (averageUnit) return t(`ask.sentences.averagePer.${averageUnit}`, values);
    if (aggregate === 'sum') return t(isIncome ? 'ask.sentences.income' : 'ask.sentences.sum', values);
    if (aggregate === 'count' || aggregate === 'average') return t(`ask.sentences.${aggregate}`, values);

    const { merchant, categoryId, date } = firstMatch.transaction;
    const name = merchant || getCategory(categoryId).label;
    return t(`ask.sentences.${aggregate}`, { ...values, name, date: formatDate(date, 'long') });
  }

  /** A question about petrol is answered with all of Transport, which the figure alone would not show. */
  function getCategoryNote(): string | undefined {
    const { categoryIds, itemTerms, merchantTerms } = scope;
    const isNarrowed = itemTerms.length > 0 || merchantTerms.length > 0;
    if (categoryIds.length === 0 || isNarrowed || matches.length === 0) return undefined;
    return t('ask.sentences.wholeCategory', {
      categories: categoryIds.map((id) => getCategory(id).label).join(', '),
    });
  }

  return { formatFigure, getCategoryNote, getGroupName, getSentence };
}
