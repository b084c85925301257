import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './ui/Button';
import { IconButton } from './ui/IconButton';
import { Sheet } from './ui/Sheet';

interface FormSheetProps {
  title: string;
  isDirty: boolean;
  onSubmit(): void;
  onClose(): void;
  onDelete?(): void;
  children: ReactNode;
}

/** A sheet with a small form. Closing it keeps what was typed: it submits, or shows why it cannot. */
export function FormSheet({ title, isDirty, onSubmit, onClose, onDelete, children }: FormSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={isDirty ? onSubmit : onClose}
      headerAction={
        onDelete ? (
          <IconButton
            icon="trash-outline"
            variant="secondary"
            label={t('common.delete')}
            onPress={onDelete}
          />
        ) : null
      }
      footer={
        <View className="flex-row gap-2.5">
          <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
          <Button label={t('common.done')} className="flex-1" onPress={onSubmit} />
        </View>
      }
    >
      {children}
    </Sheet>
  );
}
