import countries, { type LocaleData } from 'i18n-iso-countries';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import ko from 'i18n-iso-countries/langs/ko.json';
import pt from 'i18n-iso-countries/langs/pt.json';
import ru from 'i18n-iso-countries/langs/ru.json';
import tr from 'i18n-iso-countries/langs/tr.json';
import vi from 'i18n-iso-countries/langs/vi.json';
import zh from 'i18n-iso-countries/langs/zh.json';

// The library's Portuguese data gives Sint Maarten the name of Saint Martin.
const correctedPt = { ...pt, countries: { ...pt.countries, SX: 'Sint Maarten' } };

// Hermes has no Intl.DisplayNames.
for (const localeData of [en, es, ko, correctedPt, ru, tr, vi, zh]) {
  countries.registerLocale(localeData as LocaleData);
}

const ABBREVIATION = /^[A-ZА-Я.]+$/;
/** Their shortest names are ambiguous, inexact or out of date. */
const OFFICIAL_NAME_COUNTRIES = ['CD', 'CG', 'GB', 'TR'];

export const COUNTRY_CODES = Object.keys(en.countries);

/** Returns the common name, such as "Russia" instead of "Russian Federation". */
export function getCountryName(countryCode: string, language: string): string {
  const names = [countries.getName(countryCode, language, { select: 'all' }) ?? []].flat();
  const [shortestName] = names
    .filter((name) => !ABBREVIATION.test(name))
    .sort((first, second) => first.length - second.length);
  const name = OFFICIAL_NAME_COUNTRIES.includes(countryCode) ? names[0] : shortestName;
  return name ?? names[0] ?? countryCode;
}
