import { parseISO } from 'date-fns';
import { createWidget } from 'expo-widgets';

import { IosWidget } from './IosWidget';
import { name } from './widgetIdentity.json';
import { createWidgetProps } from './widgetProps';
import type { HomeWidget } from '../services/HomeWidget';

/** For iOS, where WidgetKit moves to each month's entry by itself. Android has its own version of this file. */
export function createWidgetUpdater(): HomeWidget['update'] {
  const widget = createWidget(name, IosWidget);
  return async (entries) => {
    if (entries.length === 0) return widget.updateSnapshot(createWidgetProps());
    widget.updateTimeline(
      entries.map((entry) => ({ date: parseISO(entry.month), props: createWidgetProps(entry) })),
    );
  };
}
