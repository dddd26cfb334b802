import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, DetailRow, Outcome, Sheet } from '@/components';
import { getErrorMessage, type Schemas } from '@/core/api';
import { useVerifyBalances } from '@/core/query/reserves';
import { useUser } from '@/core/query/user';
import { useIsOffline } from '@/stores';
import { useFormatter } from '@/utils';

const outcomeStatuses = { valid: 'success', absent: 'pending', invalid: 'failure' } as const;

export function VerifyBalance() {
  const { t } = useTranslation();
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
        {verification.data && <VerificationResult {...verification.data} />}
        <Button label={t('reserves.result.done')} className="mt-4" onPress={closeSheet} />
      </Sheet>
    </View>
  );
}

interface VerificationResultProps {
  isValid: boolean;
  balances: Schemas['BalanceProof'][];
}

function VerificationResult({ isValid, balances }: VerificationResultProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const validResult = balances.length > 0 ? 'valid' : 'absent';
  const result = isValid ? validResult : 'invalid';

  return (
    <>
      <Outcome
        status={outcomeStatuses[result]}
        title={t(`reserves.result.${result}.title`)}
        message={t(`reserves.result.${result}.message`)}
      />
      {isValid &&
        balances.map(({ symbol, amount }) => (
          <DetailRow key={symbol} label={symbol} value={format.number(amount)} />
        ))}
    </>
  );
}
