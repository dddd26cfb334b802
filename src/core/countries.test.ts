import { LANGUAGES } from '@/locales';
import { COUNTRY_CODES, getCountryName } from './countries';

it.each([
  ['RU', 'Russia'],
  ['GB', 'United Kingdom'],
  ['AE', 'United Arab Emirates'],
])('names %s "%s"', (countryCode, expectedName) => {
  expect(getCountryName(countryCode, 'en')).toBe(expectedName);
});

it.each(LANGUAGES)('gives each country a distinct name in %s', (language) => {
  const names = COUNTRY_CODES.map((countryCode) => getCountryName(countryCode, language));

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});
