import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDisplayFiat } from '@/core/money';
import type { Transfer } from '@/core/query/transfers';
import { useFormatter } from '@/utils';
import { AddressText } from './AddressText';
import { Divider } from './Card';
import { CopyRow } from './CopyRow';
import { DetailRow } from './DetailRow';
import { FittedText } from './FittedText';
import { Text } from './Text';

interface AmountHeadlineProps {
  /** Formatted, with its symbol. */
  amount: string;
  usdValue: string | null | undefined;
}

export function AmountHeadline({ amount, usdValue }: AmountHeadlineProps) {
  const { formatFiat } = useDisplayFiat();

  return (
    <View className="items-center gap-1">
      <FittedText className="text-center">{amount}</FittedText>
      {usdValue ? <Text tone="muted">{`≈ ${formatFiat(usdValue)}`}</Text> : null}
    </View>
  );
}

export function NetworkFeeRow({ fee, symbol }: Pick<Transfer, 'fee' | 'symbol'>) {
  const { t } = useTranslation();
  const format = useFormatter();
  const isFree = Big(fee).eq(0);

  return (
    <DetailRow
      label={t('transfer.fee')}
      value={isFree ? t('transfer.free') : format.coin(fee, symbol)}
      tone={isFree ? 'up' : 'text'}
    />
  );
}

type SendTerms = Pick<Transfer, 'symbol' | 'networkName' | 'address' | 'memo' | 'amount' | 'fee'>;

/** The recipient and the cost of a send, as rows for a `Card` or a `Sheet`. */
export function SendSummary({ symbol, networkName, address, memo, amount, fee }: SendTerms) {
  const { t } = useTranslation();
  const format = useFormatter();

  return (
    <View>
      <CopyRow label={t('transfer.to')} value={address} copyLabel={t('transfer.copyAddress')}>
        <AddressText address={address} />
      </CopyRow>
      <Divider className="my-1.5" />
      {memo !== null && <DetailRow label={t('transfer.memo.text')} value={memo} />}
      <DetailRow label={t('transfer.network')} value={networkName} />
      <NetworkFeeRow fee={fee} symbol={symbol} />
      <DetailRow label={t('transfer.total')} value={format.coin(Big(amount).plus(fee), symbol)} />
    </View>
  );
}
