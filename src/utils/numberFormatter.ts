import Big from 'big.js';

/** A decimal string from the API or a big.js value. A missing value is formatted as a dash. */
export type Numeric = Big.BigSource | null | undefined;

interface SignOptions {
  /** Puts `+` before a positive value. */
  signed?: boolean;
}

interface NumberOptions extends SignOptions {
  /** The exact number of fraction digits. When absent, every significant digit is shown. */
  decimals?: number;
}

interface FiatOptions extends SignOptions {
  /** Drops the fraction of a whole amount: `$25` for `$25.00`. */
  trim?: boolean;
}

interface Layout extends SignOptions {
  minDecimals: number;
  maxDecimals: number;
  /** The text around the digits, which replace its `1`. */
  pattern: string;
}

export const MISSING_VALUE = '—';
const MINUS_SIGN = '−';
// big.js parses a number operand on every call, and prices are formatted on every tick.
const HUNDRED = Big(100);
const MAX_COIN_DECIMALS = 8;
const MAX_NUMBER_DECIMALS = 18;
const PRICE_SIGNIFICANT_DIGITS = { min: 3, max: 5 };

function toBig(value: Numeric): Big | null {
  if (value === null || value === undefined || value === '') return null;
  if (typeof value === 'number' && !Number.isFinite(value)) return null;
  return value instanceof Big ? value : Big(value);
}

/** Reads the coefficient, because each comparison of big.js copies its operand. */
function isZero(value: Big): boolean {
  return value.c[0] === 0;
}

function getPriceDecimals(price: Big, currencyDecimals: number) {
  const getDecimals = (significantDigits: number) => significantDigits - 1 - price.e;
  const minDecimals = isZero(price)
    ? currencyDecimals
    : Math.max(currencyDecimals, getDecimals(PRICE_SIGNIFICANT_DIGITS.min));
  const isAtLeastTen = price.e >= 1;
  if (isAtLeastTen) return { minDecimals, maxDecimals: minDecimals };

  const usefulDecimals = Math.min(getDecimals(PRICE_SIGNIFICANT_DIGITS.max), MAX_COIN_DECIMALS);
  return { minDecimals, maxDecimals: Math.max(minDecimals, usefulDecimals) };
}

/**
 * Formats decimals without converting them to floats. `Intl` supplies only the separators and
 * patterns, read from sample output because Hermes on iOS has no `formatToParts`.
 */
export function createNumberFormatter(locale: string) {
  const [groupSeparator = ',', , decimalSeparator = '.'] =
    new Intl.NumberFormat(locale).format(1234567.5).match(/\D/g) ?? [];
  const percentPattern = new Intl.NumberFormat(locale, { style: 'percent' }).format(0.01);
  const currencies = new Map<string, { pattern: string; decimals: number }>();

  function getCurrency(currency: string) {
    const cached = currencies.get(currency);
    if (cached) return cached;

    const sample = new Intl.NumberFormat(locale, { style: 'currency', currency }).format(1);
    const style = {
      pattern: sample.replace(/1\D0+/, '1'),
      decimals: sample.match(/0/g)?.length ?? 0,
    };
    currencies.set(currency, style);
    return style;
  }

  function localizeDigits(digits: string, pattern: string): string {
    const [integer = '', fraction] = digits.split('.');
    const grouped =
      integer.length > 3 ? integer.replace(/\B(?=(\d{3})+$)/g, groupSeparator) : integer;
    const text = fraction === undefined ? grouped : grouped + decimalSeparator + fraction;
    return pattern.replace('1', text);
  }

  function formatDecimal(value: Numeric, layout: Layout): string {
    const rounded = toBig(value)?.round(layout.maxDecimals, Big.roundHalfUp);
    if (!rounded) return MISSING_VALUE;

    const decimals = Math.max(layout.minDecimals, rounded.c.length - 1 - rounded.e);
    const digits = rounded.toFixed(decimals);
    if (digits.startsWith('-')) return MINUS_SIGN + localizeDigits(digits.slice(1), layout.pattern);

    const text = localizeDigits(digits, layout.pattern);
    return layout.signed && !isZero(rounded) ? `+${text}` : text;
  }

  function formatPercent(
    fraction: Numeric,
    { minDecimals, maxDecimals, signed }: Omit<Layout, 'pattern'>,
  ): string {
    const percent = toBig(fraction)?.times(HUNDRED);
    return formatDecimal(percent, { minDecimals, maxDecimals, signed, pattern: percentPattern });
  }

  return {
    decimalSeparator,

    getCurrencyDecimals: (currency: string) => getCurrency(currency).decimals,

    getCurrencySymbol: (currency: string) => getCurrency(currency).pattern.replace('1', '').trim(),

    /** `1,234.5` */
    number: (value: Numeric, { decimals, signed }: NumberOptions = {}) =>
      formatDecimal(value, {
        minDecimals: decimals ?? 0,
        maxDecimals: decimals ?? MAX_NUMBER_DECIMALS,
        pattern: '1',
        signed,
      }),

    /** `$1,234.50` */
    fiat(value: Numeric, currency = 'USD', { signed, trim }: FiatOptions = {}) {
      const { pattern, decimals } = getCurrency(currency);
      const minDecimals = trim && toBig(value)?.mod(1).eq(0) ? 0 : decimals;
      return formatDecimal(value, { minDecimals, maxDecimals: decimals, pattern, signed });
    },

    /** `$9.99` for 9.999. It rounds down, so that all of the shown amount can be spent. */
    balance(value: Numeric, currency = 'USD') {
      const { pattern, decimals } = getCurrency(currency);
      const rounded = toBig(value)?.round(decimals, Big.roundDown);
      return formatDecimal(rounded, { minDecimals: decimals, maxDecimals: decimals, pattern });
    },

    /** `$67,412.08`, `$2.1843`, `$0.00000941` */
    price(value: Numeric, currency = 'USD', { signed }: SignOptions = {}) {
      const price = toBig(value);
      if (!price) return MISSING_VALUE;
      const { pattern, decimals } = getCurrency(currency);
      const { minDecimals, maxDecimals } = getPriceDecimals(price, decimals);
      return formatDecimal(price, { minDecimals, maxDecimals, pattern, signed });
    },

    /** `0.00198 BTC` */
    coin: (value: Numeric, symbol: string, { signed }: SignOptions = {}) =>
      formatDecimal(value, {
        minDecimals: 0,
        maxDecimals: MAX_COIN_DECIMALS,
        pattern: `1 ${symbol}`,
        signed,
      }),

    /** `5.40%` for the fraction 0.054 */
    percent: (fraction: Numeric, { decimals = 2, signed }: NumberOptions = {}) =>
      formatPercent(fraction, { minDecimals: decimals, maxDecimals: decimals, signed }),

    /** `+2.14%` for the fraction 0.0214 */
    change: (fraction: Numeric) =>
      formatPercent(fraction, { minDecimals: 2, maxDecimals: 2, signed: true }),

    /** A fee rate without trailing zeros: `1%`, `0.05%` */
    rate: (fraction: Numeric) => formatPercent(fraction, { minDecimals: 0, maxDecimals: 4 }),

    /** Keypad text, with its trailing separator and zeros kept: `$1,200.` for `1200.` */
    typedAmount: (digits: string, currency?: string) =>
      localizeDigits(digits || '0', currency ? getCurrency(currency).pattern : '1'),

    /** The text of an amount field, which `parseAmount` reads back as the same value. */
    input: (value: Big.BigSource) => Big(value).toFixed().replace('.', decimalSeparator),
  };
}
