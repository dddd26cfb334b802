import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { CountBadge, SettingsRow, SettingsSection } from '@/components';
import { useUnreadReplyCount } from '@/core/query/support';

export function HelpSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadReplyCount();

  return (
    <SettingsSection title={t('support.help')}>
      <SettingsRow
        icon={MessagesSquare}
        title={t('support.entry')}
        aria-label={
          unreadCount > 0 ? t('support.entryUnread', { count: unreadCount }) : t('support.entry')
        }
        trailing={<CountBadge count={unreadCount} />}
        onPress={() => navigation.navigate('Support')}
      />
    </SettingsSection>
  );
}
