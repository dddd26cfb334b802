import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateSettings, useUser } from '@/core/query/user';
import { LANGUAGES, type Language } from '@/locales';
import { useIsOffline } from '@/stores';

/** Gives the account this device's language, in which the server writes mail and notifications. */
export function useLanguageSync(): void {
  const { i18n } = useTranslation();
  const appLanguage = LANGUAGES.find((language) => language === i18n.language);
  const accountLanguage = useUser().data?.language;
  const isReady = !useIsOffline() && accountLanguage !== undefined;
  const updateSettings = useUpdateSettings();

  // Reacting to `accountLanguage` would make two devices overwrite each other without end.
  const saveLanguage = useEffectEvent((language: Language) => {
    if (language !== accountLanguage) {
      updateSettings.mutate({ language });
    }
  });

  useEffect(() => {
    if (isReady && appLanguage) {
      saveLanguage(appLanguage);
    }
  }, [isReady, appLanguage]);
}
