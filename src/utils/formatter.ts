import { createDateFormatter } from './dateFormatter';
import { createNumberFormatter } from './numberFormatter';

export type Formatter = ReturnType<typeof createNumberFormatter> &
  ReturnType<typeof createDateFormatter>;

const formatters = new Map<string, Formatter>();

/** Returns the shared number and date formatter of a BCP 47 `locale`. */
export function getFormatter(locale: string): Formatter {
  let formatter = formatters.get(locale);
  if (!formatter) {
    formatter = { ...createNumberFormatter(locale), ...createDateFormatter(locale) };
    formatters.set(locale, formatter);
  }
  return formatter;
}
