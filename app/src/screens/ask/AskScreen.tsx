import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExampleChips } from './ExampleQuestions';
import { InsightsSection } from './insights/InsightsSection';
import { PremiumOffer } from './PremiumOffer';
import { QuestionField } from './QuestionField';
import { QuestionResult } from './QuestionResult';
import { useQuestion } from './useQuestion';
import { Banner } from '../../components/ui/Banner';
import { TabHeader } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsPremium } from '../../store/premium/premiumSlice';
import { selectIsOnline } from '../../store/runtime/runtimeSlice';

function OfflineBanner() {
  const { t } = useTranslation();
  return useAppSelector(selectIsOnline) ? null : <Banner icon="cloud-offline" message={t('ask.offline')} />;
}

function PremiumAskScreen() {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const { text, setText, request, askQuestion, closeAnswer } = useQuestion();
  const header = (
    <TabHeader
      title={t('common.tabs.Ask')}
      trailing={request && <IconButton icon="close" label={t('ask.closeAnswer')} onPress={closeAnswer} />}
    >
      <QuestionField
        text={text}
        isDisabled={!isOnline}
        onChangeText={setText}
        onSubmit={() => askQuestion(text)}
      />
      {isOnline && !request && <ExampleChips onSelect={askQuestion} />}
    </TabHeader>
  );
  return (
    // The key scrolls each new answer to its top.
    <Screen key={request?.question} header={header}>
      <OfflineBanner />
      {request ? <QuestionResult request={request} onAsk={askQuestion} /> : <InsightsSection />}
    </Screen>
  );
}

export function AskScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const isOnline = useAppSelector(selectIsOnline);
  // The paywall opens on the first visit only, and the offer behind it stays.
  const [opensPaywall] = useState(!isPremium && isOnline);
  useEffect(() => {
    if (opensPaywall) navigation.navigate('Paywall', { reason: 'ask' });
  }, [navigation, opensPaywall]);

  if (isPremium) return <PremiumAskScreen />;
  return (
    <Screen header={<TabHeader title={t('common.tabs.Ask')} />}>
      <OfflineBanner />
      <PremiumOffer />
    </Screen>
  );
}
