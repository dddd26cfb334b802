import { test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { openReservesAfterSnapshot, tamperWithProof } from '../harness/reservesFlows';

test('reserves and protection fund', async ({ app, page, server }) => {
  await openReservesAfterSnapshot(app, server, { BTC: '0.1142', ETH: '0.85', USD: '2500' });
  await captureWhenShown(app, 'Verify my balance', 'reserves');
  await app.getButton('Verify my balance').click();
  await captureWhenShown(app, 'Your balance is included', 'reserves-verified');
  await app.getButton('Done').click();
  await tamperWithProof(page);
  await app.getButton('Verify my balance').click();
  await captureWhenShown(app, 'The proof doesn’t match', 'reserves-invalid');
  await app.getButton('Done').click();

  await app.navigate('ProtectionFund');
  await captureWhenShown(app, 'Share of fees', 'protection-fund');
  await app.getText('Share of fees').first().scrollIntoViewIfNeeded();
  await app.captureScreenshots('protection-fund-history');
});

test('reserves with a shortfall', async ({ app, server }) => {
  await openReservesAfterSnapshot(app, server, { LTC: '50000000' });
  await captureWhenShown(app, 'held less than we owe', 'reserves-shortfall');
});
