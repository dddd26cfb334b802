import { expect, SEEDED_HOLDER, test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { failRequests, stallRequests } from '../harness/requestFaults';
import { switchToPro } from '../harness/tradeFlows';

const HISTORY_URL = /\/markets\/\w+\/history/;

test('asset detail', async ({ app, context }) => {
  await app.openAs(SEEDED_HOLDER);
  await app.navigate('AssetDetail', { symbol: 'BTC' });
  await expect(app.getField('Bitcoin price chart')).toBeVisible();
  await app.captureScreenshots('asset-detail');

  await context.setOffline(true);
  await captureWhenShown(app, 'You’re offline', 'asset-detail-offline');
});

test('asset detail of a coin with a small price, in Pro mode', async ({ app }) => {
  await app.openAsNewUser();
  await switchToPro(app);
  await app.navigate('AssetDetail', { symbol: 'SATS' });
  await app.getRadio('1Y').click();
  await captureWhenShown(app, 'past year', 'asset-detail-pro');
});

test('asset detail while the chart loads', async ({ app, page }) => {
  await stallRequests(page, HISTORY_URL);
  await app.openAsNewUser();
  await app.navigate('AssetDetail', { symbol: 'ETH' });
  await captureWhenShown(app, '24h range', 'asset-detail-loading');
});

test('asset detail whose chart failed to load', async ({ app, page }) => {
  await failRequests(page, HISTORY_URL);
  await app.openAsNewUser();
  await app.navigate('AssetDetail', { symbol: 'ETH' });
  await captureWhenShown(app, 'Try again', 'asset-detail-error');
});

test('asset detail of a halted coin', async ({ app, server }) => {
  const admin = await server.createUser({ role: 'admin' });
  await server.request('POST', '/admin/assets/ICP/halt', { user: admin });
  await app.openAsNewUser();
  await app.navigate('AssetDetail', { symbol: 'ICP' });
  await captureWhenShown(app, 'is paused', 'asset-detail-halted');
  await server.request('POST', '/admin/assets/ICP/resume', { user: admin });
});

test('asset detail of an unknown coin', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('AssetDetail', { symbol: 'UNKNOWN' });
  await captureWhenShown(app, 'This coin isn’t on Sterna', 'asset-detail-unknown');
});
