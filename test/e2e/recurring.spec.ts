import type { Page } from '@playwright/test';
import { type AppPage, expect, test } from '../harness';
import { placeOrder, typeOnKeypad } from '../harness/liteOrder';
import { advanceThroughThreeAttempts, createPlan } from '../harness/savings';
import { SMALL_PHONE } from '../harness/viewports';

async function openPlan(app: AppPage) {
  await app.navigate('Recurring');
  await app.getButton(/^\$50 of Bitcoin/).click();
}

test.beforeEach(({ server }) => server.setPrice('BTC', '50000'));

test('a weekly plan whose card fails three times is paused and notified', async ({
  app,
  page,
  server,
}) => {
  const user = await app.openAsNewUser({ card: 'declines' });
  await app.getButton('Recurring').click();
  await app.getButton('New recurring buy').click();
  await typeOnKeypad(app, '50');
  await app.getButton('Review').click();
  await page.getByRole('switch', { name: 'Make the first buy now' }).click();
  await app.getButton('Start recurring buy').click();
  await expect(app.getText('No buys yet')).toBeVisible();

  await advanceThroughThreeAttempts(server);

  await expect(app.getText('Three buys in a row failed')).toBeVisible();
  await expect(app.getText('Your card was declined')).toHaveCount(3);
  expect(await server.request('GET', '/recurring', { user })).toMatchObject({
    items: [{ frequency: 'weekly', status: 'paused' }],
  });
  await expect
    .poll(() => page.evaluate(() => window.sternaDevice.shownNotifications.at(-1)?.title))
    .toBe('Your recurring buy is paused');
});

test('a plan started from a coin makes its first buy at once', async ({ app }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await app.navigate('AssetDetail', { symbol: 'BTC' });
  await app.getButton('Set up a recurring buy of Bitcoin').click();
  await app.getButton('$100').click();
  await app.getButton('Review').click();
  await app.getButton('Start recurring buy').click();

  await expect(app.getText('+0.00198 BTC')).toBeVisible();
});

test('the receipt starts a plan without buying again', async ({ app }) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await placeOrder(app, 'Buy', '100');
  await app.getButton(/^Make it a habit/).click();
  await app.getButton('Review').click();

  await expect(app.getText('The first buy is in a week')).toBeVisible();
  await app.getButton('Start recurring buy').click();
  await expect(app.getText('No buys yet')).toBeVisible();
});

test('a plan can be paused', async ({ app, server }) => {
  await createPlan(server, await app.openAsNewUser({ card: 'succeeds' }));
  await openPlan(app);
  await app.getButton('Pause').click();

  await expect(app.getText('Nothing is bought until you resume it.')).toBeVisible();
});

test('a paused plan can be resumed', async ({ app, server }) => {
  const user = await app.openAsNewUser({ card: 'succeeds' });
  const { id } = await createPlan(server, user);
  await server.request('PATCH', `/recurring/${id}`, { user, body: { status: 'paused' } });
  await openPlan(app);
  await app.getButton('Resume').click();

  await expect(app.getText('Next buy')).toBeVisible();
});

test('an edited plan shows its new amount and frequency', async ({ app, server }) => {
  await createPlan(server, await app.openAsNewUser({ card: 'succeeds' }));
  await openPlan(app);
  await app.getButton('Edit').click();
  await app.getButton('$25').click();
  await app.getButton('Every week').click();
  await app.getRadio('Every month').click();
  await app.getButton('Review').click();
  await app.getButton('Save changes').click();
  await expect(app.getButton('Edit')).toBeVisible();
  await app.getButton('Back').click();

  await expect(app.getButton(/^\$25 of Bitcoin Every month/)).toBeVisible();
});

test('a deleted plan leaves the list', async ({ app, server }) => {
  await createPlan(server, await app.openAsNewUser({ card: 'succeeds' }));
  await openPlan(app);
  await app.getButton('Delete recurring buy').click();
  await app.getButton('Delete').click();

  await expect(app.getText('Buy on a schedule')).toBeVisible();
});

test.describe('removing a plan’s card', () => {
  const getConfirmation = (page: Page) => page.getByRole('dialog', { name: /^Remove Visa/ });

  test.beforeEach(async ({ app, server }) => {
    await createPlan(server, await app.openAsNewUser({ card: 'succeeds' }));
    await app.navigate('PaymentMethods');
    await app.getButton(/^Visa/).click();
    await app.getButton('Remove card').click();
  });

  test('warns first', async ({ page }) => {
    await expect(getConfirmation(page)).toContainText('This pauses your recurring buy of BTC.');
  });

  test('pauses the plan', async ({ app, page }) => {
    await getConfirmation(page).getByRole('button', { name: 'Remove card' }).click();
    await expect(app.getText('No cards yet')).toBeVisible();
    await app.navigate('Recurring');

    await expect(app.getText('Its card was removed.')).toBeVisible();
  });
});

test.describe('on a small phone', () => {
  test.use({ viewport: SMALL_PHONE });

  test.beforeEach(async ({ app }) => {
    await app.openAsNewUser({ card: 'succeeds' });
    await app.navigate('RecurringEdit', {});
  });

  test('the presets need no scrolling', async ({ app }) => {
    await expect(app.getButton('$100')).toBeInViewport({ ratio: 1 });
  });

  test('the caption changes the frequency', async ({ app }) => {
    await app.getButton('Every week').click();
    await app.getRadio('Every month').click();

    await expect(app.getButton('Every month')).toBeVisible();
  });
});
