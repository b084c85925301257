import type { ExpoConfig } from 'expo/config';

import { i18n } from '../src/i18n/i18n';
import { appName, name } from '../src/widgets/widgetIdentity.json';

/** nativeLocales translates it for Android. The iOS extension has no string resources. */
const DESCRIPTION = i18n.t('budget.widget.description');
/** Android's shortest period. It bounds how long last month's total stays after midnight. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const ANDROID_FONTS = [
  require.resolve('@expo-google-fonts/outfit/500Medium/Outfit_500Medium.ttf'),
  require.resolve('@expo-google-fonts/outfit/700Bold/Outfit_700Bold.ttf'),
  require.resolve('@expo-google-fonts/onest/500Medium/Onest_500Medium.ttf'),
  require.resolve('@expo-google-fonts/onest/700Bold/Onest_700Bold.ttf'),
];

/** The entries for `plugins` in the app config. */
const widgetPlugins: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-widgets',
    {
      widgets: [
        {
          name,
          displayName: appName,
          description: DESCRIPTION,
          ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
        },
      ],
    },
  ],
  [
    'react-native-android-widget',
    {
      fonts: ANDROID_FONTS,
      widgets: [
        {
          name,
          label: appName,
          description: DESCRIPTION,
          minWidth: '130dp',
          minHeight: '110dp',
          targetCellWidth: 2,
          targetCellHeight: 2,
          resizeMode: 'horizontal|vertical',
          updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
        },
      ],
    },
  ],
];

export default widgetPlugins;
