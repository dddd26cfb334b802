import Banknote from 'lucide-react-native/icons/banknote';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components';
import { getErrorMessage, type Schemas } from '@/core/api';
import { useConfig } from '@/core/query/config';
import { useUpdateSettings } from '@/core/query/user';
import { LANGUAGE_NAMES, LANGUAGES } from '@/locales';
import { setPreferences, usePreferences } from '@/stores';
import { ChoiceRow } from './ChoiceRow';
import { NotificationsRow } from './NotificationsRow';
import { ProfileSection } from './ProfileSection';

const UI_MODES = ['lite', 'pro'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function PreferencesSection({ user }: { user: Schemas['User'] }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { theme, language } = usePreferences();
  const fiats = useConfig().data?.fiats ?? [user.fiat];
  const fiatNames: Record<string, string> = t('profile.fiat.names', { returnObjects: true });
  const { mutate } = useUpdateSettings();
  const saveSettings: typeof mutate = (changes) =>
    mutate(changes, { onError: (error) => toast.showError(getErrorMessage(error)) });

  return (
    <ProfileSection title={t('profile.sections.preferences')}>
      <ChoiceRow
        icon={ChartCandlestick}
        title={t('profile.mode.title')}
        options={UI_MODES.map((mode) => ({
          value: mode,
          label: t(`profile.mode.${mode}`),
          description: t(`profile.mode.${mode}Description`),
        }))}
        value={user.uiMode}
        onChange={(uiMode) => saveSettings({ uiMode })}
      />
      <ChoiceRow
        icon={Banknote}
        title={t('profile.fiat.title')}
        subtitle={t('profile.fiat.message')}
        options={fiats.map((fiat) => ({ value: fiat, label: fiat, description: fiatNames[fiat] }))}
        value={user.fiat}
        onChange={(fiat) => saveSettings({ fiat })}
      />
      <ChoiceRow
        icon={Languages}
        title={t('profile.language')}
        options={[
          { value: 'system' as const, label: t('profile.followPhone') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={language ?? 'system'}
        onChange={(value) => setPreferences({ language: value === 'system' ? null : value })}
      />
      <ChoiceRow
        icon={SunMoon}
        title={t('profile.theme.title')}
        options={THEMES.map((value) => ({
          value,
          label: t(value === 'system' ? 'profile.followPhone' : `profile.theme.${value}`),
        }))}
        value={theme}
        onChange={(value) => setPreferences({ theme: value })}
      />
      <NotificationsRow
        isEmailEnabled={user.emailNotifications}
        onEmailChange={(emailNotifications) => saveSettings({ emailNotifications })}
      />
    </ProfileSection>
  );
}
