import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencySheet } from '../../components/pickers/CurrencySheet';
import { LANGUAGE_NAMES, LanguageSheet } from '../../components/pickers/LanguageSheet';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { useSaveFeedback } from '../../hooks/useSaveFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { changeBaseCurrency } from '../../store/rates/changeBaseCurrency';
import { selectBaseCurrency, settingsChanged } from '../../store/settings/settingsSlice';

export function BaseCurrencyRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const reportSave = useSaveFeedback();
  const { getCurrencyName } = useFormat();
  const baseCurrency = useAppSelector(selectBaseCurrency);
  const [isPicking, setIsPicking] = useState(false);

  async function selectCurrency(currency: string) {
    if (currency === baseCurrency) return;
    const isConfirmed = await confirm({
      icon: 'swap-horizontal',
      title: t('settings.baseCurrency.confirmTitle', { currency }),
      message: t('settings.baseCurrency.confirmMessage'),
      confirmLabel: t('settings.baseCurrency.confirm'),
    });
    if (!isConfirmed) return;
    dispatch(changeBaseCurrency(currency));
    await reportSave(t('common.saved'));
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="cash" />}
        title={t('common.baseCurrency')}
        subtitle={`${baseCurrency} · ${getCurrencyName(baseCurrency)}`}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <CurrencySheet
          title={t('common.baseCurrency')}
          value={baseCurrency}
          onSelect={selectCurrency}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="language" />}
        title={t('common.language')}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <LanguageSheet
          value={language}
          onSelect={(selectedLanguage) => dispatch(settingsChanged({ language: selectedLanguage }))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
