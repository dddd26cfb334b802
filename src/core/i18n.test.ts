import type { i18n } from 'i18next';
import type { AppStateStatus } from 'react-native';

let mockLanguageTags: string[] = [];

jest.mock('react-native-localize', () => ({
  getLocales: () =>
    mockLanguageTags.map((languageTag) => ({
      languageTag,
      languageCode: languageTag.split('-')[0],
    })),
}));

/** Loads the modules afresh on a phone whose preferred languages are `languageTags`. */
function launchApp(languageTags: string[]) {
  mockLanguageTags = languageTags;
  jest.resetModules();
  const { AppState }: typeof import('react-native') = require('react-native');
  const { setPreferences }: typeof import('@/stores/preferences') = require('@/stores/preferences');
  const i18next: i18n = require('i18next');
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  require('./i18n');

  function emitAppState(status: AppStateStatus) {
    for (const [, listener] of addEventListener.mock.calls) listener(status);
  }
  return { i18next, setPreferences, emitAppState };
}

it.each([
  [['zh-Hans-CN'], '钱包'],
  [['pt-PT'], 'Carteira'],
  [['de-DE', 'tr-TR', 'en-US'], 'Cüzdan'],
  [['de-DE'], 'Wallet'],
])('the first launch on a phone set to %j shows %s', (languageTags, expected) => {
  expect(launchApp(languageTags).i18next.t('common.tabs.Wallet')).toBe(expected);
});

it('a chosen language overrides that of the phone', () => {
  const { i18next, setPreferences } = launchApp(['es-MX']);

  setPreferences({ language: 'ko' });

  expect(i18next.language).toBe('ko');
});

it('a change of the system language applies on return to the app', () => {
  const { i18next, emitAppState } = launchApp(['es-MX']);

  mockLanguageTags = ['vi-VN'];
  emitAppState('active');

  expect(i18next.language).toBe('vi');
});

it.each([
  [1, 'Через 1 минуту'],
  [3, 'Через 3 минуты'],
  [11, 'Через 11 минут'],
  [21, 'Через 21 минуту'],
])('a count of %d selects its Russian plural form', (count, expected) => {
  expect(launchApp(['ru-RU']).i18next.t('appLock.afterMinutes', { count })).toBe(expected);
});
