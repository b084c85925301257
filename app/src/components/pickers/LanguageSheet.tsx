import { type Language, LANGUAGES } from '@tallyroll/common/languages';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type PickerProps } from '../ui/OptionSheet';

/** Each language's own name for itself, so that it can be found from any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  uk: 'Українська',
  ru: 'Русский',
  es: 'Español',
  pt: 'Português (Brasil)',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
};

export function LanguageSheet(props: PickerProps<Language>) {
  const { t } = useTranslation();
  const options = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));
  return <OptionSheet title={t('common.language')} options={options} {...props} />;
}
