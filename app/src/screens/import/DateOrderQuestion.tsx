import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { DateOrder, StatementLayout } from '../../domain/statements/types';
import { useFormat } from '../../hooks/useFormat';

interface DateOrderQuestionProps {
  ambiguity: NonNullable<StatementLayout['dateAmbiguity']>;
  answer: DateOrder | undefined;
  onAnswer(dateOrder: DateOrder): void;
}

export function DateOrderQuestion({ ambiguity, answer, onAnswer }: DateOrderQuestionProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const readings = [
    { dateOrder: 'DMY', date: ambiguity.dayFirstDate },
    { dateOrder: 'MDY', date: ambiguity.monthFirstDate },
  ] as const;
  return (
    <View
      className={`gap-2 rounded-card border-[1.5px] p-3.5 ${answer ? 'border-surface bg-surface' : 'border-warning bg-warningSurface'}`}
    >
      <Text role="heading" variant="row">
        {t('import.dateQuestion.title', { date: ambiguity.text })}
      </Text>
      <Text variant="caption" color={answer ? 'textSecondary' : 'warningText'}>
        {t('import.dateQuestion.message')}
      </Text>
      <View role="radiogroup" className="gap-2">
        {readings.map(({ dateOrder, date }) => {
          const isSelected = dateOrder === answer;
          return (
            <Touchable
              key={dateOrder}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onAnswer(dateOrder)}
              className={`min-h-12 flex-row items-center gap-2.5 rounded-field border-[1.5px] px-3 py-1.5 ${isSelected ? 'border-primary bg-primarySurface' : 'border-border bg-surface'}`}
            >
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                color={isSelected ? 'primaryText' : 'outline'}
              />
              <Text variant="row" className="flex-1">
                {formatDate(date, 'long')}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
