import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { StackHeader } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';

interface FormScreenProps {
  title: string;
  onSave(): void;
  /** Absent when the entry is new or cannot be deleted. */
  onDelete?(): void;
  children: ReactNode;
}

/** The frame of the account, category and rule forms. */
export function FormScreen({ title, onSave, onDelete, children }: FormScreenProps) {
  const { t } = useTranslation();
  const deleteButton = onDelete && (
    <IconButton icon="trash-outline" label={t('common.delete')} onPress={onDelete} />
  );
  return (
    <Screen
      header={<StackHeader title={title} trailing={deleteButton} />}
      footer={<Button label={t('common.save')} onPress={onSave} />}
    >
      {children}
    </Screen>
  );
}
