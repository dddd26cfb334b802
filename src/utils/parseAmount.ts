import Big from 'big.js';

export type AmountError = 'empty' | 'invalid' | 'ambiguous' | 'notPositive' | 'tooPrecise';

export type ParsedAmount =
  { value: string; error?: undefined } | { value?: undefined; error: AmountError };

interface ParseOptions {
  /** The most fraction digits that the amount may have. */
  decimals: number;
  /** The locale's decimal separator. It decides only texts such as `1,500`. */
  decimalSeparator: string;
}

const IGNORED_CHARACTERS = /[\s'’$€£¥₩₫₺₽₹]/g;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
const COMMA_GROUPED = /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/;
const POINT_GROUPED = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;
const GROUP_OR_FRACTION = /^[1-9]\d{0,2}([.,])\d{3}$/;

/**
 * Parses a typed or pasted positive amount into a decimal string for the API. Either `.` or `,`
 * may be the decimal separator, because a keyboard's region can differ from the app's language.
 */
export function parseAmount(text: string, options: ParseOptions): ParsedAmount {
  const compactText = text.normalize('NFKC').replace(IGNORED_CHARACTERS, '');
  if (compactText === '') return { error: 'empty' };
  if (/^[-−]/.test(compactText)) return { error: 'notPositive' };

  const separator = GROUP_OR_FRACTION.exec(compactText)?.[1];
  if (separator && separator !== options.decimalSeparator) return { error: 'ambiguous' };

  const match =
    UNGROUPED.exec(compactText) ??
    COMMA_GROUPED.exec(compactText) ??
    POINT_GROUPED.exec(compactText);
  if (!match || !/\d/.test(compactText)) return { error: 'invalid' };

  const [, integer = '', fraction = ''] = match;
  const amount = Big(`0${integer.replace(/\D/g, '')}.${fraction}0`);
  if (amount.eq(0)) return { error: 'notPositive' };
  if (!amount.round(options.decimals).eq(amount)) return { error: 'tooPrecise' };
  return { value: amount.toFixed() };
}
