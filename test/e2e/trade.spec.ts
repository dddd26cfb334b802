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

test.afterEach(({ server }) => server.request('DELETE', '/orders', { user: seller }));

test('cancelling a limit buy returns its locked funds', async ({ app, page, server }) => {
  const user = await app.openAsNewUser({ balances: { USD: '1000' } });
  await switchToPro(app);

  await placeLimitBuy(app, '50000', '0.01');
  await expect(app.getText('0.01 BTC at $50,000.00')).toBeVisible();
  await expect(app.getButton(/^Bid 50,000.00/)).toBeVisible();
  await expect(page.getByTestId('available-funds')).toContainText('$499.');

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

test('broken rules are explained beside their fields', async ({ app }) => {
  await app.openAsNewUser({ balances: { USD: '100' } });
  await switchToPro(app);
  await selectOrderType(app, 'Stop-limit');
  await app.getField('Stop price').fill('59000');
  await app.getField('Limit price').fill('60000');
  await app.getField('Amount in BTC').fill('1');
  await app.getField('Amount in BTC').blur();

  await expect(app.getText('A buy stop must be above the current price of 60,000.')).toBeVisible();
  await expect(app.getText('You don’t have enough USD.')).toBeVisible();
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

test('Pro mode is kept after a restart, and Lite removes the Trade tab', async ({
  app,
  page,
  server,
}) => {
  const user = await app.openAsNewUser();
  await switchToPro(app);
  await expect.poll(() => server.request('GET', '/me', { user })).toMatchObject({ uiMode: 'pro' });

  await app.open();
  const tradeTab = page.getByRole('tab', { name: 'Trade', exact: true });
  await tradeTab.click();
  await app.getRadio('Lite').click();

  await expect(tradeTab).toBeHidden();
  await expect(app.getText('Total balance')).toBeVisible();
});

test('a coin’s page leads to its market in Pro mode', async ({ app }) => {
  await app.openAsNewUser();
  await switchToPro(app);
  await app.navigate('AssetDetail', { symbol: 'ETH' });

  await app.getButton(/^Trade ETH/).click();

  await expect(app.getButton('Buy ETH')).toBeVisible();
});
