import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ExampleList } from './ExampleQuestions';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';

export function PremiumOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPaywall = () => navigation.navigate('Paywall', { reason: 'ask' });
  return (
    <>
      <Card>
        <EmptyState
          icon="sparkles"
          title={t('premium.headlines.ask.title')}
          message={t('premium.headlines.ask.message')}
          action={{ label: t('ask.seePremium'), onPress: openPaywall }}
        />
      </Card>
      <ExampleList onSelect={openPaywall} />
    </>
  );
}
