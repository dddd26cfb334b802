import i18next from 'i18next';
import { ApiError, getErrorMessage } from './ApiError';

function createRefusal(): ApiError {
  const message = 'Your account is frozen.';
  return new ApiError({ kind: 'response', status: 403, code: 'account_frozen', message });
}

afterEach(() => i18next.changeLanguage('en'));

it('shows the server’s message in the language of the request', () => {
  expect(getErrorMessage(createRefusal())).toBe('Your account is frozen.');
});

it('replaces the server’s message after a change of language', async () => {
  const error = createRefusal();

  await i18next.changeLanguage('ru');

  expect(getErrorMessage(error)).toBe('Не получилось. Попробуйте ещё раз.');
});

it('describes an earlier timeout in the current language', async () => {
  const error = new ApiError({ kind: 'timeout', message: 'The request timed out' });

  await i18next.changeLanguage('ru');

  expect(getErrorMessage(error)).toBe(i18next.t('common.errors.timeout', { lng: 'ru' }));
});
