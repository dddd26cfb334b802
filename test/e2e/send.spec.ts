import { type AppPage, expect, test } from '../harness';
import { createTotpCode, enableTwoFactor, waitForMailedCode } from '../harness/securityFlows';
import {
  BITCOIN_ADDRESS,
  chooseNetwork,
  EVM_ADDRESS,
  enterSendCode,
  fillSendForm,
  getDepositAddress,
  LOOKALIKE_EVM_ADDRESS,
  saveAddress,
  submitSendForm,
} from '../harness/transferFlows';
import { SMALL_PHONE } from '../harness/viewports';

const USDT_CONTRACT = '0xdac17f958d2ee523a2206206994597c13d831ec7';

async function openSend(app: AppPage, balances: Record<string, string> = { BTC: '0.1' }) {
  const user = await app.openAsNewUser({ balances });
  await app.navigate('Send', { symbol: Object.keys(balances)[0] });
  return user;
}

async function startSend(app: AppPage, address = BITCOIN_ADDRESS) {
  const user = await openSend(app);
  await fillSendForm(app, address, '0.025');
  await submitSendForm(app);
  return user;
}

test('an amount plus fee above the balance is refused and nothing is sent', async ({
  app,
  server,
}) => {
  const user = await openSend(app);
  await fillSendForm(app, BITCOIN_ADDRESS, '0.1');

  await expect(app.getText('You can send up to 0.09995 BTC')).toBeVisible();
  await expect(app.getButton('Review send')).toBeDisabled();
  expect(await server.request('GET', '/transfers', { user })).toMatchObject({ items: [] });
});

test('Max is 0 and Send is disabled when the fee exceeds the balance', async ({ app }) => {
  await openSend(app, { ETH: '0.0001' });
  await chooseNetwork(app, 'Ethereum');
  await app.getField('Address').fill(EVM_ADDRESS);
  await app.getButton('Max').click();

  await expect(app.getField('Amount')).toHaveValue('0');
  await expect(app.getText('doesn’t cover the network fee of 0.0005 ETH')).toBeVisible();
  await expect(app.getButton('Review send')).toBeDisabled();
});

test('a send with the mailed code is confirmed and debits amount and fee', async ({
  app,
  page,
  server,
}) => {
  const user = await startSend(app);
  await enterSendCode(app, await waitForMailedCode(server, user.email));
  await expect(app.getText('of 3 confirmations')).toBeVisible();

  await server.advanceClock(31);
  await expect(app.getText('You sent 0.025 BTC')).toBeVisible();
  await app.getButton('Done').click();
  await expect(page.getByTestId('holding-BTC')).toContainText('0.07495 BTC');
});

test('a wrong code shows the attempts left', async ({ app, server }) => {
  const user = await startSend(app);
  const code = await waitForMailedCode(server, user.email);
  await enterSendCode(app, code === '000000' ? '111111' : '000000');

  await expect(app.getText('You have 4 attempts left')).toBeVisible();
});

test('a send that awaits its code can be cancelled from Activity', async ({ app, server }) => {
  const user = await startSend(app);
  await app.getButton('Back').click();
  await app.getButton('Activity').click();
  await app.getButton(/^Sending Bitcoin/).click();
  await app.getButton('Cancel send').click();
  await app.getButton('Yes, cancel it').click();

  await expect(app.getText('Send cancelled')).toBeVisible();
  expect(await server.request('GET', '/balances', { user })).toMatchObject({
    items: [{ symbol: 'BTC', available: expect.stringMatching(/^0\.10*$/) }],
  });
});

test('a send to another Sterna user is instant and free', async ({ app, server }) => {
  const user = await startSend(app, await getDepositAddress(server, await server.createUser()));
  await enterSendCode(app, await waitForMailedCode(server, user.email));

  await expect(app.getText('It arrived at once')).toBeVisible();
  await expect(app.getText(/^Free$/)).toBeVisible();
});

test('a scanned payment request fills the form', async ({ app }) => {
  await app.openAsNewUser({ balances: { BTC: '0.1' } });
  await app.navigate('Tabs', { screen: 'Wallet' });
  await app.getButton('Scan QR code').click();
  await app.setDevice({ scannedText: `bitcoin:${BITCOIN_ADDRESS}?amount=0.02` });

  await expect(app.getField('Address')).toHaveValue(BITCOIN_ADDRESS);
  await expect(app.getField('Amount')).toHaveValue('0.02');
});

test('a pasted token request switches the coin', async ({ app }) => {
  await openSend(app, { ETH: '1', USDT: '100' });
  await chooseNetwork(app, 'Ethereum');
  await app.setDevice({
    clipboardText: `ethereum:${USDT_CONTRACT}@1/transfer?address=${EVM_ADDRESS}&uint256=2500000`,
  });
  await app.getButton('Paste').click();

  await expect(app.getText('Send Tether')).toBeVisible();
  await expect(app.getField('Amount')).toHaveValue('2.5');
});

test('a payment request for another network switches the network', async ({ app }) => {
  await openSend(app, { USDT: '100' });
  await chooseNetwork(app, 'Tron');
  await app.getField('Address').fill(`ethereum:${EVM_ADDRESS}@137`);

  await expect(app.getButton(/^Polygon network/)).toBeVisible();
  await expect(app.getText('Send Tether')).toBeVisible();
});

test('a payment request is read before a network is chosen', async ({ app }) => {
  await openSend(app, { ETH: '1', BTC: '0.1' });
  await app.getField('Address').fill(`bitcoin:${BITCOIN_ADDRESS}?amount=0.02`);

  await expect(app.getText('Send Bitcoin')).toBeVisible();
  await expect(app.getField('Amount')).toHaveValue('0.02');
});

test('a payment request that switches the coin clears the typed amount', async ({ app }) => {
  await openSend(app, { ETH: '1', BTC: '1' });
  await app.getField('Amount').fill('0.5');
  await app.getField('Address').fill(`bitcoin:${BITCOIN_ADDRESS}`);

  await expect(app.getText('Send Bitcoin')).toBeVisible();
  await expect(app.getField('Amount')).toHaveValue('');
});

test('a bare address selects no network', async ({ app, page }) => {
  await openSend(app, { ETH: '1' });
  const parsing = page.waitForResponse(
    (response) =>
      response.url().endsWith('/addresses/parse') && response.request().method() === 'POST',
  );
  await app.getField('Address').fill(EVM_ADDRESS);
  await (await parsing).finished();
  await app.getField('Amount').fill('0.5');

  await expect(app.getButton(/^Choose a network/)).toBeVisible();
});

test('a QR code that is no payment request gets an error', async ({ app }) => {
  await openSend(app);
  await app.getButton('Scan QR code').click();
  await app.setDevice({ scannedText: 'https://example.com/menu' });

  await expect(app.getText('isn’t a valid payment request')).toBeVisible();
});

test('a denied camera falls back to the form, which keeps its input', async ({ app }) => {
  await openSend(app);
  await app.setDevice({ cameraPermission: 'denied' });
  await app.getField('Amount').fill('0.01');
  await app.getButton('Scan QR code').click();
  await expect(app.getText('The camera is off for Sterna')).toBeVisible();

  await app.getButton('Enter address instead').click();
  await app.getField('Address').fill(` ${BITCOIN_ADDRESS}\n`);
  await expect(app.getButton('Review send')).toBeEnabled();
});

test('a destination tag that is no number is refused under its field', async ({ app }) => {
  await openSend(app, { XRP: '100' });
  await fillSendForm(app, 'rHb9CJAWyB4rj91VRWn96DkukG4bwdtyTh', '10');
  await app.getField('Destination tag').fill('abc');

  await expect(app.getText('A destination tag is a whole number')).toBeVisible();
});

test('a look-alike address needs an acknowledgement', async ({ app, page, server }) => {
  const user = await openSend(app, { ETH: '1' });
  await saveAddress(server, user, { label: 'Savings', network: 'ethereum', address: EVM_ADDRESS });
  await chooseNetwork(app, 'Ethereum');
  await fillSendForm(app, LOOKALIKE_EVM_ADDRESS, '0.5');
  await app.getButton('Review send').click();
  await expect(app.getButton('Continue')).toBeDisabled();

  await page.getByRole('checkbox').click();
  await expect(app.getButton('Continue')).toBeEnabled();
});

test('an unconfirmed e-mail blocks Send', async ({ app }) => {
  await app.openAsNewUser({ balances: { BTC: '0.1' }, emailConfirmed: false });
  await app.getButton('Send').click();

  await expect(app.getText('Confirm your e-mail first')).toBeVisible();
});

test('sending the whole balance reaches the code entry', async ({ app }) => {
  await app.openAsNewUser({ balances: { BTC: '0.1' } });
  await app.getButton('Send').click();
  await app.getField('Address').fill(BITCOIN_ADDRESS);
  await app.getButton('Max').click();
  await submitSendForm(app);

  await expect(app.getText(/^0\.09995.BTC$/)).toBeVisible();
});

test('the allowlist refuses an unsaved address and offers to save it', async ({ app, server }) => {
  const user = await openSend(app);
  await server.request('PUT', '/me/allowlist', { body: { enabled: true }, user });
  await app.getField('Address').fill(BITCOIN_ADDRESS);
  await app.getButton('Save address').click();

  await expect(app.getText('New address')).toBeVisible();
  await expect(app.getField('Address')).toHaveValue(BITCOIN_ADDRESS);
});

test('a password change pauses Send', async ({ app, server }) => {
  const user = await server.createUser({ balances: { BTC: '0.1' } });
  const body = { currentPassword: user.password, newPassword: 'another long passphrase' };
  await server.request('POST', '/auth/password', { body, user });
  await app.openAs({ email: user.email, password: body.newPassword });
  await app.getButton('Send').click();

  await expect(app.getText('Sending is paused')).toBeVisible();
});

test('with two-factor authentication the code comes from the authenticator app', async ({
  app,
  server,
}) => {
  const user = await server.createUser({ balances: { BTC: '0.1' } });
  const { secret } = await enableTwoFactor(server, user);
  await app.openAs(user, await createTotpCode(server, secret));
  await app.getButton('Send').click();
  await fillSendForm(app, BITCOIN_ADDRESS, '0.025');
  await submitSendForm(app);
  await expect(app.getText('from your authenticator app')).toBeVisible();

  await enterSendCode(app, await createTotpCode(server, secret));
  await expect(app.getText('Sending 0.025 BTC')).toBeVisible();
});

test('leaving a filled form asks first', async ({ app }) => {
  await openSend(app);
  await app.getField('Amount').fill('0.01');
  await app.getButton('Back').click();
  await app.getButton('Keep going').click();

  await expect(app.getField('Amount')).toHaveValue('0.01');
});

test('an address that is saved for another network is not named', async ({ app, server }) => {
  const user = await server.createUser({ balances: { ETH: '1' } });
  await saveAddress(server, user, { label: 'Savings', network: 'ethereum', address: EVM_ADDRESS });
  await app.openAs(user);
  await app.navigate('Send');
  await chooseNetwork(app, 'Ethereum');
  await fillSendForm(app, EVM_ADDRESS, '0.5');
  await expect(app.getText('Saved as “Savings”')).toBeVisible();

  await app.getButton(/^Ethereum network/).click();
  await app.getRadio(/^Base/).click();
  await app.getButton('Review send').click();

  await expect(app.getButton('Continue')).toBeVisible();
  await expect(app.getText('Saved as')).toHaveCount(0);
});

test('the code boxes need no scrolling on a small phone', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await startSend(app);

  await expect(app.getField('One-time code')).toBeInViewport({ ratio: 1 });
});

test('a new code can be requested after a minute', async ({ app, page, server }) => {
  await page.clock.install();
  await startSend(app);
  await server.advanceClock(61);
  await page.clock.fastForward(61_000);

  await app.getButton('Send a new code').click();

  await expect(app.getText('We sent you a new code.')).toBeVisible();
});

test('the recipient can be saved from the status screen', async ({ app, server }) => {
  const user = await startSend(app);
  await enterSendCode(app, await waitForMailedCode(server, user.email));
  await app.getButton('Save address').click();

  await expect(app.getField('Address')).toHaveValue(BITCOIN_ADDRESS);
});
