import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MonthCalendar } from './MonthCalendar';
import { type CalendarDate, shiftDate } from '../../domain/calendar/calendarDates';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/runtime/runtimeSlice';
import { Chip } from '../ui/Chip';
import type { PickerProps } from '../ui/OptionSheet';
import { Sheet } from '../ui/Sheet';

export function DateSheet({ value, onSelect, onClose, title }: PickerProps<CalendarDate>) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const yesterday = shiftDate(today, -1);

  function selectDate(date: CalendarDate) {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet title={title ?? t('common.date')} onClose={onClose}>
      <View className="flex-row gap-2">
        <Chip label={t('common.today')} isSelected={value === today} onPress={() => selectDate(today)} />
        <Chip
          label={t('common.yesterday')}
          isSelected={value === yesterday}
          onPress={() => selectDate(yesterday)}
        />
      </View>
      <MonthCalendar startDate={value} onSelect={selectDate} />
    </Sheet>
  );
}
