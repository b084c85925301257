import type { Language } from '@tallyroll/common/languages';

import type { BudgetLevel } from '../domain/budget/budget';
import type { Month } from '../domain/calendar/calendarDates';

/** What the widget shows from the start of `month`. The text is final, as the widget runs without the app. */
export interface WidgetEntry {
  month: Month;
  language: Language;
  title: string;
  amount: string;
  /** Says that `amount` leaves out transactions whose rate is pending. */
  note?: string;
  budget?: { ratio: number; level: BudgetLevel; label: string };
}

export interface HomeWidget {
  /** `entries` are consecutive months, from the current one. The last one stays until the next update. */
  update(entries: readonly WidgetEntry[]): Promise<void>;
  clear(): Promise<void>;
  /** Calls `listener` when the user taps the widget while the app is running. Returns a function that unsubscribes. */
  subscribeToPress(listener: () => void): () => void;
}
