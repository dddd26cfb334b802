import { type AppPage, type DevServer, expect, test } from '../harness';
import { BITCOIN_ADDRESS, saveAddress } from '../harness/transferFlows';

async function openSavedAddress(app: AppPage, server: DevServer) {
  const user = await app.openAsNewUser();
  await saveAddress(server, user, {
    label: 'Savings',
    network: 'bitcoin',
    address: BITCOIN_ADDRESS,
  });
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

test('leaving an unsaved address asks first', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('SaveAddress');
  await app.getField('Name').fill('Savings');
  await app.getButton('Back').click();

  await expect(app.getText('What you entered will be lost.')).toBeVisible();
});

test('a saved address’s tag is not kept for another recipient', async ({ app, server }) => {
  const user = await app.openAsNewUser({ balances: { XRP: '100' } });
  const address = 'rHb9CJAWyB4rj91VRWn96DkukG4bwdtyTh';
  await saveAddress(server, user, { label: 'Exchange', network: 'xrp', address, memo: '123' });
  await app.navigate('Send', { symbol: 'XRP' });
  await app.getButton('Address book').click();
  await app.getRadio(/^Exchange/).click();
  await expect(app.getField('Destination tag')).toHaveValue('123');

  await app.getField('Address').fill('rPT1Sjq2YGrBMTttX4GZHjKu9dyfzbpAYe');

  await expect(app.getField('Destination tag')).toHaveValue('');
});
