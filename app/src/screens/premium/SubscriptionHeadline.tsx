import { FREE_SCANS_PER_MONTH } from '@tallyroll/common/api/quota';
import { useTranslation } from 'react-i18next';

import { PremiumHeadline } from './PremiumHeadline';
import { toCalendarDate } from '../../domain/calendar/calendarDates';
import type { Entitlement } from '../../domain/premium/entitlement';
import { getPlanPeriod } from '../../domain/premium/plan';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import { selectEntitlement, selectIsPremium } from '../../store/premium/premiumSlice';

function getRenewalState({ willRenew, isTrial }: Entitlement) {
  if (willRenew === null) return 'unknown';
  if (!willRenew) return 'ending';
  return isTrial ? 'trial' : 'renewing';
}

export function SubscriptionHeadline() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const entitlement = useAppSelector(selectEntitlement);
  const isPremium = useAppSelector(selectIsPremium);

  if (!entitlement) {
    const message = t('premium.free.message', { scanCount: FREE_SCANS_PER_MONTH });
    return <PremiumHeadline title={t('premium.free.title')} message={message} />;
  }

  const date = formatDate(toCalendarDate(new Date(entitlement.expiresAt)), 'long');
  if (!isPremium) {
    return (
      <PremiumHeadline
        title={t('premium.headlines.expired.title')}
        message={t('premium.renewal.expired', { date })}
      />
    );
  }

  const planName = t(`premium.plans.${getPlanPeriod(entitlement.planId)}.name`);
  return (
    <PremiumHeadline
      title={t('premium.activated')}
      message={`${planName} · ${t(`premium.renewal.${getRenewalState(entitlement)}`, { date })}`}
    />
  );
}
