import { test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { createLargeWithdrawal, freezeAccount, rejectWithdrawal } from '../harness/staffWork';

const HOLDER = { balances: { BTC: '0.1142' } };

test('frozen account', async ({ app, server }) => {
  await freezeAccount(server, await app.openAsNewUser(HOLDER));
  await captureWhenShown(app, 'Your account is frozen', 'home-frozen');
  await app.navigate('LiteOrder', { side: 'buy' });
  await captureWhenShown(app, 'Chat with support', 'buy-frozen');
});

test('send with an unconfirmed e-mail address', async ({ app }) => {
  await app.openAsNewUser({ ...HOLDER, emailConfirmed: false });
  await app.navigate('Send');
  await captureWhenShown(app, 'Confirm your e-mail first', 'send-unconfirmed');
});

test('send after a password change', async ({ app, server }) => {
  const user = await server.createUser(HOLDER);
  const body = { currentPassword: user.password, newPassword: 'a new long password' };
  await server.request('POST', '/auth/password', { user, body });
  await app.openAs({ ...user, password: body.newPassword });
  await app.navigate('Send');
  await captureWhenShown(app, 'Sending is paused', 'send-paused');
});

test('send that needs approval', async ({ app, server }) => {
  const { user, transferId } = await createLargeWithdrawal(server);
  await app.openAs(user);
  await app.navigate('Transfer', { id: transferId });
  await captureWhenShown(app, 'Our team checks large sends', 'send-approval');
  await rejectWithdrawal(server, transferId);
  await captureWhenShown(app, 'Support can tell you more', 'send-rejected');
});
