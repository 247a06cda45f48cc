import { createContext, useCallback, useContext } from 'react';
import { translate, type Label, type Language } from '@/i18n/message';

export const LanguageContext = createContext<Language>('fr');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

/** The kit translates its own labels. This is for text that is joined, or goes elsewhere. */
export function useT(): (label: Label) => string {
  const language = useLanguage();
  return useCallback((label) => translate(label, language), [language]);
}
