import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';

export function ImportHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackHeader
      title={t('common.add.import')}
      hasCloseButton
      trailing={
        <IconButton
          icon="time-outline"
          label={t('import.history')}
          onPress={() => navigation.navigate('ImportHistory')}
        />
      }
    />
  );
}
