import { type ConsolePage, type DevServer, expect, type TestUser, test } from '../harness';
import { createImageFile } from '../harness/consoleFlows';
import { reviewOrder, typeOnKeypad } from '../harness/liteOrder';
import {
  createLargeWithdrawal,
  createUnassignedDeposit,
  createUnassignedRefund,
} from '../harness/staffWork';

test.beforeEach(({ server }) => server.setPrice('BTC', '50000'));

async function openSubmission(staffConsole: ConsolePage, user: TestUser): Promise<void> {
  await staffConsole.openAsNewStaff('admin', '/identity');
  await staffConsole.searchTable(user.email);
  await staffConsole.getRow(user.email).getByRole('link').click();
}

async function createTier(server: DevServer, tier: string, member?: TestUser): Promise<void> {
  const user = await server.createUser({ role: 'admin' });
  const body = { makerRate: '0.0002', takerRate: '0.0005', cardRate: '0.01' };
  await server.request('PUT', `/admin/fees/${tier}`, { user, body });
  if (member) {
    await server.request('PUT', `/admin/users/${member.userId}/fee-tier`, { user, body: { tier } });
  }
}

async function editCardRate(
  staffConsole: ConsolePage,
  tier: string,
  percent: string,
): Promise<void> {
  await staffConsole.openAsNewStaff('admin', '/fees');
  await staffConsole.clickRowButton(tier, 'Edit');
  await staffConsole.getField('Card').fill(percent);
}

test('approving an identity unlocks buying in the open app', async ({ app, staffConsole }) => {
  const user = await app.openAsNewUser({ kycStatus: 'pending', card: 'succeeds' });
  await app.navigate('LiteOrder', { side: 'buy', symbol: 'BTC' });
  await expect(app.getText('We’re checking your identity').first()).toBeVisible();

  await openSubmission(staffConsole, user);
  await staffConsole.getButton('Approve').click();
  await staffConsole.submitDialog('Approve');

  await typeOnKeypad(app, '100');
  await app.getButton('Review order').click();
  await app.getButton('Confirm').click();
  await expect(app.getText('0.00198 BTC is in your wallet')).toBeVisible();
});

test('each view of an identity photo is in the audit log', async ({ staffConsole, server }) => {
  const user = await server.createUser({ kycStatus: 'pending' });
  await openSubmission(staffConsole, user);
  await expect(
    staffConsole.page.getByRole('img', { name: /Selfie|Identity document/ }),
  ).toHaveCount(2);

  await staffConsole.page.getByRole('link', { name: user.email }).click();

  await expect(staffConsole.getRow('Viewed an identity photo')).toHaveCount(2);
});

test('a coin listed in the console is bought in the open app', async ({
  app,
  page,
  staffConsole,
  server,
}) => {
  await app.openAsNewUser({ card: 'succeeds' });
  await app.navigate('Tabs', { screen: 'Markets' });
  await page.getByRole('tab', { name: 'New listings' }).click();

  await staffConsole.openAsNewStaff('admin', '/coins');
  await staffConsole.getButton('List a coin').click();
  await staffConsole.fillFields({
    Symbol: 'tern',
    Name: 'Tern',
    Decimals: '6',
    'Tick size': '0,0001',
    'Lot size': '0.01',
  });
  await staffConsole.getField('Logo').setInputFiles(await createImageFile());
  await staffConsole.getButton('Add network').click();
  await staffConsole.chooseOption('Network', 'Ethereum');
  await staffConsole.fillFields({
    Contract: '0x5aaeb6053f3e94c9b9a09f33669435e7ef1beaed',
    'On-chain decimals': '18',
    'Minimum withdrawal': '10',
    'Withdrawal fee': '0',
  });
  await staffConsole.submitDialog('List coin');
  await staffConsole.navigate('House accounts');
  await staffConsole.getButton('Record funding').click();
  await staffConsole.fillFields({ Asset: 'TERN', Amount: '1000', Reference: 'Listing inventory' });
  await staffConsole.submitDialog('Record');
  await server.setPrice('TERN', '2');

  await page.getByTestId('market-TERN').click();
  await reviewOrder(app, 'Buy', '100');
  await app.getButton('Confirm').click();
  await expect(app.getText('49.5 TERN is in your wallet')).toBeVisible();
});

test('a changed fee shows in the next quote', async ({ app, page, staffConsole, server }) => {
  await createTier(server, 'gold', await app.openAsNewUser({ card: 'succeeds' }));

  await editCardRate(staffConsole, 'Gold', '2,5%');
  await staffConsole.submitDialog('Save');

  await reviewOrder(app, 'Buy', '100');
  await expect(page.getByTestId('order-fee')).toHaveText('Fee (2.5%)$2.50');
});

test('a rate of 50% is refused', async ({ staffConsole, server }) => {
  await createTier(server, 'silver');
  await editCardRate(staffConsole, 'Silver', '50');

  await staffConsole.getButton('Save').click();

  await expect(staffConsole.page.getByRole('alert')).toContainText('from 0% to 10%');
});

test('an unusual rate is saved only after a confirmation', async ({ staffConsole, server }) => {
  await createTier(server, 'bronze');
  await editCardRate(staffConsole, 'Bronze', '8');
  await staffConsole.getButton('Save').click();
  await expect(staffConsole.getText('8% is unusually high')).toBeVisible();
  await expect(staffConsole.getButton('Save')).toBeDisabled();

  await staffConsole.getField('Yes, I mean this rate').click();
  await staffConsole.submitDialog('Save');

  await expect(staffConsole.getRow('Bronze')).toContainText('8%');
});

test('changing a confirmed rate asks again', async ({ staffConsole, server }) => {
  await createTier(server, 'copper');
  await editCardRate(staffConsole, 'Copper', '8');
  await staffConsole.getButton('Save').click();
  await staffConsole.getField('Yes, I mean this rate').click();

  await staffConsole.getField('Card').fill('9');
  await staffConsole.getButton('Save').click();

  await expect(staffConsole.getText('9% is unusually high')).toBeVisible();
});

test('freezing an account locks the open app and cancels its order', async ({
  app,
  staffConsole,
  server,
}) => {
  const user = await app.openAsNewUser({ balances: { USD: '1000' } });
  const body = { symbol: 'BTC', side: 'buy', type: 'limit', qty: '0.01', limitPrice: '40000' };
  await server.request('POST', '/orders', { user, body });

  await staffConsole.openAsNewStaff('admin', '/users');
  await staffConsole.searchTable(user.email);
  await staffConsole.page.getByRole('link', { name: user.email }).click();
  await staffConsole.getButton('Freeze').click();
  await staffConsole.getField('Reason').fill('Stolen card reported');
  await staffConsole.submitDialog('Freeze');

  await expect(app.getText('Your account is frozen').first()).toBeVisible();
  await expect(staffConsole.page.getByRole('region', { name: 'Recent orders' })).toContainText(
    'Cancelled',
  );
});

test('a large withdrawal appears live and is approved', async ({ staffConsole, server }) => {
  await staffConsole.openAsNewStaff('admin', '/transfers');
  const { user, transferId } = await createLargeWithdrawal(server);

  await staffConsole.clickRowButton(user.email, 'Approve');
  await staffConsole.submitDialog('Approve');

  const transfer = await server.request('GET', `/transfers/${transferId}`, { user });
  expect(transfer).toMatchObject({ holdReason: null, failureReason: null });
});

test('an unassigned deposit is credited to the user with the typed address', async ({
  staffConsole,
  server,
}) => {
  const user = await server.createUser();
  const txHash = await createUnassignedDeposit(server);
  await staffConsole.openAsNewStaff('admin', '/transfers?tab=suspense');

  await staffConsole.clickRowButton(txHash, 'Assign');
  await staffConsole.getField('User’s e-mail').fill(user.email.toUpperCase());
  await staffConsole.submitDialog('Credit the user');

  const balances = await server.request('GET', '/balances', { user });
  expect(balances).toMatchObject({ items: [{ symbol: 'XRP', available: '250' }] });
});

test('an unassigned card refund is credited to the chosen user', async ({
  staffConsole,
  server,
}) => {
  const user = await server.createUser();
  await createUnassignedRefund(server, 'Harbour Cinema');
  await staffConsole.openAsNewStaff('admin', '/transfers?tab=refunds');

  await staffConsole.clickRowButton('Harbour Cinema', 'Assign');
  await staffConsole.getField('User’s e-mail').fill(user.email);
  await staffConsole.submitDialog('Credit the user');

  const balances = await server.request('GET', '/balances', { user });
  expect(balances).toMatchObject({ items: [{ symbol: 'USD', available: '40' }] });
});

test('the asset table pages on the server', async ({ staffConsole }) => {
  await staffConsole.openAsNewStaff('admin', '/coins');
  await expect(staffConsole.getRow('Ethereum').first()).toBeVisible();

  await staffConsole.getButton('Next').click();

  await expect(staffConsole.getText('Page 2')).toBeVisible();
  await expect(staffConsole.getRow('BTCBitcoin')).toHaveCount(0);
});

test('a new feed key is shown once and writes prices', async ({ staffConsole, server }) => {
  await staffConsole.openAsNewStaff('admin', '/price-feed');
  await staffConsole.getButton('Create key').click();
  await staffConsole.getField('Name').fill('Main feed');
  await staffConsole.submitDialog('Create');
  const accessToken = await staffConsole.page
    .getByRole('alertdialog')
    .getByRole('code')
    .innerText();

  await server.request('PUT', '/admin/prices', {
    user: { accessToken },
    body: { prices: { BTC: '50000' } },
  });

  await staffConsole.getButton('Done').click();
  await expect(staffConsole.getRow('Main feed')).not.toContainText(accessToken);
});

test('an Earn product with a 50% rate is added only after a confirmation', async ({
  staffConsole,
}) => {
  await staffConsole.openAsNewStaff('admin', '/fees');
  await staffConsole.getButton('Add product').click();
  await staffConsole.fillFields({
    Coin: 'link',
    'Locked for': '45',
    APR: '50',
    'Minimum amount': '1',
  });
  await staffConsole.getButton('Add').click();

  await staffConsole.getField('Yes, I mean this rate').click();
  await staffConsole.submitDialog('Add');

  await expect(staffConsole.getRow('45 days')).toContainText('50%');
});

test('the audit log is searched by the displayed name of an action', async ({ staffConsole }) => {
  await staffConsole.openAsNewStaff('admin', '/countries');
  await staffConsole.searchTable('iceland');
  await staffConsole.clickRowButton('Iceland', 'Edit');
  await staffConsole.getField('Residents can sign up').click();
  await staffConsole.submitDialog('Save');

  await staffConsole.navigate('Audit log');
  await staffConsole.searchTable('edited a country');

  await expect(staffConsole.page.getByRole('row')).toHaveText([
    /When and who/,
    /Country IS.*Allowed: yes → no/,
  ]);
});

test('an NFT added to a new collection is on sale', async ({ staffConsole }) => {
  await staffConsole.openAsNewStaff('admin', '/nfts');
  await staffConsole.getButton('Add collection').click();
  await staffConsole.getField('Name').fill('Plain colours');
  await staffConsole.submitDialog('Add');

  await staffConsole.clickRowButton('Plain colours', 'Add item');
  await staffConsole.fillFields({ Title: 'Plain teal', Price: '0.5' });
  await staffConsole.getField('Image').setInputFiles(await createImageFile());
  await staffConsole.submitDialog('Add and list');

  await staffConsole.page.getByRole('tab', { name: 'Items' }).click();
  await staffConsole.searchTable('Plain teal');
  await expect(staffConsole.getRow('Plain teal')).toContainText('0.5 ETH');
});

test('a reserve shortfall is flagged and listed', async ({ staffConsole, server }) => {
  await server.createUser({ balances: { LTC: '50000000' } });
  await server.advanceClock(24 * 60 * 60);

  await staffConsole.openAsNewStaff('admin', '/reserves');

  await expect(staffConsole.getText(/^Reserve shortfall:.*LTC/)).toBeVisible();
  await expect(staffConsole.getRow('Litecoin')).toContainText('Shortfall');
});
