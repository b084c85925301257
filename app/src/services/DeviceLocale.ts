import type { Language } from '@tallyroll/common/languages';

import type { Formatter } from '../i18n/createFormatter';

/** The device's language and region, for text that is composed outside React: notifications and the widget. */
export interface DeviceLocale {
  /** Returns the first of the device's languages that the app supports, or English. */
  getLanguage(): Language;
  getFormatter(language: Language): Formatter;
}
