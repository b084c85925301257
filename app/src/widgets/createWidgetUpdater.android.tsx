import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { AndroidWidget } from './AndroidWidget';
import { name } from './widgetIdentity.json';
import { getMonth, toCalendarDate } from '../domain/calendar/calendarDates';
import type { HomeWidget, WidgetEntry } from '../services/HomeWidget';

const STORAGE_KEY = 'widget:entries';

function renderCurrentEntry(entries: readonly WidgetEntry[]) {
  const currentMonth = getMonth(toCalendarDate(new Date()));
  return <AndroidWidget entry={entries.filter(({ month }) => month <= currentMonth).at(-1) ?? entries[0]} />;
}

/** Android has no timeline. It runs the task periodically, which draws the stored entry of the current month. */
export function createWidgetUpdater(): HomeWidget['update'] {
  registerWidgetTaskHandler(async ({ renderWidget }) => {
    renderWidget(renderCurrentEntry(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]')));
  });
  return async (entries) => {
    if (entries.length === 0) await AsyncStorage.removeItem(STORAGE_KEY);
    else await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(entries));
    await requestWidgetUpdate({ widgetName: name, renderWidget: () => renderCurrentEntry(entries) });
  };
}
