import { getDeviceFormatter, getDeviceLanguage } from '../../i18n/deviceLocale';
import type { DeviceLocale } from '../DeviceLocale';

export function createDeviceLocale(): DeviceLocale {
  return { getLanguage: getDeviceLanguage, getFormatter: getDeviceFormatter };
}
