import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterSheetFooter } from './MultiSelectSheet';
import { MonthCalendar } from '../../../components/pickers/MonthCalendar';
import { Chip } from '../../../components/ui/Chip';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import type { CalendarDate, DateRange } from '../../../domain/calendar/calendarDates';
import { type DatePreset, findDatePreset, getDatePresets } from '../../../domain/search/datePresets';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../hooks/useStore';
import { selectToday } from '../../../store/runtime/runtimeSlice';

interface DateRangeProps {
  range: DateRange | undefined;
  onChange(range: DateRange | undefined): void;
}

function DateRangeSheet({ range, onChange, onClose }: DateRangeProps & { onClose(): void }) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const [firstDate, setFirstDate] = useState<CalendarDate>();
  const presets = getDatePresets(today);
  const selectedPreset = range && findDatePreset(range, today);

  function selectPreset(preset: DatePreset) {
    onChange(presets[preset]);
    onClose();
  }

  function selectDate(date: CalendarDate) {
    const otherDate = firstDate ?? date;
    onChange(
      date < otherDate ? { startDate: date, endDate: otherDate } : { startDate: otherDate, endDate: date },
    );
    setFirstDate(firstDate ? undefined : date);
  }

  return (
    <Sheet
      title={t('common.date')}
      onClose={onClose}
      footer={<FilterSheetFooter onClear={() => onChange(undefined)} onClose={onClose} />}
    >
      <View className="flex-row flex-wrap gap-x-2">
        {(Object.keys(presets) as DatePreset[]).map((preset) => (
          <Chip
            key={preset}
            label={t(`transactions.filters.presets.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </View>
      <View>
        <Text aria-live="polite" variant="label" color="textSecondary">
          {t(firstDate ? 'transactions.filters.pickEnd' : 'transactions.filters.pickStart')}
        </Text>
        <MonthCalendar {...range} onSelect={selectDate} />
      </View>
    </Sheet>
  );
}

export function DateRangeChip({ range, onChange }: DateRangeProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useAppSelector(selectToday);
  const [isOpen, setIsOpen] = useState(false);

  function getLabel(): string {
    if (!range) return t('common.date');
    const preset = findDatePreset(range, today);
    if (preset) return t(`transactions.filters.presets.${preset}`);
    const dates = [...new Set([range.startDate, range.endDate])];
    const isThisYear = dates.every((date) => date.startsWith(today.slice(0, 4)));
    return dates.map((date) => formatDate(date, isThisYear ? 'day' : 'full')).join(' – ');
  }

  return (
    <>
      <Chip label={getLabel()} isOnHeader isSelected={range !== undefined} onPress={() => setIsOpen(true)} />
      {isOpen && <DateRangeSheet range={range} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
