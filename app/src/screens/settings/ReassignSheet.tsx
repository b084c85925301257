import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';

interface ReassignSheetProps {
  name: string;
  /** What refers to the account or category, such as "12 transactions". Empty when nothing does. */
  usages: string[];
  onDelete(): void;
  onClose(): void;
  /** The field that picks the replacement. */
  children: ReactNode;
}

/** Confirms deleting an account or a category, and asks where the things that use it go. */
export function ReassignSheet({ name, usages, onDelete, onClose, children }: ReassignSheetProps) {
  const { t } = useTranslation();
  const isUsed = usages.length > 0;
  return (
    <Sheet
      title={t('settings.reassign.title', { name })}
      onClose={onClose}
      footer={
        <Button
          label={t(isUsed ? 'settings.reassign.moveAndDelete' : 'common.delete')}
          variant="danger"
          onPress={onDelete}
        />
      }
    >
      <Text color="textSecondary">
        {isUsed ? t('settings.reassign.inUse', { usages: usages.join(', ') }) : t('settings.reassign.unused')}
      </Text>
      {isUsed && children}
    </Sheet>
  );
}
