import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../hooks/useConfirm';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSettings, settingsChanged } from '../../store/settings/settingsSlice';

/** Says once, before any photo is taken, where photos go. Declining closes the screen. Returns the consent. */
export function usePhotoNotice(): boolean {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { hasAcceptedPhotoNotice } = useAppSelector(selectSettings);

  const showNotice = useEffectEvent(async () => {
    const isAccepted = await confirm({
      icon: 'shield-checkmark',
      title: t('scan.notice.title'),
      message: t('scan.notice.message'),
      confirmLabel: t('common.continue'),
      cancelLabel: t('common.notNow'),
    });
    if (isAccepted) dispatch(settingsChanged({ hasAcceptedPhotoNotice: true }));
    else navigation.goBack();
  });

  useEffect(() => {
    if (!hasAcceptedPhotoNotice) void showNotice();
  }, [hasAcceptedPhotoNotice]);

  return hasAcceptedPhotoNotice;
}
