import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from './ui/Banner';

/** Says that a total leaves out `count` transactions, and leads to them. */
export function RatePendingBanner({ count }: { count: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (count === 0) return null;
  return (
    <Banner
      icon="time"
      message={t('common.ratePendingNote', { count })}
      action={{ label: t('transactions.rates.review'), onPress: () => navigation.navigate('MissingRates') }}
    />
  );
}
