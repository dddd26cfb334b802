import { type AppPage, type DevServer, expect, type TestUser, test } from '../harness';
import { submitCardForm } from '../harness/cardFlows';
import { createNftOwner, listNftInEther } from '../harness/nftFlows';
import { createTotpCode, enableTwoFactor, expireAuthentication } from '../harness/securityFlows';

async function openCardPrompt(app: AppPage, server: DevServer): Promise<void> {
  await expireAuthentication(app, server);
  await app.navigate('PaymentMethods');
  await app.getButton('Add a card').click();
}

async function submitPassword(app: AppPage, { password }: Pick<TestUser, 'password'>) {
  await app.getField('Password').fill(password);
  await app.getButton('Continue').click();
}

test('a card is added after the password', async ({ app, page, server }) => {
  const user = await app.openAsNewUser();
  await openCardPrompt(app, server);

  await submitPassword(app, user);
  await expect(page.getByRole('dialog')).toBeHidden();
  await submitCardForm(page);

  await expect(app.getButton(/^Visa •••• 4242/)).toBeVisible();
});

test('the prompt takes the second factor when it is on', async ({ app, page, server }) => {
  const user = await server.createUser();
  const { secret } = await enableTwoFactor(server, user);
  await app.openAs(user, await createTotpCode(server, secret));
  await openCardPrompt(app, server);

  await app.getField('Authenticator code').fill(await createTotpCode(server, secret));
  await submitPassword(app, user);

  await expect(page.frameLocator('iframe').getByLabel('Card number')).toBeVisible();
});

test('the prompt names a wrong password', async ({ app, server }) => {
  await app.openAsNewUser();
  await openCardPrompt(app, server);

  await submitPassword(app, { password: 'wrong password' });

  await expect(app.getText('That password isn’t right.')).toBeVisible();
});

test('a dismissed prompt can be opened again', async ({ app, page, server }) => {
  await app.openAsNewUser();
  await openCardPrompt(app, server);
  await app.getButton('Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.getButton('Try again').click();

  await expect(app.getField('Password')).toBeVisible();
});

test('the next prompt does not hold the earlier password', async ({ app, page, server }) => {
  const user = await app.openAsNewUser();
  await expireAuthentication(app, server);
  await app.navigate('AddCard');
  await submitPassword(app, user);
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.getButton('Back').click();

  await openCardPrompt(app, server);

  await expect(app.getField('Password')).toBeEmpty();
});

test('another user’s NFT is bought after the password', async ({ app, server }) => {
  const { owner, nft } = await createNftOwner(server);
  await listNftInEther(server, owner, nft, '0.5');
  const buyer = await app.openAsNewUser({ balances: { ETH: '1' } });
  await expireAuthentication(app, server);
  await app.navigate('NftDetail', { id: nft.id });
  await app.getButton('Buy for 0.5 ETH').click();
  await app.getButton('Pay 0.5 ETH').click();

  await submitPassword(app, buyer);

  await app.getButton('Done').click();
  await expect(app.getButton('List for sale')).toBeVisible();
});
