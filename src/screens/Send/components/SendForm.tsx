import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  AmountField,
  AssetNetworkSelector,
  Banner,
  Button,
  DiscardGuard,
  Screen,
} from '@/components';
import { hasErrorCode } from '@/core/api';
import { findSavedAddress, useAddressBook } from '@/core/query/addressBook';
import { getAvailableAmount, useBalances } from '@/core/query/balances';
import { useIsOffline } from '@/stores';
import { useFormatter } from '@/utils';
import { useSendForm } from '../hooks/useSendForm';
import { getFieldErrors } from '../sendErrors';
import { RecipientFields } from './RecipientFields';
import { type ReviewedSend, ReviewSheet } from './ReviewSheet';
import { SavedAddressPicker } from './SavedAddressPicker';
import { SendCost } from './SendCost';

export function SendForm({ initialSymbol }: { initialSymbol: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormatter();
  const isOffline = useIsOffline();
  const balances = useBalances().data;
  const { selection, recipient, amount, fee, preview, request, review, error } =
    useSendForm(initialSymbol);
  const { symbol, asset, network } = selection;
  const [reviewedSend, setReviewedSend] = useState<ReviewedSend>();
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const errors = getFieldErrors(error);
  const addressBook = useAddressBook().data ?? [];
  const savedLabel =
    network &&
    preview &&
    findSavedAddress(addressBook, { ...preview, network: network.network })?.label;
  const hasInput = recipient.addressText !== '' || amount.text !== '';

  function openReview() {
    if (!request || !network) return;
    Keyboard.dismiss();
    review.mutate(request, {
      onSuccess(result) {
        setReviewedSend({ request, network, preview: result });
        setIsReviewOpen(true);
      },
    });
  }

  const saveAction = {
    label: t('addressBook.save'),
    onPress: () =>
      navigation.navigate('SaveAddress', {
        symbol,
        network: network?.network,
        ...recipient.destination,
      }),
  };

  return (
    <Screen
      showsPrices
      title={t('send.title', { name: asset?.name ?? symbol })}
      headerRight={<SavedAddressPicker selection={selection} recipient={recipient} />}
      className="gap-4"
      footer={
        <Button
          label={t('send.review')}
          disabled={isOffline || !request}
          loading={review.isPending}
          onPress={openReview}
        />
      }
    >
      <AssetNetworkSelector
        selection={selection}
        filterAsset={(entry) => getAvailableAmount(balances, entry.symbol).gt(0)}
        describeAsset={(entry) =>
          t('components.funding.available', {
            amount: format.coin(getAvailableAmount(balances, entry.symbol), entry.symbol),
          })
        }
        describeNetwork={(entry) =>
          t('send.networkTerms', {
            fee: format.coin(entry.withdrawFee, symbol),
            minimum: format.number(entry.minWithdraw),
          })
        }
      />
      {network && network.status !== 'available' && !errors.form && (
        <Banner message={t(`send.network.${network.status}`, { network: network.name })} />
      )}
      <RecipientFields
        recipient={recipient}
        network={network}
        errors={errors}
        hint={savedLabel && t('send.savedAs', { label: savedLabel })}
      />
      {errors.form && (
        <Banner
          tone="down"
          message={errors.form}
          action={hasErrorCode(error, 'address_not_allowlisted') ? saveAction : undefined}
        />
      )}
      {preview?.isInternal && <Banner tone="up" message={t('send.internal')} />}
      {preview?.similarAddress && <Banner message={t('send.lookalike.short')} />}
      <AmountField
        label={t('receipt.amount')}
        unit={symbol}
        value={amount.text}
        onChangeText={amount.setText}
        onMax={network && amount.fillMax}
        error={amount.error ?? errors.amount}
      />
      {network && <SendCost symbol={symbol} amount={amount.value} fee={fee} />}
      {reviewedSend && (
        <ReviewSheet
          visible={isReviewOpen}
          onClose={() => setIsReviewOpen(false)}
          send={reviewedSend}
        />
      )}
      <DiscardGuard hasUnsavedInput={hasInput && !isReviewOpen} />
    </Screen>
  );
}
