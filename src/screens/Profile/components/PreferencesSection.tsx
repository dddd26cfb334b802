import Banknote from 'lucide-react-native/icons/banknote';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import {
  ChoiceRow,
  IconBadge,
  type IconComponent,
  LANGUAGE_OPTIONS,
  SettingsSection,
  TextBadge,
  useToast,
} from '@/components';
import { getErrorMessage, type Schemas } from '@/core/api';
import { useConfig } from '@/core/query/config';
import { useUpdateSettings } from '@/core/query/user';
import { setPreferences, usePreferences } from '@/stores';
import { useFormatter } from '@/utils';
import { NotificationsRow } from './NotificationsRow';

const UI_MODES = [
  { value: 'lite', icon: Zap },
  { value: 'pro', icon: ChartCandlestick },
] as const;
const THEMES = [
  { value: 'system', icon: Smartphone },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

function OptionIcon({ icon }: { icon: IconComponent }) {
  return <IconBadge icon={icon} tone="brand" size={36} />;
}

export function PreferencesSection({ user }: { user: Schemas['User'] }) {
  const { t } = useTranslation();
  const format = useFormatter();
  const toast = useToast();
  const { theme, language } = usePreferences();
  const fiats = useConfig().data?.fiats ?? [user.fiat];
  const fiatNames: Record<string, string> = t('profile.fiat.names', { returnObjects: true });
  const { mutate } = useUpdateSettings();
  const saveSettings: typeof mutate = (changes) =>
    mutate(changes, { onError: (error) => toast.showError(getErrorMessage(error)) });

  return (
    <SettingsSection title={t('profile.sections.preferences')}>
      <ChoiceRow
        icon={ChartCandlestick}
        title={t('profile.mode.title')}
        options={UI_MODES.map(({ value, icon }) => ({
          value,
          leading: <OptionIcon icon={icon} />,
          label: t(`profile.mode.${value}`),
          description: t(`profile.mode.${value}Description`),
        }))}
        value={user.uiMode}
        onChange={(uiMode) => saveSettings({ uiMode })}
      />
      <ChoiceRow
        icon={Banknote}
        title={t('profile.fiat.title')}
        subtitle={t('profile.fiat.message')}
        options={fiats.map((fiat) => ({
          value: fiat,
          label: fiat,
          description: fiatNames[fiat],
          leading: <TextBadge text={format.getCurrencySymbol(fiat)} />,
        }))}
        value={user.fiat}
        onChange={(fiat) => saveSettings({ fiat })}
      />
      <ChoiceRow
        icon={Languages}
        title={t('profile.language')}
        options={[
          {
            value: 'system' as const,
            label: t('profile.followPhone'),
            leading: <OptionIcon icon={Smartphone} />,
          },
          ...LANGUAGE_OPTIONS,
        ]}
        value={language ?? 'system'}
        onChange={(value) => setPreferences({ language: value === 'system' ? null : value })}
      />
      <ChoiceRow
        icon={SunMoon}
        title={t('profile.theme.title')}
        options={THEMES.map(({ value, icon }) => ({
          value,
          leading: <OptionIcon icon={icon} />,
          label: t(value === 'system' ? 'profile.followPhone' : `profile.theme.${value}`),
        }))}
        value={theme}
        onChange={(value) => setPreferences({ theme: value })}
      />
      <NotificationsRow
        isEmailEnabled={user.emailNotifications}
        onEmailChange={(emailNotifications) => saveSettings({ emailNotifications })}
      />
    </SettingsSection>
  );
}
