import { LANGUAGES } from '@/locales';

beforeAll(() => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  Reflect.deleteProperty(Intl, 'Locale');
  require('./polyfills');
});

it('provides Russian plural rules on an engine that has none', () => {
  const rules = new Intl.PluralRules('ru');
  expect([1, 2, 5, 21].map((count) => rules.select(count))).toEqual(['one', 'few', 'many', 'one']);
});

it.each(LANGUAGES)('resolves the plural rules of %s without Intl.Locale', (language) => {
  expect(new Intl.PluralRules(language).resolvedOptions().locale).toBe(language);
});
