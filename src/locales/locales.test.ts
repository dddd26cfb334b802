import { LANGUAGES, type Language, resources } from '.';

interface MessageTree {
  [name: string]: string | MessageTree;
}

// The phone uses the polyfill, whose CLDR version can have categories that Node's lacks.
Reflect.deleteProperty(Intl, 'PluralRules');
require('@/core/polyfills');

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(tree: MessageTree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function loadMessages(language: Language): Map<string, string> {
  return new Map(flattenMessages(resources[language].translation));
}

const english = loadMessages('en');

/** Returns the English keys, with each plural key in every CLDR category of `language`. */
function listExpectedKeys(language: Language): Set<string> {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return new Set(
    [...english.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    ),
  );
}

function listPlaceholders(text: string): string {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join();
}

describe.each(LANGUAGES)('the messages in %s', (language) => {
  const messages = loadMessages(language);
  const expectedKeys = listExpectedKeys(language);

  it('have every key and plural form', () => {
    expect([...expectedKeys].filter((key) => !messages.get(key))).toEqual([]);
  });

  it('have no extra key', () => {
    expect([...messages.keys()].filter((key) => !expectedKeys.has(key))).toEqual([]);
  });
});

it.each(LANGUAGES.filter((language) => language !== 'en'))(
  'the messages in %s have the English placeholders',
  (language) => {
    const mismatches = [...loadMessages(language)].filter(([key, text]) => {
      // Russian `one` also covers 21, so each plural form needs the placeholders of `other`.
      const original = english.get(key.replace(PLURAL_SUFFIX, '_other'));
      return original !== undefined && listPlaceholders(text) !== listPlaceholders(original);
    });

    expect(mismatches).toEqual([]);
  },
);

// The form of these endings depends on the sound of the value, which a message cannot know.
it.each([
  ['tr', /\}\}[’'a-zçğıöşü]/],
  ['ko', /\}\}[’)]?(은|는|이|가|을|를|와|과|으로|로)(\s|$)/],
] as const)('no placeholder in %s has a suffix that depends on its value', (language, suffix) => {
  expect([...loadMessages(language)].filter(([, text]) => suffix.test(text))).toEqual([]);
});
