import type { Page } from '@playwright/test';
import { expect, test } from '../harness';

const EXPECTED_URLS = ['https://example.com/terms', 'https://example.com/privacy'];

/** Presses both links and returns the URLs that the app opened. */
async function openLegalLinks(page: Page): Promise<string[]> {
  await page.getByRole('link', { name: 'Terms of service' }).click();
  await page.getByRole('link', { name: 'Privacy policy' }).click();
  return page.evaluate(() => window.sternaDevice.openedUrls);
}

test('sign-up opens the terms and the privacy policy', async ({ app, page }) => {
  await app.open();
  await app.getButton('Create account').click();

  expect(await openLegalLinks(page)).toEqual(EXPECTED_URLS);
});

test('Profile opens the terms and the privacy policy', async ({ app, page }) => {
  await app.openAsNewUser();
  await app.navigate('Profile');

  expect(await openLegalLinks(page)).toEqual(EXPECTED_URLS);
});

test('a document without a URL has no link', async ({ app, page, server }) => {
  const config = await server.request<object>('GET', '/config');
  await page.route(`${server.url}/config`, (route) =>
    route.fulfill({ json: { ...config, termsUrl: null } }),
  );
  await app.open();

  await app.getButton('Create account').click();

  await expect(page.getByRole('link')).toHaveText(['Privacy policy']);
});
