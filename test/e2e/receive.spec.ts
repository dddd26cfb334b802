import { expect, test } from '../harness';
import {
  chooseNetwork,
  createDeposit,
  getDepositAddress,
  pauseBitcoinNetwork,
  readQrCode,
} from '../harness/transferFlows';

const QR_CODE_LABEL = 'QR code of your address';

for (const colorScheme of ['dark', 'light'] as const) {
  test(`the QR code decodes to the shown address in the ${colorScheme} theme`, async ({
    app,
    page,
    server,
  }) => {
    await page.emulateMedia({ colorScheme });
    const user = await app.openAsNewUser();
    await app.getButton('Receive').click();

    const shownAddress = (await page.getByTestId('deposit-address').innerText()).replace(/\s/g, '');
    expect(await readQrCode(app.getField(QR_CODE_LABEL))).toBe(shownAddress);
    expect(shownAddress).toBe(await getDepositAddress(server, user));
  });
}

test('Copy puts the address on the clipboard without spaces', async ({ app, page, server }) => {
  const user = await app.openAsNewUser();
  await app.navigate('Receive');
  await app.getButton('Copy').click();

  await expect
    .poll(() => page.evaluate(() => window.sternaDevice.clipboardText))
    .toBe(await getDepositAddress(server, user));
});

test('a shared XRP address includes its tag', async ({ app, page }) => {
  await app.openAsNewUser();
  await app.navigate('Receive', { symbol: 'XRP' });
  await app.getButton('Share').click();

  await expect
    .poll(() => page.evaluate(() => window.sternaDevice.sharedTexts[0]))
    .toMatch(/\nr\w+\nRequired memo or tag: \d+$/);
});

test('a coin with several networks shows an address only after a choice', async ({ app }) => {
  await app.openAsNewUser();
  await app.navigate('Receive', { symbol: 'USDT' });
  await expect(app.getText('Choose a network to see your address')).toBeVisible();

  await chooseNetwork(app, 'Tron');
  await expect(app.getText('Send only USDT on the Tron network')).toBeVisible();
});

test('a deposit shows its progress', async ({ app, server }) => {
  const user = await app.openAsNewUser();
  await app.navigate('Receive');
  const setConfirmations = await createDeposit(server, user, '0.25');
  await setConfirmations(1);
  await expect(app.getText('1 of 3 confirmations')).toBeVisible();

  await setConfirmations(2);

  await expect(app.getText('2 of 3 confirmations')).toBeVisible();
});

test('a deposit is credited at the third confirmation', async ({ app, page, server }) => {
  const user = await app.openAsNewUser();
  await app.navigate('Receive');
  const setConfirmations = await createDeposit(server, user, '0.25');
  await setConfirmations(2);
  await expect(app.getText('2 of 3 confirmations')).toBeVisible();
  await expect(page.getByTestId('holding-BTC')).toHaveCount(0);

  await setConfirmations(3);
  await expect(app.getText('You received 0.25 BTC')).toBeVisible();
  await expect(page.getByTestId('holding-BTC')).toContainText('0.25 BTC');
});

test('a paused network shows no address', async ({ app, page }) => {
  await pauseBitcoinNetwork(page);
  await app.openAsNewUser();
  await app.navigate('Receive');

  await expect(app.getText('Bitcoin deposits are paused')).toBeVisible();
  await expect(app.getField(QR_CODE_LABEL)).toHaveCount(0);
});
