import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOpenScanner } from './useOpenScanner';
import type { IconName } from '../components/ui/Icon';

export interface AddAction {
  icon: IconName;
  title: string;
  subtitle: string;
  open(): void;
}

/** Returns the three ways to add spending. */
export function useAddActions(): Record<'scan' | 'import' | 'manual', AddAction> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScanner = useOpenScanner();
  return {
    scan: {
      icon: 'scan',
      title: t('common.add.scan'),
      subtitle: t('common.add.scanHint'),
      open: openScanner,
    },
    import: {
      icon: 'document-text',
      title: t('common.add.import'),
      subtitle: t('common.add.importHint'),
      open: () => navigation.navigate('Import'),
    },
    manual: {
      icon: 'create',
      title: t('common.add.manual'),
      subtitle: t('common.add.manualHint'),
      open: () => navigation.navigate('TransactionForm'),
    },
  };
}
