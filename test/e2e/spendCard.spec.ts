import { expect, test } from '../harness';
import { CARD_REVIEW_SECONDS, createCardholder, payByCard } from '../harness/spendCardFlows';

test('a user in a country without the card sees no Card entry', async ({ app }) => {
  await app.openAsNewUser({ country: 'VN', balances: { USDT: '100' } });

  await expect(app.getButton(/^Buy$/)).toBeEnabled();
  await expect(app.getButton('NFTs')).toBeVisible();
  await expect(app.getButton('Card')).toHaveCount(0);
});

test('a link to the card explains that the country has none', async ({ app }) => {
  await app.openAsNewUser({ country: 'VN' });

  await app.open('card');

  await expect(app.getText('Not available in your country')).toBeVisible();
});

test('a user applies, pays, freezes the card, and is declined', async ({ app, page, server }) => {
  await server.setPrice('USDT', '1');
  const user = await app.openAsNewUser({ balances: { USDT: '100' } });
  await app.getButton('Card').click();

  await app.getButton('Apply for the card').click();
  await expect(app.getText('Your application is being reviewed')).toBeVisible();
  await server.advanceClock(CARD_REVIEW_SECONDS);
  await expect(app.getText('No payments yet')).toBeVisible();

  await payByCard(server, user, 'Corner Coffee', '4.80');
  await expect(page.getByTestId('card-spend').first()).toContainText('4.8 USDT');

  await app.getButton('Freeze').click();
  await expect(app.getButton('Unfreeze')).toBeVisible();
  await payByCard(server, user, 'Fresh Market', '20');
  await expect(page.getByTestId('card-spend').first()).toContainText('Declined · card frozen');
  await expect(app.getButton(/^Pays with USDT/)).toContainText('$95.20 available');
});

test('the next payment uses the chosen funding coin', async ({ app, page, server }) => {
  const user = await createCardholder(server);
  await app.openAs(user);
  await app.getButton('Card').click();

  await app.getButton(/^Pays with USDT/).click();
  await app.getRadio(/^Bitcoin/).click();
  await expect(app.getButton(/^Pays with BTC/)).toBeVisible();
  await payByCard(server, user, 'City Rail', '18');

  await expect(page.getByTestId('card-spend')).toContainText('Declined · not enough BTC');
});

test('the card number is shown on the page of the issuer', async ({ app, page, server }) => {
  const user = await createCardholder(server);
  const { card } = await server.request<{ card: { last4: string } }>('GET', '/card', { user });
  await app.openAs(user);
  await app.getButton('Card').click();

  await app.getButton('Details').click();

  await expect(page.frameLocator('iframe').getByText(`4000 0099 0000 ${card.last4}`)).toBeVisible();
});

test('an unverified user cannot apply', async ({ app }) => {
  await app.openAsNewUser({ kycStatus: 'none' });

  await app.getButton('Card').click();

  await expect(app.getButton('Apply for the card')).toBeDisabled();
});
