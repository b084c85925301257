import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui/Banner';
import type { BillingResult } from '../../store/premium/premiumThunks';

const NOTICES = {
  pending: { icon: 'hourglass', tone: 'warning' },
  cancelled: { icon: 'information-circle', tone: 'neutral' },
  purchaseFailed: { icon: 'alert-circle', tone: 'danger' },
  restored: { icon: 'checkmark-circle', tone: 'primary' },
  nothingToRestore: { icon: 'information-circle', tone: 'warning' },
  unavailable: { icon: 'cloud-offline', tone: 'danger' },
} as const;

export function BillingNotice({ result }: { result: BillingResult | undefined }) {
  const { t } = useTranslation();
  if (!result || result === 'purchased' || result === 'dismissed') return null;
  return <Banner {...NOTICES[result]} message={t(`premium.notices.${result}`)} />;
}
