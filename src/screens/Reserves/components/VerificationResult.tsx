import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, DetailRow, Outcome } from '@/components';
import type { Schemas } from '@/core/api';
import { useFormatter } from '@/utils';

const outcomeStatuses = { valid: 'success', absent: 'pending', invalid: 'failure' } as const;

interface VerificationResultProps {
  isValid: boolean;
  balances: Schemas['BalanceProof'][];
  onContactSupport: () => void;
  onDone: () => void;
}

export function VerificationResult({
  isValid,
  balances,
  onContactSupport,
  onDone,
}: VerificationResultProps) {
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
      <View className="mt-4 gap-3">
        {result !== 'valid' && (
          <Button
            variant="secondary"
            label={t('components.lock.frozen.action')}
            onPress={onContactSupport}
          />
        )}
        <Button label={t('reserves.result.done')} onPress={onDone} />
      </View>
    </>
  );
}
