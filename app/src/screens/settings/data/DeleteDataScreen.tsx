import { foldText } from '@tallyroll/common/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { StackHeader } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { TextField } from '../../../components/ui/TextField';
import { showToast } from '../../../components/ui/toast';
import { useAppDispatch } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { deleteAllData } from '../../../store/settings/deleteAllData';

export function DeleteDataScreen({ navigation }: ScreenProps<'DeleteData'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [typedText, setTypedText] = useState('');
  const word = t('settings.deleteData.word');

  async function deleteData() {
    const isComplete = await dispatch(deleteAllData());
    showToast(
      isComplete
        ? { tone: 'success', message: t('settings.deleteData.done') }
        : {
            tone: 'error',
            message: t('settings.deleteData.incomplete'),
            action: { label: t('common.retry'), onPress: deleteData },
          },
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('settings.deleteData.title')} />}
      footer={
        <>
          <TextField
            label={t('settings.deleteData.prompt', { word })}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <Button
            label={t('settings.deleteData.confirm')}
            variant="danger"
            isDisabled={foldText(typedText.trim()) !== foldText(word)}
            onPress={deleteData}
          />
        </>
      }
    >
      <Card className="gap-1">
        <EmptyState
          icon="trash-outline"
          tone="danger"
          title={t('settings.deleteData.headline')}
          message={t('settings.deleteData.message')}
        />
        <Button
          label={t('settings.deleteData.backUpFirst')}
          variant="link"
          isCompact
          onPress={() => navigation.navigate('Backup')}
        />
      </Card>
    </Screen>
  );
}
