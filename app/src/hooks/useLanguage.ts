import type { Language } from '@tallyroll/common/languages';
import { createContext, use } from 'react';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}
