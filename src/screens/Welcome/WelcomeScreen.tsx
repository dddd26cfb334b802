import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Banner, Button, Screen, Text, Wordmark } from '@/components';
import { useSessionStore } from '@/stores/session';
import { CoinOrbits } from './components/CoinOrbits';

const MIN_TALL_WINDOW_HEIGHT = 700;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const hasSessionExpired = useSessionStore((state) => state.endReason === 'expired');

  return (
    <Screen
      header={
        <View className="min-h-14 justify-center px-gutter">
          <Wordmark />
        </View>
      }
      className="gap-3"
      footer={
        <>
          <Button
            label={t('auth.createAccount')}
            variant={hasSessionExpired ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            label={t('auth.signIn')}
            variant={hasSessionExpired ? 'primary' : 'secondary'}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      {hasSessionExpired && <Banner tone="brand" message={t('auth.welcome.sessionExpired')} />}
      <CoinOrbits />
      <Text role="heading" variant={isTallWindow ? 'display' : 'title'}>
        {t('auth.welcome.headline')}
      </Text>
      <Text tone="muted" className="pb-2">
        {t('auth.welcome.message')}
      </Text>
    </Screen>
  );
}
