import Big from 'big.js';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AmountPreset } from '@/components';
import { useDisplayFiat } from '@/core/money';
import type { Asset } from '@/core/query/assets';
import { CENT_DECIMALS, useAvailableAmount, useSpendableCash } from '@/core/query/balances';
import { useConfig } from '@/core/query/config';
import { usePrice } from '@/stores';
import { toKeypadAmount, useFormatter } from '@/utils';
import {
  type AmountUnit,
  estimateOrder,
  findAmountError,
  getPresetAmounts,
  type Side,
} from '../orderAmounts';

const SELL_SHARES = ['0.25', '0.5', '0.75', '1'];

interface OrderAmountOptions {
  side: Side;
  asset: Asset;
  feeRate: string;
  isPaidByCard: boolean;
  initialUsd?: string;
}

/** The typed amount: `entry` is for `AmountEntry`, and `request` is set once it can be quoted. */
export function useOrderAmount({
  side,
  asset,
  feeRate,
  isPaidByCard,
  initialUsd,
}: OrderAmountOptions) {
  const { t } = useTranslation();
  const format = useFormatter();
  const fiat = useDisplayFiat();
  const { symbol, decimals: coinDecimals } = asset;
  const config = useConfig().data;
  const minimumUsd = (side === 'buy' ? config?.minPurchaseUsd : config?.minSaleUsd) ?? '0';
  const price = usePrice(symbol)?.price;
  const availableCoin = useAvailableAmount(symbol);
  const cash = useSpendableCash();

  const [input, setInput] = useState(() => ({
    text: initialUsd ? fiat.fromUsd(initialUsd).round(fiat.decimals).toFixed() : '',
    unit: 'fiat' as AmountUnit,
    symbol,
  }));
  // An amount of one coin means nothing for another.
  if (input.symbol !== symbol) {
    setInput({ ...input, text: input.unit === 'fiat' ? input.text : '', symbol });
  }
  const { text, unit } = input;
  const setAmount = (nextText: string, nextUnit = unit) =>
    setInput({ text: nextText, unit: nextUnit, symbol });

  const isFiat = unit === 'fiat';
  const typed = toKeypadAmount(text);
  const terms = price && { side, price, feeRate, coinDecimals };
  const amounts = terms ? estimateOrder(isFiat ? fiat.toUsd(typed) : typed, unit, terms) : null;
  const limits = { minimumUsd, availableCoin, availableCash: isPaidByCard ? undefined : cash };
  const errorKind = amounts && typed.gt(0) ? findAmountError(side, amounts, limits) : undefined;

  function describeError() {
    if (errorKind === 'notEnoughCash') return t('liteOrder.notEnoughCash');
    if (errorKind === 'notEnoughCoin') {
      return t('liteOrder.notEnoughCoin', { amount: format.coin(availableCoin, symbol) });
    }
    const minimum = fiat.fromUsd(minimumUsd).round(fiat.decimals, Big.roundUp);
    return t('liteOrder.minimum', { amount: format.fiat(minimum, fiat.currency, { trim: true }) });
  }

  function switchUnit() {
    const other = isFiat ? amounts?.coin : fiat.fromUsd(amounts?.usd ?? 0).round(fiat.decimals);
    setAmount(other?.gt(0) ? other.toFixed() : '', isFiat ? 'coin' : 'fiat');
  }

  function getBuyPresets(): AmountPreset[] {
    const presets = getPresetAmounts(fiat.fromUsd(1).toNumber()).map((amount) => ({
      label: format.fiat(amount, fiat.currency, { trim: true }),
      onPress: () => setAmount(amount, 'fiat'),
    }));
    if (isPaidByCard) return presets;

    const maxAmount = fiat.fromUsd(cash).round(fiat.decimals, Big.roundDown).toFixed();
    const maxPreset = { label: t('components.max'), onPress: () => setAmount(maxAmount, 'fiat') };
    return [...presets.slice(0, -1), maxPreset];
  }

  function getSellPresets(): AmountPreset[] {
    return SELL_SHARES.map((share) => ({
      label: share === '1' ? t('components.max') : format.rate(share),
      onPress: () =>
        setAmount(availableCoin.times(share).round(coinDecimals, Big.roundDown).toFixed(), 'coin'),
    }));
  }

  function getRequest() {
    if (!amounts || typed.eq(0) || errorKind) return undefined;
    return isFiat
      ? { fiatAmount: amounts.usd.toFixed(CENT_DECIMALS) }
      : { coinAmount: typed.toFixed() };
  }

  return {
    request: getRequest(),
    entry: {
      amountText: isFiat
        ? format.typedAmount(text, fiat.currency)
        : `${format.typedAmount(text)} ${symbol}`,
      caption: `≈ ${isFiat ? format.coin(amounts?.coin, symbol) : fiat.formatFiat(amounts?.usd)}`,
      error: errorKind && describeError(),
      captionAction: {
        icon: ArrowUpDown,
        label: t('liteOrder.switchUnit', { unit: isFiat ? symbol : fiat.currency }),
        onPress: switchUnit,
      },
      presets: side === 'buy' ? getBuyPresets() : getSellPresets(),
      keypad: { value: text, onChange: setAmount, decimals: isFiat ? fiat.decimals : coinDecimals },
    },
  };
}
