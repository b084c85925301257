import type { Language } from '@tallyroll/common/languages';
import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { LanguageContext } from '../hooks/useLanguage';
import { getDeviceLanguage } from '../i18n/deviceLocale';
import { i18n } from '../i18n/i18n';

/** A null `language` follows the device. */
export function LanguageProvider({ language, children }: { language: Language | null; children: ReactNode }) {
  const activeLanguage = language ?? getDeviceLanguage();
  const instance = useMemo(() => i18n.cloneInstance({ lng: activeLanguage }), [activeLanguage]);
  return (
    <LanguageContext value={activeLanguage}>
      <I18nextProvider i18n={instance}>{children}</I18nextProvider>
    </LanguageContext>
  );
}
