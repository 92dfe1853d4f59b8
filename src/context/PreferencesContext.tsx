import { useLocales, type Locale } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PALETTES } from '../constants/colors';
import { LANGUAGES, type Language, type Settings } from '../domain/types';
import { useStoredSettings } from '../hooks/useStoredSettings';
import { createI18n } from '../locales/i18n';
import { createFormatter, type Formatter } from '../services/formatting/formatter';
import { ColorSchemeContext } from './AppThemeContext';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

/** The stored settings, and what they mean on this device now. */
interface Preferences {
  settings: Settings;
  language: Language;
  /** The app language with the device region, such as `en-DE`. */
  localeTag: string;
  formatter: Formatter;
}

interface PreferencesProviderProps extends PropsWithChildren {
  settings: Settings;
}

const PreferencesContext = createContext<Preferences | null>(null);

function selectSupportedLanguage(deviceLocales: readonly Locale[]): Language {
  const supportedLanguages = deviceLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}

export function PreferencesProvider({ settings, children }: PreferencesProviderProps): ReactNode {
  const { setNativeTheme } = useServices();
  const deviceLocales = useLocales();
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = settings.theme === 'system' ? deviceScheme : settings.theme;
  const systemBarStyle = colorScheme === 'dark' ? 'light' : 'dark';
  const language =
    settings.language === 'system' ? selectSupportedLanguage(deviceLocales) : settings.language;
  const { regionCode } = deviceLocales[0];
  const localeTag = regionCode ? `${language}-${regionCode}` : language;

  const i18n = useMemo(() => createI18n(language), [language]);
  const preferences = useMemo(() => {
    const formatter = createFormatter(localeTag, settings.unitSystem);
    return { settings, language, localeTag, formatter };
  }, [settings, language, localeTag]);

  useEffect(() => setNativeTheme(settings.theme), [setNativeTheme, settings.theme]);
  useEffect(() => void setBackgroundColorAsync(PALETTES[colorScheme].background), [colorScheme]);
  // The splash screen stays until the theme is known, so the first frame has the right colors.
  useEffect(() => hideSplashScreen(), []);

  return (
    <PreferencesContext value={preferences}>
      <ColorSchemeContext value={colorScheme}>
        <StatusBar style={systemBarStyle} />
        <NavigationBar style={systemBarStyle} />

        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </ColorSchemeContext>
    </PreferencesContext>
  );
}

export function StoredPreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const settings = useStoredSettings();
  return settings && <PreferencesProvider settings={settings}>{children}</PreferencesProvider>;
}

export function usePreferences(): Preferences {
  return useRequiredContext(PreferencesContext, 'PreferencesContext');
}

export function useFormatter(): Formatter {
  return usePreferences().formatter;
}
