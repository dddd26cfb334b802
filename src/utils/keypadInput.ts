import Big from 'big.js';

export type KeypadKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.' | 'delete';

const MAX_INTEGER_DIGITS = 12;

/** Returns the text after pressing `key`, or `text` itself when the key is not allowed there. */
export function applyKeypadKey(text: string, key: KeypadKey, decimals: number): string {
  if (key === 'delete') return text.slice(0, -1);

  const [integer = '', fraction] = text.split('.');
  if (key === '.') return decimals > 0 && fraction === undefined ? `${integer || '0'}.` : text;
  if (fraction !== undefined) return fraction.length < decimals ? text + key : text;
  if (integer === '0') return key;
  return integer.length < MAX_INTEGER_DIGITS ? text + key : text;
}

/** Returns the value of keypad text, which may be empty or end with the separator. */
export function toKeypadAmount(text: string): Big {
  return Big(text.replace(/\.$/, '') || 0);
}
