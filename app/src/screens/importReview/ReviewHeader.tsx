import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportDraft } from './importDraft';
import { joinDetails, useReviewFormat } from './useReviewFormat';
import { StackHeader } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import type { DateRange } from '../../domain/calendar/calendarDates';
import { useAppSelector } from '../../hooks/useStore';
import { selectAccount } from '../../store/accounts/accountsSlice';

interface ReviewHeaderProps {
  draft: ImportDraft;
  period?: DateRange;
  onClose(): void;
  children?: ReactNode;
}

export function ReviewHeader({ draft, period, onClose, children }: ReviewHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = useReviewFormat();
  const account = useAppSelector((state) => selectAccount(state, draft.accountId));
  return (
    <StackHeader
      hasCloseButton
      onClose={onClose}
      title={t('importReview.title')}
      trailing={
        <IconButton
          icon="options-outline"
          label={t('importReview.changeColumns')}
          onPress={navigation.goBack}
        />
      }
    >
      {/* Banks give files long names, so the name is the part that gets truncated. */}
      <View className="-mt-2 flex-row justify-center">
        <Text variant="caption" color="headerTextSecondary" numberOfLines={1} className="shrink">
          {draft.fileName}
        </Text>
        <Text variant="caption" color="headerTextSecondary" numberOfLines={1} className="max-w-[75%]">
          {`\u00a0· ${joinDetails([account?.name, period && formatPeriod(period)])}`}
        </Text>
      </View>
      {children}
    </StackHeader>
  );
}
