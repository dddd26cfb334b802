import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { SettingsRow, SettingsSection, useLegalLinks } from '@/components';

const ICONS = { terms: FileText, privacy: FileLock };

export function LegalSection() {
  const { t } = useTranslation();
  const links = useLegalLinks();
  if (links.length === 0) return null;

  return (
    <SettingsSection title={t('legal.title')}>
      {links.map(({ id, title, open }) => (
        <SettingsRow key={id} role="link" icon={ICONS[id]} title={title} onPress={open} />
      ))}
    </SettingsSection>
  );
}
