import { useLocales } from 'expo-localization';
import { createContext, use, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { useLoadedState } from '../hooks/useLoadedState';
import { createTranslator, selectLanguage } from '../locales';
import { readPreferences, writePreferences } from '../storage/preferences';
import { darkColors, lightColors } from '../theme/colors';

const PreferencesContext = createContext(null);

/** Provides the theme and the language, which follow the phone unless the user chose others. */
export function PreferencesProvider({ children }) {
  const [preferences, setPreferences] = useLoadedState(readPreferences);
  const systemTheme = useColorScheme();
  const systemLanguage = selectLanguage(useLocales());

  const resolvePreference = (name, systemValue) =>
    !preferences || preferences[name] === 'system' ? systemValue : preferences[name];
  const isDark = resolvePreference('theme', systemTheme) === 'dark';
  const language = resolvePreference('language', systemLanguage);

  const translator = useMemo(() => createTranslator(language), [language]);
  const value = useMemo(
    () => ({
      preferences,
      language,
      isDark,
      async updatePreferences(changes) {
        const updatedPreferences = { ...preferences, ...changes };
        await writePreferences(updatedPreferences);
        setPreferences(updatedPreferences);
      },
    }),
    [preferences, setPreferences, language, isDark],
  );

  if (!preferences) {
    return null;
  }
  return (
    <PreferencesContext value={value}>
      <I18nextProvider i18n={translator}>{children}</I18nextProvider>
    </PreferencesContext>
  );
}

export function usePreferences() {
  return use(PreferencesContext);
}

export function useColors() {
  return usePreferences().isDark ? darkColors : lightColors;
}
