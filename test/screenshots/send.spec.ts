import { test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { waitForMailedCode } from '../harness/securityFlows';
import {
  BITCOIN_ADDRESS,
  chooseNetwork,
  createSend,
  EVM_ADDRESS,
  enterSendCode,
  fillSendForm,
  LOOKALIKE_EVM_ADDRESS,
  saveAddress,
} from '../harness/transferFlows';

const HOLDER = { balances: { BTC: '0.1142', ETH: '0.85', XRP: '200' } };
const SAVINGS_ADDRESS = { label: 'Savings', network: 'ethereum', address: EVM_ADDRESS };

test('send', async ({ app, server }) => {
  const user = await app.openAsNewUser(HOLDER);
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

test('send with field errors', async ({ app }) => {
  await app.openAsNewUser(HOLDER);
  await app.navigate('Send', { symbol: 'XRP' });
  await fillSendForm(app, BITCOIN_ADDRESS, '300');
  await captureWhenShown(app, 'This address is for', 'send-errors');
});

test('send without coins', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('Send');
  await captureWhenShown(app, 'Nothing to send yet', 'send-no-coins');
});

test('cancelled send', async ({ app, server }) => {
  const { id } = await createSend(server, await app.openAsNewUser(HOLDER), '0.02');
  await app.navigate('Transfer', { id });
  await app.getButton('Cancel send').click();
  await captureWhenShown(app, 'Cancel this send?', 'send-cancel');
  await app.getButton('Yes, cancel it').click();
  await captureWhenShown(app, 'Send cancelled', 'send-cancelled');
});

test('scanner', async ({ app }) => {
  await app.openAsNewUser(HOLDER);
  await app.navigate('Send');
  await app.getButton('Scan QR code').click();
  await captureWhenShown(app, 'Point the camera', 'send-scan');
  await app.getButton('Back').click();
  await app.setDevice({ cameraPermission: 'denied' });
  await app.getButton('Scan QR code').click();
  await captureWhenShown(app, 'The camera is off', 'send-scan-denied');
});

test('look-alike warning', async ({ app, server }) => {
  await saveAddress(server, await app.openAsNewUser(HOLDER), SAVINGS_ADDRESS);
  await app.navigate('Send', { symbol: 'ETH' });
  await chooseNetwork(app, 'Ethereum');
  await app.getButton('Address book').click();
  await captureWhenShown(app, 'Savings', 'send-address-book');
  await app.getRadio(/^Savings/).click();
  await fillSendForm(app, LOOKALIKE_EVM_ADDRESS, '0.5');
  await app.getButton('Review send').click();
  await captureWhenShown(app, 'This may be a scam address', 'send-lookalike');
});

test('address book', async ({ app, server }) => {
  const user = await app.openAsNewUser();
  await app.navigate('AddressBook');
  await captureWhenShown(app, 'No saved addresses', 'address-book-empty');
  await saveAddress(server, user, SAVINGS_ADDRESS);
  await app.getButton('Add an address').click();
  await app.getField('Address').fill(BITCOIN_ADDRESS);
  await app.getField('Name').fill('Hardware wallet');
  await app.captureScreenshots('address-new');
  await app.getButton('Save address').click();
  await captureWhenShown(app, 'Savings', 'address-book');
  await app.getButton(/^Savings/).click();
  await captureWhenShown(app, 'Save name', 'address-edit');
  await app.getButton('Remove address').click();
  await captureWhenShown(app, 'Your past sends to it', 'address-removal');
});
