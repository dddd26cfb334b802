import type { Schemas } from '@/core/api';
import { getServerNow } from '@/core/serverClock';
import { getFormatter } from '@/utils/formatter';

const LOCALE = 'en-US';
const MINUTE_MS = 60_000;

export const format = getFormatter(LOCALE);

const countryNames = new Intl.DisplayNames(LOCALE, { type: 'region' });
const languageNames = new Intl.DisplayNames(LOCALE, { type: 'language' });

export const LANGUAGES: Schemas['Language'][] = ['en', 'zh', 'ru', 'es', 'pt', 'tr', 'ko', 'vi'];

export function getCountryName(iso2: string): string {
  return countryNames.of(iso2) ?? iso2;
}

export function getLanguageName(language: Schemas['Language']): string {
  return languageNames.of(language) ?? language;
}

/** `just now`, `3 min ago`, `5 h ago`, and the date from one day on. */
export function formatAge(timestamp: string): string {
  const minutes = Math.floor((getServerNow() - Date.parse(timestamp)) / MINUTE_MS);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  return format.shortDate(timestamp);
}

/** `Partially filled` for `partially_filled`, and `Tick size` for `tickSize`. */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/[_.-]|(?<=[a-z])(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function formatAmount(amount: string, symbol: string): string {
  return symbol === 'USD' ? format.fiat(amount) : format.coin(amount, symbol);
}

/** `Waiting (3)`, or `Waiting` when there is nothing to count. */
export function addCount(label: string, count: number | undefined): string {
  return count ? `${label} (${count})` : label;
}
