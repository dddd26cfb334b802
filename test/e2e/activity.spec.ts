import { type AppPage, type DevServer, expect, type TestUser, test } from '../harness';
import { createDeposit } from '../harness/transferFlows';
import { SMALL_PHONE } from '../harness/viewports';

async function buyCoin(server: DevServer, user: TestUser, symbol: string) {
  const body = { side: 'buy', symbol, fiatAmount: '20' };
  const { id } = await server.request<{ id: string }>('POST', '/quotes', { body, user });
  await server.request('POST', '/orders', { body: { quoteId: id }, user });
}

/** Opens Activity with a purchase of Ethereum and a deposit of Bitcoin. */
async function openActivity(app: AppPage, server: DevServer) {
  const user = await app.openAsNewUser({ balances: { USD: '100' } });
  await buyCoin(server, user, 'ETH');
  await (await createDeposit(server, user, '0.25'))(3);
  await app.open('activity');
  await expect(app.getText('Received Bitcoin')).toBeVisible();
}

test('the kind filter leaves one category', async ({ app, page, server }) => {
  await openActivity(app, server);
  await app.getRadio('Orders').click();

  await expect(page.getByTestId('activity-row')).toHaveText([/Bought Ethereum/]);
});

test('the coin filter leaves one coin', async ({ app, page, server }) => {
  await openActivity(app, server);
  await app.getButton('All coins').click();
  await app.getRadio(/^Bitcoin BTC/).click();

  await expect(page.getByTestId('activity-row')).toHaveText([/Received Bitcoin.*\+0.25.BTC/]);
});

test('the date filter leaves out other days', async ({ app, server }) => {
  await openActivity(app, server);
  await app.getButton('All time').click();
  await app.getRadio('Last year').click();
  await app.getButton('Show activity').click();

  await expect(app.getText('No activity matches these filters.')).toBeVisible();
});

test('an order’s row opens its details', async ({ app, page, server }) => {
  await openActivity(app, server);
  await app.getButton(/^Bought Ethereum/).click();

  await expect(page.getByRole('dialog')).toContainText(/Completed.*Price.*Fee.*Value\$20/);
});

test('the statement is shared as a CSV file', async ({ app, page, server }) => {
  await openActivity(app, server);
  await app.getButton('Export a statement').click();
  await app.getRadio('30 days').click();
  await app.getButton('Export CSV').click();

  await expect
    .poll(() => page.evaluate(() => window.sternaDevice.sharedFiles))
    .toEqual([
      {
        fileName: expect.stringMatching(/^sterna-statement_[\d-]{10}_[\d-]{10}\.csv$/),
        mimeType: 'text/csv',
        content: expect.stringMatching(
          /^\uFEFFtime,.*,deposit,completed,BTC,0\.25.*,buy,completed,ETH,/s,
        ),
      },
    ]);
});

test('scrolling loads older pages', async ({ app, page, server }) => {
  const user = await app.openAsNewUser({ balances: { USD: '2000' } });
  await buyCoin(server, user, 'BTC');
  for (let index = 0; index < 55; index += 1) await buyCoin(server, user, 'ETH');
  await app.navigate('Activity');
  await page.getByTestId('activity-row').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await app.getText('Bought Bitcoin').count()).toBe(1);
  }).toPass({ intervals: [200] });
});

test('the chip of the opened category is scrolled into view', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('Activity', { category: 'alert' });

  await expect(app.getRadio('Alerts')).toBeInViewport({ ratio: 1 });
});

test('Export needs no scrolling on a small phone', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await app.openAsNewUser();
  await app.navigate('Activity');
  await app.getButton('Export a statement').click();

  await expect(app.getButton('Export CSV')).toBeInViewport({ ratio: 1 });
});

test('a preset names the date filter', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('Activity');
  await app.getButton('All time').click();
  await app.getRadio('30 days').click();
  await app.getButton('Show activity').click();

  await expect(app.getButton('30 days')).toBeVisible();
});
