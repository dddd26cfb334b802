import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Skeleton, SkeletonGroup, Tag, Text } from '@/components';
import type { Schemas } from '@/core/api';
import { getCountryName } from '@/core/countries';

const KYC_TONES = { none: 'muted', pending: 'warning', approved: 'up', rejected: 'down' } as const;

export function AccountSummary({ user }: { user: Schemas['User'] }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="items-center gap-2">
      <View aria-hidden className="h-16 w-16 items-center justify-center rounded-full bg-brand">
        <Text variant="title" tone="on-brand">
          {user.email.charAt(0).toUpperCase()}
        </Text>
      </View>
      <Text variant="heading" numberOfLines={1} ellipsizeMode="middle" className="mt-1 max-w-full">
        {user.email}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Tag label={t(`profile.kycStatus.${user.kycStatus}`)} tone={KYC_TONES[user.kycStatus]} />
        <Tag label={getCountryName(user.country, i18n.language)} />
      </View>
      {!user.emailConfirmed && (
        <Banner
          tone="brand"
          message={t('security.email.prompt')}
          action={{
            label: t('security.email.confirm'),
            onPress: () => navigation.navigate('ConfirmEmail'),
          }}
          className="mt-2 self-stretch"
        />
      )}
      {user.status === 'frozen' && (
        <Banner
          message={t('profile.frozen')}
          action={{ label: t('support.title'), onPress: () => navigation.navigate('Support') }}
          className="mt-2 self-stretch"
        />
      )}
    </View>
  );
}

export function AccountSummarySkeleton() {
  return (
    <SkeletonGroup className="items-center gap-3">
      <Skeleton className="h-16 w-16 rounded-full" />
      <Skeleton className="h-5 w-48 rounded-full" />
      <Skeleton className="h-5 w-32 rounded-full" />
    </SkeletonGroup>
  );
}
