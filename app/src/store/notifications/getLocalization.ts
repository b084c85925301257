import { i18n } from '../../i18n/i18n';
import type { DeviceLocale } from '../../services/DeviceLocale';
import type { RootState } from '../rootReducer';
import { selectLanguage } from '../settings/settingsSlice';

/** Returns the app's language with its translator and formatter, for text that is shown outside the app. */
export function getLocalization(state: RootState, locale: DeviceLocale) {
  const language = selectLanguage(state) ?? locale.getLanguage();
  return { language, t: i18n.getFixedT(language), formatter: locale.getFormatter(language) };
}
