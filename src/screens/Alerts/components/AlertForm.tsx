import type Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AmountField, Banner, Button, Text, useToast } from '@/components';
import { getErrorMessage } from '@/core/api';
import { useDeviceServices } from '@/core/device';
import { useDisplayFiat } from '@/core/money';
import { useNotificationPermission } from '@/core/push/useNotificationPermission';
import { useCreateAlert } from '@/core/query/alerts';
import { useAsset } from '@/core/query/assets';
import { useIsOffline, usePrice } from '@/stores';
import { useAmountParser } from '@/utils';
import { useTargetFormatter } from '../hooks/useTargetFormatter';
import { getPresetTarget, MAX_TARGET_DECIMALS, PRESET_CHANGES, toApiTarget } from '../targets';
import { PresetButton } from './PresetButton';

/** The one-tap presets and the custom price. Both are in the display fiat. */
export function AlertForm({ symbol }: { symbol: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { haptics } = useDeviceServices();
  const fiat = useDisplayFiat();
  const parseAmount = useAmountParser();
  const formatTarget = useTargetFormatter();
  const { requestPermission } = useNotificationPermission();
  const createAlert = useCreateAlert();
  const name = useAsset(symbol)?.name ?? symbol;
  const price = usePrice(symbol);
  const isOffline = useIsOffline();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  const hasLivePrice = price !== undefined && !price.isStale && !isOffline;
  const isDisabled = !hasLivePrice || createAlert.isPending;

  function submitTarget(usdTarget: Big) {
    if (!price || isDisabled) return;
    if (usdTarget.eq(price.price)) return setError(t('alerts.sheet.samePrice'));
    const direction = usdTarget.gt(price.price) ? 'above' : 'below';
    setError(undefined);
    createAlert.mutate(
      { symbol, direction, target: toApiTarget(usdTarget) },
      {
        onSuccess: ({ target }) => {
          setText('');
          Keyboard.dismiss();
          haptics.trigger('success');
          toast.showSuccess(
            t(`alerts.created.${direction}`, { symbol, price: formatTarget(target) }),
          );
          requestPermission();
        },
        onError: (failure) => setError(getErrorMessage(failure)),
      },
    );
  }

  function submitCustomPrice() {
    if (text.trim() === '') return setError(t('alerts.sheet.emptyPrice'));
    const result = parseAmount(text, MAX_TARGET_DECIMALS);
    if (result.value === undefined) setError(result.error);
    else submitTarget(fiat.toUsd(result.value));
  }

  return (
    <View className="-mt-3 gap-3">
      <Text tone="muted" className="mb-1">
        {t('alerts.sheet.currentPrice', { name, price: fiat.formatPrice(price?.price) })}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {PRESET_CHANGES.map((change) => {
          const target = price && fiat.toUsd(getPresetTarget(fiat.fromUsd(price.price), change));
          return (
            <PresetButton
              key={change}
              change={change}
              priceText={formatTarget(target)}
              disabled={isDisabled}
              onPress={() => target && submitTarget(target)}
            />
          );
        })}
      </View>
      <View className="flex-row gap-2">
        <AmountField
          hideLabel
          label={t('alerts.sheet.customPrice')}
          placeholder={t('alerts.sheet.customPrice')}
          inputClassName="font-regular"
          unit={text === '' ? undefined : fiat.currency}
          value={text}
          onChangeText={(newText) => {
            setText(newText);
            setError(undefined);
          }}
          onSubmitEditing={submitCustomPrice}
          className="flex-1"
        />
        <Button
          label={t('alerts.sheet.submit')}
          disabled={isDisabled}
          onPress={submitCustomPrice}
          className="max-w-[45%]"
        />
      </View>
      {error && (
        <Text role="alert" variant="label" tone="down" className="-mt-1">
          {error}
        </Text>
      )}
      {!hasLivePrice && <Banner message={t('alerts.sheet.stalePrice')} />}
    </View>
  );
}
