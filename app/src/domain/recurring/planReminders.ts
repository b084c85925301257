import { parseISO, setHours } from 'date-fns';

import type { RecurringItem } from './recurringItem';
import { type CalendarDate, shiftDate } from '../calendar/calendarDates';

const NOTICE_DAY_COUNT = 2;
const REMINDER_HOUR = 9;
/** iOS keeps 64 pending notifications. */
export const MAX_REMINDER_COUNT = 60;

export interface Reminder {
  item: RecurringItem;
  dueDate: CalendarDate;
  remindAt: Date;
}

/** Returns the nearest reminders after `now`. Two charges of each item are covered, as the app may stay closed. */
export function planReminders(items: readonly RecurringItem[], now: Date): Reminder[] {
  return items
    .flatMap((item) =>
      [item.nextDate, item.followingDate].map((dueDate) => ({
        item,
        dueDate,
        remindAt: setHours(parseISO(shiftDate(dueDate, -NOTICE_DAY_COUNT)), REMINDER_HOUR),
      })),
    )
    .filter(({ remindAt }) => remindAt > now)
    .sort((left, right) => left.remindAt.getTime() - right.remindAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
