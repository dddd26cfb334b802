import { expect, test } from '../harness';

test('reserves and protection fund', async ({ app, server }) => {
  const user = await server.createUser({ balances: { BTC: '0.1142', ETH: '0.85', USD: '2500' } });
  await server.advanceClock(24 * 60 * 60);
  await app.openAs(user);
  await app.navigate('ProtectionFund');
  await expect(app.getText('Share of fees').first()).toBeVisible();
  await app.captureScreenshots('protection-fund');

  await app.getButton(/^Proof of reserves/).click();
  await expect(app.getButton('Verify my balance')).toBeVisible();
  await app.captureScreenshots('reserves');

  await app.getButton('Verify my balance').click();
  await expect(app.getButton('Done')).toBeInViewport();
  await app.captureScreenshots('reserves-verified');
});
