import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSessionStore } from '@/stores/session';

export function useOpenVerificationAfterSignUp(): void {
  const navigation = useNavigation();
  const isNewAccount = useSessionStore((state) => state.isNewAccount);

  useEffect(() => {
    if (isNewAccount) {
      useSessionStore.setState({ isNewAccount: false });
      navigation.navigate('VerifyIdentity');
    }
  }, [isNewAccount, navigation]);
}
