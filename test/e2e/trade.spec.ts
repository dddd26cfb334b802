import { type DevServer, expect, type TestUser, test } from '../harness';
import { placeLimitBuy, selectOrderType, switchToPro } from '../harness/tradeFlows';

let seller: TestUser;

function placeAsk(server: DevServer, limitPrice: string, qty: string) {
  const body = { symbol: 'BTC', side: 'sell', type: 'limit', limitPrice, qty };
  return server.request('POST', '/orders', { user: seller, body });
}

async function getBalance(server: DevServer, user: TestUser, symbol: string) {
  type Balances = { items: { symbol: string; available: string; locked: string }[] };
  const { items } = await server.request<Balances>('GET', '/balances', { user });
  return items.find((balance) => balance.symbol === symbol);
}

test.beforeEach(async ({ server }) => {
  await server.setPrice('BTC', '60000');
  seller = await server.createUser({ balances: { BTC: '1' } });
});

test('cancelling a limit buy returns its locked funds', async ({ app, page, server }) => {
  const user = await app.openAsNewUser({ balances: { USD: '1000' } });
  await switchToPro(app);

  await placeLimitBuy(app, '50000', '0.01');
  await expect(app.getText('0.01 BTC at $50,000.00')).toBeVisible();
  await expect(app.getButton(/^Bid 50,000.00/)).toBeVisible();
  await expect(page.getByTestId('available-funds')).toContainText('$499.');
  expect(Number((await getBalance(server, user, 'USD'))?.locked)).toBeGreaterThanOrEqual(500);

  await app.getButton('Cancel order').click();

  await expect(page.getByTestId('available-funds')).toContainText('$1,000.00');
  await expect(app.getText('No open orders')).toBeVisible();
  await expect(app.getButton(/^Bid 50,000.00/)).toBeHidden();
  expect(await getBalance(server, user, 'USD')).toMatchObject({ available: '1000', locked: '0' });
});

test('a market buy fills across two levels and lists both fills', async ({ app, server }) => {
  await placeAsk(server, '60010', '0.004');
  await placeAsk(server, '60020', '0.5');
  await app.openAsNewUser({ balances: { USD: '1000' } });
  await switchToPro(app);

  await selectOrderType(app, 'Market');
  await app.getField('Amount in BTC').fill('0,01');
  await app.getButton('Buy BTC').click();
  await expect(app.getText('Bought 0.01 BTC at $60,016.00')).toBeVisible();
  await app.getText(/^History$/).click();
  await app.getButton(/^Buy 0.01 BTC/).click();

  await expect(app.getText('0.004 BTC')).toBeVisible();
  await expect(app.getText('0.006 BTC')).toBeVisible();
});

test('a market order whose answer is lost executes once', async ({ app, page, server }) => {
  await placeAsk(server, '60010', '0.5');
  const user = await app.openAsNewUser({ balances: { USD: '2000' } });
  await switchToPro(app);
  await selectOrderType(app, 'Market');
  await app.getField('Amount in BTC').fill('0.01');
  await page.route(
    `${server.url}/orders`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await app.getButton('Buy BTC').click();
  await expect(app.getText('We couldn’t confirm this order')).toBeVisible();
  await server.setPrice('BTC', '60005');
  await expect(app.getText('≈ 60,005.00')).toBeVisible();

  await app.getButton('Buy BTC').click();

  await expect(app.getText('Bought 0.01 BTC')).toBeVisible();
  expect(await getBalance(server, user, 'BTC')).toMatchObject({ available: '0.01' });
});

test('a tap on a level fills the price', async ({ app, server }) => {
  await app.openAsNewUser();
  await switchToPro(app);
  await placeAsk(server, '60123.45', '0.5');

  await app.getButton(/^Ask 60,123.45/).click();

  await expect(app.getField('Limit price')).toHaveValue('60123.45');
});

test('a tap on a level replaces the price of the previous order', async ({ app, server }) => {
  await placeAsk(server, '60123.45', '0.5');
  await app.openAsNewUser({ balances: { USD: '1000' } });
  await switchToPro(app);
  await placeLimitBuy(app, '48000', '0.01');

  await app.getButton(/^Ask 60,123.45/).click();

  await expect(app.getField('Limit price')).toHaveValue('60123.45');
});

test('a tap in the full book fills the price and closes it', async ({ app, server }) => {
  await placeAsk(server, '60123.45', '0.5');
  await app.openAsNewUser();
  await switchToPro(app);
  await app.getButton(/Full book$/).click();
  const sheet = app.getField('Order book').filter({ hasText: 'Tap a price' });

  await sheet.getByRole('button', { name: /^Ask 60,123.45/ }).click();

  await expect(sheet).toBeHidden();
  await expect(app.getField('Limit price')).toHaveValue('60123.45');
});

test('a buy stop below the price is explained beside its field', async ({ app }) => {
  await app.openAsNewUser();
  await switchToPro(app);
  await selectOrderType(app, 'Stop-limit');

  await app.getField('Stop price').fill('59000');
  await app.getField('Stop price').blur();

  await expect(app.getText('A buy stop must be above the current price of 60,000.')).toBeVisible();
});

test('a buy beyond the funds leads to Add cash', async ({ app }) => {
  await app.openAsNewUser({ balances: { USD: '100' } });
  await switchToPro(app);
  await app.getField('Limit price').fill('60000');
  await app.getField('Amount in BTC').fill('1');
  await app.getField('Amount in BTC').blur();
  await expect(app.getText('You don’t have enough USD.')).toBeVisible();

  await app.getButton('Add cash').click();

  await expect(app.getButton('Add a card to continue')).toBeVisible();
});

test('the total of a market order follows the price', async ({ app, page, server }) => {
  await app.openAsNewUser({ balances: { BTC: '1' } });
  await switchToPro(app);
  await app.getRadio('Sell').click();
  await selectOrderType(app, 'Market');
  await app.getButton('Max').click();
  await expect(page.getByTestId('order-total')).toContainText('$59,970.00');

  await server.setPrice('BTC', '62000');

  await expect(page.getByTestId('order-total')).toContainText('$61,969.00');
});

test('a limit far above the market trades after a confirmation', async ({ app, server }) => {
  await placeAsk(server, '60010', '0.5');
  await app.openAsNewUser({ balances: { USD: '1000' } });
  await switchToPro(app);
  await app.getField('Limit price').fill('70000');
  await app.getField('Amount in BTC').fill('0.01');
  await app.getButton('Buy BTC').click();

  await app.getButton('Place order').click();

  await expect(app.getText('Bought 0.01 BTC at $60,010.00')).toBeVisible();
});

test('a post-only order that would trade is cancelled', async ({ app, server }) => {
  await placeAsk(server, '60010', '0.5');
  await app.openAsNewUser({ balances: { USD: '1000' } });
  await switchToPro(app);
  await app.getButton(/^Time in force/).click();
  await app.getRadio(/^Post only/).click();
  await app.getField('Limit price').fill('60010');
  await app.getField('Amount in BTC').fill('0.01');

  await app.getButton('Buy BTC').click();

  await expect(app.getText('it would have traded at once')).toBeVisible();
});

test('an order can be cancelled from its details', async ({ app }) => {
  await app.openAsNewUser({ balances: { USD: '1000' } });
  await switchToPro(app);
  await placeLimitBuy(app, '50000', '0.01');
  await app.getButton(/^Buy 0.01 BTC/).click();
  const sheet = app.getField('Buy BTC').filter({ hasText: 'Status' });

  await sheet.getByRole('button', { name: 'Cancel order' }).click();

  await expect(sheet).toContainText('Cancelled');
});

test('the pair filter hides the orders of other markets', async ({ app, page }) => {
  await app.openAsNewUser({ balances: { USD: '1000' } });
  await switchToPro(app);
  await placeLimitBuy(app, '49000', '0.01');
  await app.getButton('Market: BTC/USD').click();
  await app
    .getRadio(/ETH\/USD/)
    .first()
    .click();
  await expect(app.getText('0.01 BTC at $49,000.00')).toBeVisible();

  await page.getByRole('checkbox', { name: 'ETH/USD only' }).click();

  await expect(app.getText('No open orders')).toBeVisible();
});

test('Cancel all cancels every open order', async ({ app }) => {
  await app.openAsNewUser({ balances: { USD: '2000' } });
  await switchToPro(app);
  await placeLimitBuy(app, '50000', '0.01');
  await placeLimitBuy(app, '51000', '0.01');

  await app.getButton('Cancel all').click();
  await app.getButton('Cancel orders').click();

  await expect(app.getText('2 orders cancelled')).toBeVisible();
  await expect(app.getText('No open orders')).toBeVisible();
});

test('Pro mode is kept after a restart', async ({ app, page, server }) => {
  const user = await app.openAsNewUser();
  await switchToPro(app);
  await expect.poll(() => server.request('GET', '/me', { user })).toMatchObject({ uiMode: 'pro' });

  await app.open();

  await expect(page.getByRole('tab', { name: 'Trade', exact: true })).toBeVisible();
});

test('switching to Lite removes the Trade tab', async ({ app, page }) => {
  await app.openAsNewUser();
  await switchToPro(app);

  await app.getRadio('Lite').click();

  await expect(page.getByRole('tab', { name: 'Trade', exact: true })).toBeHidden();
  await expect(app.getText('Total balance')).toBeVisible();
});

test('a market leads to its coin’s page', async ({ app }) => {
  await app.openAsNewUser();
  await switchToPro(app);

  await app.getButton('About BTC').click();

  await expect(app.getField('Bitcoin price chart')).toBeVisible();
});

test('a coin’s page leads to its market in Pro mode', async ({ app }) => {
  await app.openAsNewUser();
  await switchToPro(app);
  await app.navigate('AssetDetail', { symbol: 'ETH' });

  await app.getButton(/^Trade ETH/).click();

  await expect(app.getButton('Buy ETH')).toBeVisible();
});
