import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';
import type { Preferences } from '@/services/preferences';
import { LanguageContext } from './language';
import { SchemeContext } from './theme';

/** Provides the language and the colours: those chosen in Settings, else the device's. */
export function Appearance({
  chosen,
  children,
}: {
  chosen?: Preferences;
  children: ReactNode;
}): ReactElement {
  const deviceLanguage = useLocales()[0].languageCode === 'fr' ? 'fr' : 'en';
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const language = !chosen || chosen.language === 'device' ? deviceLanguage : chosen.language;
  const scheme = !chosen || chosen.theme === 'device' ? deviceScheme : chosen.theme;
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  return (
    <LanguageContext value={language}>
      <SchemeContext value={scheme}>
        <StatusBar style="light" />
        {children}
      </SchemeContext>
    </LanguageContext>
  );
}
