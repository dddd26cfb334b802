import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ConfirmSheet, useToast } from '@/components';
import { getErrorMessage } from '@/core/api';
import { useMoneyActions } from '@/core/money';
import { type NftItem, useDelistNft } from '@/core/query/nft';

export function OwnerActions({ item }: { item: NftItem }) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { isEnabled, isOffline } = useMoneyActions();
  const delistNft = useDelistNft(item.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function closeSheet() {
    setIsSheetVisible(false);
    delistNft.reset();
  }

  function delist() {
    delistNft.mutate(undefined, {
      onSuccess() {
        closeSheet();
        toast.showSuccess(t('nft.delist.done', { title: item.title }));
      },
    });
  }

  return (
    <View className="flex-row gap-3">
      {item.listPrice ? (
        <Button
          label={t('nft.delist.open')}
          variant="secondary"
          disabled={isOffline}
          onPress={() => setIsSheetVisible(true)}
          className="shrink grow"
        />
      ) : null}
      <Button
        label={t(item.listPrice ? 'nft.listing.changeTitle' : 'nft.listing.title')}
        disabled={!isEnabled}
        onPress={() => navigation.navigate('NftListing', { id: item.id })}
        className="shrink grow"
      />
      <ConfirmSheet
        visible={isSheetVisible}
        onClose={closeSheet}
        title={t('nft.delist.title')}
        message={t('nft.delist.message', { title: item.title })}
        confirmLabel={t('nft.delist.confirm')}
        onConfirm={delist}
        loading={delistNft.isPending}
        error={delistNft.error ? getErrorMessage(delistNft.error) : undefined}
      />
    </View>
  );
}
