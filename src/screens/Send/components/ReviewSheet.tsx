import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AddressText,
  AmountHeadline,
  Banner,
  Button,
  Checkbox,
  SendSummary,
  Sheet,
  type SheetControlProps,
  Text,
} from '@/components';
import { describeMoneyError, useUsdValue } from '@/core/money';
import {
  type SendPreview,
  type SendRequest,
  type TransferNetwork,
  useCreateTransfer,
} from '@/core/query/transfers';
import type { RootScreenProps } from '@/navigation/types';
import { useIsOffline } from '@/stores';
import { useFormatter } from '@/utils';

export interface ReviewedSend {
  request: SendRequest;
  network: TransferNetwork;
  preview: SendPreview;
}

export function ReviewSheet({
  send,
  visible,
  onClose,
}: SheetControlProps & { send: ReviewedSend }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Send'>['navigation']>();
  const format = useFormatter();
  const isOffline = useIsOffline();
  const creation = useCreateTransfer();
  const [isAddressChecked, setIsAddressChecked] = useState(false);
  const { request, network, preview } = send;
  const { symbol, amount } = request;
  const usdValue = useUsdValue(symbol, amount);

  function closeSheet() {
    creation.reset();
    setIsAddressChecked(false);
    onClose();
  }

  function createTransfer() {
    creation.mutate(request, {
      onSuccess({ id }) {
        navigation.replace('Transfer', { id });
        onClose();
      },
    });
  }

  return (
    <Sheet
      visible={visible}
      onClose={closeSheet}
      title={t('send.reviewTitle')}
      dismissible={!creation.isPending}
    >
      <View className="gap-3">
        <AmountHeadline amount={format.coin(amount, symbol)} usdValue={usdValue} />
        <SendSummary {...preview} symbol={symbol} amount={amount} networkName={network.name} />
        {preview.similarAddress ? (
          <>
            <Banner title={t('send.lookalike.title')} message={t('send.lookalike.message')} />
            <View className="gap-1">
              <Text tone="muted">{t('send.lookalike.known')}</Text>
              <AddressText address={preview.similarAddress} />
            </View>
            <Checkbox
              label={t('send.lookalike.acknowledge')}
              value={isAddressChecked}
              onValueChange={setIsAddressChecked}
            />
          </>
        ) : (
          preview.isNewAddress && <Banner tone="muted" message={t('send.newAddress')} />
        )}
        {network.memoKind && preview.memo === null && <Banner message={t('send.noMemo')} />}
        {preview.requiresApproval && <Banner tone="brand" message={t('send.needsApproval')} />}
        {creation.error && <Banner tone="down" message={describeMoneyError(creation.error)} />}
        <Button
          label={t('send.continue')}
          disabled={isOffline || (preview.similarAddress !== null && !isAddressChecked)}
          loading={creation.isPending || creation.isSuccess}
          onPress={createTransfer}
        />
      </View>
    </Sheet>
  );
}
