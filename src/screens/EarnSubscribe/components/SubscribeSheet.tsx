import type Big from 'big.js';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, ConfirmSheet, DetailRow, type SheetControlProps } from '@/components';
import { useDeviceServices } from '@/core/device';
import { describeMoneyError, useMoneyActions } from '@/core/money';
import { type EarnPosition, type EarnProduct, useSubscribe } from '@/core/query/earn';
import { getServerNow } from '@/core/serverClock';
import { DAY_MS } from '@/screens/Earn/progress';
import { useFormatter } from '@/utils';
import { InterestPreview } from './InterestPreview';

interface SubscribeSheetProps extends SheetControlProps {
  product: EarnProduct;
  amount: Big;
  decimals: number;
  onSubscribed: (position: EarnPosition) => void;
}

export function SubscribeSheet({ visible, onClose, onSubscribed, ...terms }: SubscribeSheetProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { haptics } = useDeviceServices();
  const { isEnabled } = useMoneyActions();
  const subscribe = useSubscribe();
  const { id, symbol, apr, type, termDays } = terms.product;

  function confirmSubscription() {
    subscribe.mutate(
      { productId: id, amount: terms.amount.toFixed(), expectedApr: apr },
      {
        onSuccess: (position) => {
          haptics.trigger('success');
          onSubscribed(position);
        },
      },
    );
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={() => {
        subscribe.reset();
        onClose();
      }}
      title={t('earn.subscribe.title', { symbol })}
      confirmLabel={t('earn.subscribe.confirm')}
      loading={subscribe.isPending}
      disabled={!isEnabled}
      error={subscribe.error ? describeMoneyError(subscribe.error) : undefined}
      onConfirm={confirmSubscription}
    >
      <View className="-mt-2">
        <DetailRow label={t('earn.subscribe.amount')} value={format.coin(terms.amount, symbol)} />
        <DetailRow label={t('earn.apr')} value={format.percent(apr)} />
        <InterestPreview {...terms} />
        {termDays !== null && (
          <DetailRow
            label={t('earn.subscribe.unlocks')}
            value={format.date(getServerNow() + termDays * DAY_MS)}
          />
        )}
      </View>
      <Banner
        tone={type === 'locked' ? 'warning' : 'muted'}
        icon={type === 'locked' ? Lock : undefined}
        message={t(`earn.subscribe.${type}Note`)}
      />
    </ConfirmSheet>
  );
}
