import { test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';

test('price alerts', async ({ app, server }) => {
  await server.setPrice('BTC', '67412.08');
  const user = await server.createUser();
  for (const [symbol, direction, target] of [
    ['ETH', 'above', '9000'],
    ['BTC', 'below', '62500'],
    ['BTC', 'above', '70000'],
  ]) {
    await server.request('POST', '/alerts', { user, body: { symbol, direction, target } });
  }
  for (const price of ['62000', '67412.08']) await server.setPrice('BTC', price);
  await app.openAs(user);

  await app.navigate('Alerts');
  await captureWhenShown(app, 'Above $70,000', 'alerts');
  await app.navigate('AssetDetail', { symbol: 'BTC' });
  await app.getButton('Set an alert for Bitcoin').click();
  await captureWhenShown(app, 'Bitcoin is at', 'alert-sheet');
  await app.getButton(/^Delete alert: BTC above/).click();
  await captureWhenShown(app, 'Delete this alert?', 'alert-delete');
});

test('a first alert', async ({ app, context }) => {
  await app.openAsNewUser();
  await app.navigate('Alerts');
  await captureWhenShown(app, 'No alerts yet', 'alerts-empty');
  await app.setDevice({ notificationPermission: 'denied' });
  await app.getButton('New alert').click();
  await app.getRadio(/^Dogecoin/).click();
  await app.getButton('Set alert').click();
  await captureWhenShown(app, 'Enter a price.', 'alert-sheet-error');
  await context.setOffline(true);
  await captureWhenShown(app, 'We don’t have a current price', 'alert-sheet-offline');
});
