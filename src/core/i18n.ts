import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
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

usePreferences.subscribe((state, previousState) => {
  if (state.language !== previousState.language) {
    i18next.changeLanguage(getActiveLanguage());
  }
});
