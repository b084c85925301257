import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/ui/Icon';
import type { Insight } from '../../../domain/insights/insight';
import { useBaseMoney } from '../../../hooks/useBaseMoney';
import { useCategories } from '../../../hooks/useCategories';
import { useFormat } from '../../../hooks/useFormat';

export interface InsightContent {
  icon: IconName;
  subject: string;
  headline: string;
  detail: string;
  isGoodNews: boolean;
}

export function useInsightContent(insight: Insight): InsightContent {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatUnitPrice } = useFormat();
  const { formatExact, formatRounded } = useBaseMoney();
  const { getCategory } = useCategories();

  switch (insight.kind) {
    case 'budgetPace': {
      const isGoodNews = insight.excessAmount <= 0;
      const amount = formatRounded(Math.abs(insight.excessAmount));
      return {
        icon: 'speedometer',
        subject: t('ask.insights.pace.subject'),
        headline: t(isGoodNews ? 'ask.insights.pace.below' : 'ask.insights.pace.above', { amount }),
        detail: t('ask.insights.pace.detail', {
          used: formatPercent(insight.usedRatio),
          elapsed: formatPercent(insight.elapsedRatio),
        }),
        isGoodNews,
      };
    }
    case 'categoryChange': {
      const { icon, label } = getCategory(insight.categoryId);
      const isGoodNews = insight.amount < insight.previousAmount;
      const amount = formatExact(Math.abs(insight.amount - insight.previousAmount));
      return {
        icon,
        subject: label,
        headline: t(isGoodNews ? 'ask.insights.category.less' : 'ask.insights.category.more', { amount }),
        detail: t('ask.insights.category.detail', {
          amount: formatExact(insight.amount),
          previous: formatExact(insight.previousAmount),
        }),
        isGoodNews,
      };
    }
    case 'newSubscription': {
      const { merchant, amount, currency, period } = insight.item;
      return {
        icon: 'repeat',
        subject: merchant,
        headline: t('ask.insights.newSubscription.headline'),
        detail: t(`ask.insights.newSubscription.${period}`, { amount: formatMoney(amount, currency) }),
        isGoodNews: false,
      };
    }
    case 'dearerSubscription': {
      const { merchant, amount, currency } = insight.item;
      return {
        icon: 'repeat',
        subject: merchant,
        headline: t('ask.insights.priceUp', { rise: formatMoney(amount - insight.previousAmount, currency) }),
        detail: t('ask.insights.priceDetail', {
          price: formatMoney(amount, currency),
          previous: formatMoney(insight.previousAmount, currency),
        }),
        isGoodNews: false,
      };
    }
    case 'priceRise': {
      const { itemName, merchant, currency, unitPrice, previousUnitPrice, riseRatio } = insight;
      return {
        icon: 'trending-up',
        subject: merchant ? `${itemName} · ${merchant}` : itemName,
        headline: t('ask.insights.priceUp', { rise: formatPercent(riseRatio) }),
        detail: t('ask.insights.priceDetail', {
          price: formatUnitPrice(unitPrice, currency),
          previous: formatUnitPrice(previousUnitPrice, currency),
        }),
        isGoodNews: false,
      };
    }
    case 'savings':
      return {
        icon: 'pricetags',
        subject: t('ask.insights.savings.subject'),
        headline: t('common.savedAmount', { amount: formatExact(insight.amount) }),
        detail: t('ask.insights.savings.detail'),
        isGoodNews: true,
      };
  }
}
