import { expect, SEEDED_HOLDER, test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { waitForMailedCode } from '../harness/securityFlows';
import {
  BITCOIN_ADDRESS,
  chooseNetwork,
  createDeposit,
  EVM_ADDRESS,
  enterSendCode,
  fillSendForm,
  LOOKALIKE_EVM_ADDRESS,
} from '../harness/transferFlows';

const HOLDINGS = { BTC: '0.1142', ETH: '0.85', USDT: '1990.37', XRP: '0.2', USD: '250' };

test('wallet', async ({ app, page }) => {
  await app.openAsNewUser({ balances: HOLDINGS });
  await app.navigate('Tabs', { screen: 'Wallet' });
  await captureWhenShown(app, 'In Earn', 'wallet');
  await page.getByRole('tab', { name: 'Cash' }).click();
  await app.captureScreenshots('wallet-cash');
  await page.getByRole('tab', { name: 'Coins' }).click();
  await app.getButton(/^Bitcoin 0.1142 BTC/).click();
  await captureWhenShown(app, 'Chart', 'wallet-holding');
});

test('receive', async ({ app, server }) => {
  const user = await app.openAsNewUser();
  await app.navigate('Receive');
  await captureWhenShown(app, 'Send only BTC', 'receive');
  await (await createDeposit(server, user, '0.25'))(2);
  await captureWhenShown(app, '2 of 3 confirmations', 'receive-incoming');
  await app.getButton('Back').click();
  await app.navigate('Receive', { symbol: 'XRP' });
  await captureWhenShown(app, 'Destination tag', 'receive-tag');
});

test('send', async ({ app, server }) => {
  const user = await app.openAsNewUser({ balances: HOLDINGS });
  await app.navigate('Send');
  await captureWhenShown(app, 'Network fee', 'send-empty');
  await fillSendForm(app, BITCOIN_ADDRESS, '0.025');
  await app.captureScreenshots('send');
  await app.getButton('Review send').click();
  await captureWhenShown(app, 'Continue', 'send-review');
  await app.getButton('Continue').click();
  await captureWhenShown(app, 'Enter your code', 'send-code');
  await enterSendCode(app, await waitForMailedCode(server, user.email));
  await captureWhenShown(app, 'of 3 confirmations', 'send-status');
});

test('address book and look-alike warning', async ({ app, server }) => {
  const user = await app.openAsNewUser({ balances: HOLDINGS });
  for (const body of [
    { label: 'Savings', network: 'ethereum', address: EVM_ADDRESS },
    { label: 'Hardware wallet', network: 'bitcoin', address: BITCOIN_ADDRESS },
  ]) {
    await server.request('POST', '/address-book', { body, user });
  }
  await app.navigate('AddressBook');
  await captureWhenShown(app, 'Savings', 'address-book');
  await app.navigate('Send', { symbol: 'ETH' });
  await app.getButton('Scan QR code').click();
  await captureWhenShown(app, 'Point the camera', 'send-scan');
  await app.getButton('Back').click();
  await chooseNetwork(app, 'Ethereum');
  await fillSendForm(app, LOOKALIKE_EVM_ADDRESS, '0.5');
  await app.getButton('Review send').click();
  await captureWhenShown(app, 'This may be a scam address', 'send-lookalike');
});

test('activity', async ({ app, server }) => {
  const user = await app.openAsNewUser({ balances: HOLDINGS, card: 'succeeds' });
  const post = <Body>(path: string, body: object) =>
    server.request<Body>('POST', path, { body, user });
  const { paymentMethodId } = user;
  await post('/cash/deposits', { amount: '150', paymentMethodId });
  for (const quote of [
    { side: 'sell', symbol: 'ETH', coinAmount: '0.1' },
    { side: 'buy', symbol: 'BTC', fiatAmount: '100', paymentMethodId },
  ]) {
    await post('/orders', { quoteId: (await post<{ id: string }>('/quotes', quote)).id });
  }
  const send = { symbol: 'BTC', network: 'bitcoin', address: BITCOIN_ADDRESS, amount: '0.02' };
  await post(`/transfers/${(await post<{ id: string }>('/transfers', send)).id}/cancel`, {});
  await (await createDeposit(server, user, '0.25'))(2);

  await app.navigate('Activity');
  await captureWhenShown(app, '2 of 3 confirmations', 'activity');
  await app.getButton(/^Bought Bitcoin/).click();
  await captureWhenShown(app, 'Completed', 'activity-detail');
  await app.open('activity');
  await app.getButton('Export a statement').click();
  await app.getRadio('7 days').click();
  await app.captureScreenshots('activity-statement');
});

test('activity by category', async ({ app, page, server }) => {
  // This price is above the target of the holder's Bitcoin alert.
  await server.setPrice('BTC', '67412.08');
  await app.openAs(SEEDED_HOLDER);
  await app.navigate('Activity');
  for (const category of ['All', 'Earn', 'Card', 'NFTs', 'Alerts']) {
    await app.getRadio(category).click();
    await expect(page.getByTestId('activity-row').first()).toBeVisible();
    await app.captureScreenshots(`activity-${category.toLowerCase()}`);
  }
});
