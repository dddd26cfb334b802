import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Sheet } from '@/components';
import { getErrorMessage } from '@/core/api';
import { useVerifyBalances } from '@/core/query/reserves';
import { useUser } from '@/core/query/user';
import { useIsOffline } from '@/stores';
import { VerificationResult } from './VerificationResult';

export function VerifyBalance() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser().data;
  const isOffline = useIsOffline();
  const verification = useVerifyBalances();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <View className="gap-3">
      {verification.error && <Banner tone="down" message={getErrorMessage(verification.error)} />}
      <Button
        label={t('reserves.verify')}
        icon={ShieldCheck}
        loading={verification.isPending}
        disabled={isOffline || !user}
        onPress={() =>
          user && verification.mutate(user.id, { onSuccess: () => setIsSheetVisible(true) })
        }
      />
      <Sheet visible={isSheetVisible} onClose={closeSheet}>
        {verification.data && (
          <VerificationResult
            {...verification.data}
            onContactSupport={() => navigation.navigate('Support')}
            onDone={closeSheet}
          />
        )}
      </Sheet>
    </View>
  );
}
