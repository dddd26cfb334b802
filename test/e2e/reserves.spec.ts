import { expect, test } from '../harness';
import { openReservesAfterSnapshot, tamperWithProof } from '../harness/reservesFlows';
import { DAY_SECONDS } from '../harness/savings';

test('the phone verifies the balance against the snapshot', async ({ app, page, server }) => {
  await openReservesAfterSnapshot(app, server, { BTC: '0.12345678', USD: '20' });
  await app.getButton('Verify my balance').click();
  await expect(app.getText('Your balance is included')).toBeVisible();
  await expect(page.getByRole('dialog').getByText('0.12345678')).toBeVisible();
});

test('a tampered proof fails on the phone', async ({ app, page, server }) => {
  await openReservesAfterSnapshot(app, server, { BTC: '0.5' });
  await tamperWithProof(page);
  await app.getButton('Verify my balance').click();
  await expect(app.getText('The proof doesn’t match')).toBeVisible();
});

test('a failed proof leads to support', async ({ app, page, server }) => {
  await openReservesAfterSnapshot(app, server, { BTC: '0.5' });
  await tamperWithProof(page);
  await app.getButton('Verify my balance').click();
  await app.getButton('Chat with support').click();

  await expect(app.getField('Message')).toBeVisible();
});

test('holdings below what users are owed show as a shortfall', async ({ app, server }) => {
  await openReservesAfterSnapshot(app, server, { LTC: '80000000' });
  await expect(app.getText(/Our wallets held less than we owe/)).toBeVisible();
});

test('the protection fund lists its share of the fees', async ({ app, server }) => {
  await server.advanceClock(DAY_SECONDS);
  await app.openAsNewUser();
  await app.navigate('Profile');
  await app.getButton('Protection fund').click();
  await expect(app.getText('Share of fees').first()).toBeVisible();
});
