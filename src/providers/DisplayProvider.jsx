import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { i18n, pickLanguage } from '@/i18n';
import { applyDisplay } from '@/services/shell';
import { SchemeContext } from '@/theme/theme';
import { palettes } from '@/theme/tokens';

/** Colours and language: the device's, unless `appearance` or `language` says otherwise. */
export function DisplayProvider({ appearance = 'system', language: chosen = 'system', children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const language = pickLanguage([chosen, ...useLocales().map((locale) => locale.languageTag)]);

  useLayoutEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
    applyDisplay({ appearance, scheme, language, background: palettes[scheme].page });
  }, [appearance, scheme, language]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </SchemeContext>
  );
}
