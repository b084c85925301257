import { useNavigation } from '@react-navigation/native';

import type { ToastAction } from '../../components/ui/toast';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSaveFeedback } from '../../hooks/useSaveFeedback';

/** Guards a form's edits, and returns the function that closes it after a change and reports that change. */
export function useFinishForm(
  hasEdits: boolean,
): (message: string, action?: ToastAction) => Promise<boolean> {
  const navigation = useNavigation();
  const allowLeaving = useDiscardGuard(hasEdits);
  const reportSave = useSaveFeedback();
  return (message, action) => {
    allowLeaving();
    navigation.goBack();
    return reportSave(message, action);
  };
}
