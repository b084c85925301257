import { Linking } from 'react-native';

import { createWidgetUpdater } from '../../widgets/createWidgetUpdater';
import { url as widgetUrl } from '../../widgets/widgetIdentity.json';
import type { HomeWidget } from '../HomeWidget';

/** Call it while the entry point loads: Android runs the widget's task without rendering the app. */
export function createDeviceHomeWidget(): HomeWidget {
  const update = createWidgetUpdater();
  return {
    update,
    clear: () => update([]),
    subscribeToPress(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (url === widgetUrl) listener();
      });
      return () => subscription.remove();
    },
  };
}
