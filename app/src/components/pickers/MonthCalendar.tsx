import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { type CalendarDate, getMonth, shiftDate, shiftMonth } from '../../domain/calendar/calendarDates';
import { useColors } from '../../hooks/useColors';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import { capitalizeText } from '../../i18n/createFormatter';
import { getFirstWeekday } from '../../i18n/deviceLocale';
import { selectToday } from '../../store/runtime/runtimeSlice';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ANY_SUNDAY = '2024-01-07';

interface MonthCalendarProps {
  /** The selected day, or the first day of the selected range. */
  startDate?: CalendarDate;
  endDate?: CalendarDate;
  onSelect(date: CalendarDate): void;
}

const renderNothing = () => null;

/** A month of days. Its header and days are drawn here, so that they follow the app's locale and tokens. */
export function MonthCalendar({ startDate, endDate = startDate, onSelect }: MonthCalendarProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const colors = useColors();
  const today = useAppSelector(selectToday);
  const [month, setMonth] = useState(getMonth(startDate ?? today));
  const firstWeekday = getFirstWeekday();

  function renderDay({ date }: { date?: DateData }) {
    if (!date) return null;
    const day = date.dateString;
    const isSelected = day === startDate || day === endDate;
    const isInRange = startDate !== undefined && endDate !== undefined && day > startDate && day < endDate;
    const idleClassName = isInRange ? 'bg-primarySurface' : 'bg-transparent';
    const idleColor = day === today ? 'primaryText' : 'text';
    return (
      <Touchable
        aria-label={formatDate(day, 'long')}
        aria-selected={isSelected}
        hitSlop={2}
        onPress={() => onSelect(day)}
        className={`h-10 w-10 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : idleClassName}`}
      >
        <Text
          weight={isSelected || day === today ? 'bold' : 'regular'}
          color={isSelected ? 'onPrimary' : idleColor}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </Text>
      </Touchable>
    );
  }

  return (
    <View className="min-h-[340px]">
      <View className="flex-row items-center">
        <IconButton
          icon="play-back"
          variant="plain"
          label={t('common.previousYear')}
          onPress={() => setMonth(shiftMonth(month, -12))}
        />
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('common.previousMonth')}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <Text variant="row" className="flex-1 text-center">
          {capitalizeText(formatDate(month, 'monthAndYear'))}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t('common.nextMonth')}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
        <IconButton
          icon="play-forward"
          variant="plain"
          label={t('common.nextYear')}
          onPress={() => setMonth(shiftMonth(month, 12))}
        />
      </View>
      <View aria-hidden className="flex-row py-1.5">
        {Array.from({ length: 7 }, (_, index) => (
          <Text
            key={index}
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            className="flex-1 text-center"
          >
            {formatDate(shiftDate(ANY_SUNDAY, firstWeekday + index), 'shortWeekday')}
          </Text>
        ))}
      </View>
      <Calendar
        // The calendar reads its theme only when it mounts.
        key={colors.surface}
        initialDate={`${month}-01`}
        firstDay={firstWeekday}
        hideExtraDays
        customHeader={renderNothing}
        dayComponent={renderDay}
        style={{ paddingLeft: 0, paddingRight: 0 }}
        theme={{ calendarBackground: colors.surface, weekVerticalMargin: 2 }}
      />
    </View>
  );
}
