import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MarketRules } from '@/core/query/trading';
import { countDecimals } from '@/core/trading/orderRules';
import { useFormatter } from '@/utils';

const AXIS_DIGITS = 5;
const QUANTITY_DIGITS = 7;
const ABBREVIATED_DIGITS = 3;
const ABBREVIATIONS = [
  { name: 'billion', minimum: 1e9, divisor: 1e9 },
  { name: 'million', minimum: 1e6, divisor: 1e6 },
  { name: 'thousand', minimum: 1e5, divisor: 1e3 },
] as const;

function getShortDecimals(value: number, maxDecimals: number, digits: number): number {
  const exponent = value > 0 ? Math.floor(Math.log10(value)) : 0;
  return Math.max(0, Math.min(digits - 1 - exponent, maxDecimals));
}

export type MarketFormat = ReturnType<typeof useMarketFormat>;

/** Formats the figures of one market for the narrow columns of the book and the chart. */
export function useMarketFormat({ tickSize, lotSize }: MarketRules) {
  const { t } = useTranslation();
  const format = useFormatter();

  return useMemo(() => {
    const priceDecimals = countDecimals(tickSize);
    const lotDecimals = countDecimals(lotSize);

    return {
      /** `67,412.08` */
      price: (price: string | number | undefined) =>
        format.number(price, { decimals: priceDecimals }),

      /** `67,412`, with the decimals that suit `scalePrice`. */
      axisPrice: (price: string | number | undefined, scalePrice: number) =>
        format.number(price, {
          decimals: getShortDecimals(scalePrice, priceDecimals, AXIS_DIGITS),
        }),

      /** `0.841000`, `12.50000`, `1.25M` */
      quantity(quantity: string | number) {
        const value = Number(quantity);
        const abbreviation = ABBREVIATIONS.find(({ minimum }) => value >= minimum);
        if (!abbreviation) {
          return format.number(quantity, {
            decimals: getShortDecimals(Math.max(value, 1), lotDecimals, QUANTITY_DIGITS),
          });
        }
        const shortValue = value / abbreviation.divisor;
        const decimals = getShortDecimals(shortValue, 2, ABBREVIATED_DIGITS);
        return t(`trade.abbreviations.${abbreviation.name}`, {
          value: format.number(shortValue, { decimals }),
        });
      },
    };
  }, [tickSize, lotSize, format, t]);
}
