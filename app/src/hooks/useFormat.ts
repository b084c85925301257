import { useLanguage } from './useLanguage';
import type { Formatter } from '../i18n/createFormatter';
import { getDeviceFormatter } from '../i18n/deviceLocale';

export function useFormat(): Formatter {
  return getDeviceFormatter(useLanguage());
}
