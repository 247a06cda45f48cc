import { createContext, useCallback, useContext } from 'react';
import { NO_BREAK_SPACE } from '@/i18n/format';
import type { Label, Language } from '@/i18n/message';

/** French puts a space before these signs, at which a line must not break. */
const LOOSE_SPACE = / (?=[:;?!»])/g;

export const LanguageContext = createContext<Language>('fr');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

/** The kit translates its own labels. This is for text that is joined, or goes elsewhere. */
export function useT(): (label: Label) => string {
  const language = useLanguage();
  return useCallback(
    (label) =>
      typeof label === 'string' ? label : label[language].replace(LOOSE_SPACE, NO_BREAK_SPACE),
    [language],
  );
}
