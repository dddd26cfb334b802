import { type DevServer, expect, type TestUser, test } from '../harness';
import { claimChat, postChatMessage, sendReply } from '../harness/consoleFlows';
import { enableTwoFactor } from '../harness/securityFlows';
import { createLargeWithdrawal, createUnassignedDeposit } from '../harness/staffWork';

async function createCustomer(server: DevServer): Promise<TestUser> {
  const user = await server.createUser({
    card: 'succeeds',
    balances: { USD: '1200', SOL: '14.5' },
  });
  const quote = await server.request<{ id: string }>('POST', '/quotes', {
    user,
    body: { side: 'buy', symbol: 'BTC', fiatAmount: '100', paymentMethodId: user.paymentMethodId },
  });
  await server.request('POST', '/orders', { user, body: { quoteId: quote.id } });
  const asset = { symbol: 'ETH', network: 'ethereum' };
  const { address } = await server.request<{ address: string }>('POST', '/deposit-addresses', {
    user,
    body: asset,
  });
  await server.request('POST', '/dev/deposits', {
    body: { ...asset, address, amount: '0.25', confirmations: 7 },
  });
  return user;
}

test('console sign-in', async ({ staffConsole, server }) => {
  await staffConsole.submitSignIn(await server.createUser({ role: 'agent' }));
  await expect(staffConsole.getField('2-factor code')).toBeVisible();
  await staffConsole.captureScreenshots('sign-in');
});

test('console chats', async ({ staffConsole, server }) => {
  const customer = await createCustomer(server);
  await postChatMessage(server, customer, {
    language: 'en',
    text: 'My ETH deposit hasn’t shown up yet.',
  });
  await postChatMessage(server, await server.createUser(), {
    language: 'tr',
    text: 'Kartım neden reddedildi?',
  });
  await postChatMessage(server, await server.createUser(), {
    language: 'ru',
    text: 'Как включить 2FA?',
  });
  await staffConsole.openAsNewStaff('admin', '/chats');
  await staffConsole.page.getByRole('link', { name: customer.email }).waitFor();
  await staffConsole.captureScreenshots('queue');

  await claimChat(staffConsole, customer);
  await sendReply(
    staffConsole,
    'I can see it. It has 7 of 12 confirmations, so it should arrive in about a minute.',
  );
  await expect(staffConsole.page.getByRole('log')).toContainText('I can see it');
  await staffConsole.captureScreenshots('chat');

  await staffConsole.page.getByRole('link', { name: 'Full account' }).click();
  await staffConsole.getButton('Freeze').click();
  await staffConsole.getField('Reason').fill('The card’s issuer reported it stolen.');
  await staffConsole.captureScreenshots('freeze');
  await staffConsole.submitDialog('Freeze');
  await expect(staffConsole.getRow('Froze an account')).toBeVisible();
  await staffConsole.captureScreenshots('user');
});

test('console 2-factor reset', async ({ staffConsole, server }) => {
  const customer = await createCustomer(server);
  await enableTwoFactor(server, customer);
  await staffConsole.openAsNewStaff('admin', `/users/${customer.userId}`);
  await staffConsole.getButton('Reset 2-factor').click();
  await staffConsole.fillFields({
    Reason: 'Lost phone. Matched the passport on a video call.',
    'Your 2-factor code': await server.getTotpCode(),
  });
  await staffConsole.captureScreenshots('two-factor-reset');

  await staffConsole.submitDialog('Reset 2-factor');
  await expect(staffConsole.getRow('Reset a user’s 2-factor')).toBeVisible();
  await staffConsole.captureScreenshots('two-factor-reset-done');
});

test('console admin pages', async ({ staffConsole, server }) => {
  await server.setPrice('BTC', '67412.08');
  await server.advanceClock(1);
  await createLargeWithdrawal(server);
  await createUnassignedDeposit(server);
  await staffConsole.openAsNewStaff('admin');
  const links = staffConsole.page.getByRole('navigation').getByRole('link');
  await links.first().waitFor();
  for (const link of await links.all()) {
    const name = (await link.getAttribute('href'))?.split('/').at(-1);
    await link.click();
    await expect(link).toHaveAttribute('aria-current', 'page');
    await staffConsole.captureScreenshots(`page-${name}`);
  }
});

test('console reviews and forms', async ({ staffConsole }) => {
  await staffConsole.openAsNewStaff('admin', '/identity');
  await staffConsole.getRow('pending@sterna.test').getByRole('link').click();
  await expect(staffConsole.page.getByRole('img', { name: /Selfie|document/ })).toHaveCount(2);
  await staffConsole.captureScreenshots('identity-review');

  await staffConsole.navigate('Assets');
  await staffConsole.clickRowButton('USDC', 'Edit');
  await staffConsole.captureScreenshots('asset-form');

  await staffConsole.open('/transfers?tab=networks');
  await staffConsole.clickRowButton('Bitcoin', 'Hot wallet');
  await expect(staffConsole.page.getByRole('code')).toBeVisible();
  await staffConsole.captureScreenshots('hot-wallet');

  await staffConsole.open('/nfts');
  await staffConsole.page.getByRole('tab', { name: 'Items' }).click();
  await staffConsole.captureScreenshots('nft-items');

  await staffConsole.open('/fees');
  await staffConsole.clickRowButton('Standard', 'Edit');
  await staffConsole.getField('Taker').fill('5');
  await staffConsole.getButton('Save').click();
  await expect(staffConsole.getText('unusually high')).toBeVisible();
  await staffConsole.captureScreenshots('rate-confirmation');
});
