import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountFields } from '../../components/AccountFields';
import { CurrencyField } from '../../components/pickers/PickerFields';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { StackHeader } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useAppDispatch } from '../../hooks/useStore';
import { getDeviceCurrency } from '../../i18n/deviceLocale';
import { type AccountFormValues, createAccountFormSchema } from '../../schemas/accountForm';
import { completeOnboarding } from '../../store/settings/completeOnboarding';

export function SetupScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [baseCurrency, setBaseCurrency] = useState(getDeviceCurrency);
  const { control, getValues, handleSubmit, setValue } = useForm<AccountFormValues>({
    resolver: zodResolver(createAccountFormSchema(t)),
    defaultValues: { name: t('onboarding.defaultAccountName'), kind: 'card', currency: baseCurrency },
  });

  function changeBaseCurrency(currency: string) {
    // The account follows the base currency until the user gives it another one.
    if (getValues('currency') === baseCurrency) setValue('currency', currency);
    setBaseCurrency(currency);
  }

  const finishSetup = handleSubmit((account) => dispatch(completeOnboarding(baseCurrency, account)));

  return (
    <Screen
      header={<StackHeader title={t('onboarding.setupTitle')} />}
      footer={<Button label={t('onboarding.finish')} onPress={finishSetup} />}
    >
      <Section title={t('onboarding.currencyTitle')}>
        <Card className="gap-3">
          <Text color="textSecondary">{t('onboarding.currencyMessage')}</Text>
          <CurrencyField
            label={t('common.baseCurrency')}
            value={baseCurrency}
            onChange={changeBaseCurrency}
          />
        </Card>
      </Section>
      <Section title={t('onboarding.accountTitle')}>
        <Card className="gap-3">
          <Text color="textSecondary">{t('onboarding.accountMessage')}</Text>
          <AccountFields control={control} />
        </Card>
      </Section>
    </Screen>
  );
}
