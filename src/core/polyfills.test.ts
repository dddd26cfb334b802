it('provides Russian plural rules on an engine that has none', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  Reflect.deleteProperty(Intl, 'Locale');

  require('./polyfills');

  const rules = new Intl.PluralRules('ru');
  expect([1, 2, 5, 21].map((count) => rules.select(count))).toEqual(['one', 'few', 'many', 'one']);
});
