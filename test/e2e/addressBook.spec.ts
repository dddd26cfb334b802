import { type AppPage, type DevServer, expect, test } from '../harness';
import { BITCOIN_ADDRESS } from '../harness/transferFlows';

async function openSavedAddress(app: AppPage, server: DevServer) {
  const user = await app.openAsNewUser();
  const body = { label: 'Savings', network: 'bitcoin', address: BITCOIN_ADDRESS };
  await server.request('POST', '/address-book', { body, user });
  await app.navigate('AddressBook');
  await app.getButton(/^Savings/).click();
}

test('a saved address fills the Send form', async ({ app }) => {
  await app.openAsNewUser({ balances: { BTC: '0.1' } });
  await app.navigate('SaveAddress');
  await app.getField('Address').fill(BITCOIN_ADDRESS);
  await app.getField('Name').fill('Savings');
  await app.getButton('Save address').click();

  await app.getButton('Send').click();
  await app.getButton('Address book').click();
  await app.getRadio(/^Savings/).click();
  await expect(app.getField('Address')).toHaveValue(BITCOIN_ADDRESS);
});

test('a saved address can be renamed', async ({ app, server }) => {
  await openSavedAddress(app, server);
  await app.getField('Name').fill('Hardware wallet');
  await app.getButton('Save name').click();

  await expect(app.getButton(/^Hardware wallet/)).toBeVisible();
});

test('a saved address can be removed', async ({ app, server }) => {
  await openSavedAddress(app, server);
  await app.getButton('Remove address').click();
  await app.getButton('Remove').click();

  await expect(app.getText('No saved addresses')).toBeVisible();
});
