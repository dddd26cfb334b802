import Big from 'big.js';
import { usePreferences } from '@/stores';
import { useFormatter } from '@/utils';
import { getChangeTone } from './PriceText';
import { Text, type TextProps } from './Text';

interface ChangeLineProps extends Omit<TextProps, 'children'> {
  /** The change as a formatted, signed amount. */
  amount: string;
  /** The change as a fraction. It also decides the colour. */
  rate: Big.BigSource;
  period?: string;
  /** Leaves `amount` out while balances are hidden. */
  isBalance?: boolean;
}

/** A gain or a loss, such as "+$199.20 (1.62%) today". */
export function ChangeLine({
  amount,
  rate,
  period,
  isBalance = false,
  tone,
  ...props
}: ChangeLineProps) {
  const format = useFormatter();
  const isAmountHidden = usePreferences((state) => isBalance && state.isBalanceHidden);

  return (
    <Text weight="semibold" tone={tone ?? getChangeTone(rate)} {...props}>
      {isAmountHidden ? format.change(rate) : `${amount} (${format.percent(Big(rate).abs())})`}
      {period ? (
        <Text variant={props.variant} weight="medium" tone="muted">
          {` ${period}`}
        </Text>
      ) : null}
    </Text>
  );
}
