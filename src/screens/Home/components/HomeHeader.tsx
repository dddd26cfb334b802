import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge, IconButton, ModeToggle } from '@/components';
import { useUnreadReplyCount } from '@/core/query/support';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadReplyCount();

  return (
    <View className="min-h-14 flex-row items-center px-4">
      <View className="flex-1 flex-row">
        <IconButton
          variant="circle"
          icon={User}
          label={t('home.profile')}
          onPress={() => navigation.navigate('Profile')}
        />
        <CountBadge count={unreadCount} className="absolute left-7 top-0" />
      </View>
      <ModeToggle />
      <View className="flex-1 flex-row justify-end">
        <IconButton
          variant="circle"
          icon={History}
          label={t('activity.title')}
          onPress={() => navigation.navigate('Activity')}
        />
      </View>
    </View>
  );
}
