import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { AppState } from 'react-native';
import { getLocales } from 'react-native-localize';
import { LANGUAGES, type Language, resources } from '@/locales';
import { usePreferences } from '@/stores/preferences';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

/** Returns the chosen language, or else the first system language that the app supports. */
function getActiveLanguage(): Language {
  const systemLanguages = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return usePreferences.getState().language ?? systemLanguages[0] ?? 'en';
}

i18next.use(initReactI18next).init({
  resources,
  lng: getActiveLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React Native text is not HTML.
  interpolation: { escapeValue: false },
});

function applyActiveLanguage(): void {
  const language = getActiveLanguage();
  if (language !== i18next.language) {
    i18next.changeLanguage(language);
  }
}

usePreferences.subscribe(applyActiveLanguage);
// Android keeps the JavaScript runtime alive when the system language changes.
AppState.addEventListener('change', applyActiveLanguage);
