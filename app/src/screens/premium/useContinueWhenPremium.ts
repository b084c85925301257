import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveFeedback } from '../../hooks/useSaveFeedback';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectIsPremium } from '../../store/premium/premiumSlice';

/** Leaves the paywall once Premium is active, whether by a purchase, a restore or a later approval. */
export function useContinueWhenPremium({ navigation, route }: ScreenProps<'Paywall'>): void {
  const { t } = useTranslation();
  const showSaveFeedback = useSaveFeedback();
  const isPremium = useAppSelector(selectIsPremium);
  const isFocused = useIsFocused();
  const nextScreen = route.params?.nextScreen;

  useEffect(() => {
    if (!isPremium || !isFocused) return;
    void showSaveFeedback(t('premium.activated'));
    if (nextScreen) navigation.replace(nextScreen);
    else navigation.goBack();
  }, [isFocused, isPremium, navigation, nextScreen, showSaveFeedback, t]);
}
