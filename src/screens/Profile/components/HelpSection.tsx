import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '@/components';
import { useUnreadReplyCount } from '@/core/query/support';
import { ProfileRow, ProfileSection } from './ProfileSection';

export function HelpSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadReplyCount();

  return (
    <ProfileSection title={t('support.help')}>
      <ProfileRow
        icon={MessagesSquare}
        title={t('support.entry')}
        aria-label={
          unreadCount > 0 ? t('support.entryUnread', { count: unreadCount }) : t('support.entry')
        }
        trailing={<CountBadge count={unreadCount} />}
        onPress={() => navigation.navigate('Support')}
      />
    </ProfileSection>
  );
}
