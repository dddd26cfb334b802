import { isReturnUrl } from './returnUrl';

const RETURN_URL = 'https://api.example.com/cards/return';

it.each([RETURN_URL, `${RETURN_URL}?token=abc`, `${RETURN_URL}#done`])('accepts %s', (url) => {
  expect(isReturnUrl(url, RETURN_URL)).toBe(true);
});

it.each([
  `${RETURN_URL}-policy`,
  `https://provider.example.com/form?next=${RETURN_URL}`,
  'http://api.example.com/cards/return',
])('rejects %s', (url) => {
  expect(isReturnUrl(url, RETURN_URL)).toBe(false);
});
