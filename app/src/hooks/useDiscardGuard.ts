import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { type ConfirmRequest, useConfirm } from './useConfirm';

/**
 * Asks before the screen closes while `hasEdits`, also on the back button and the back swipe.
 * Call the returned function before leaving on purpose, as after a save.
 */
export function useDiscardGuard(hasEdits: boolean, wording?: Partial<ConfirmRequest>): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await confirm({
        icon: 'create',
        title: t('common.discardEdits.title'),
        message: t('common.discardEdits.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.discardEdits.keepEditing'),
        isDestructive: true,
        ...wording,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
