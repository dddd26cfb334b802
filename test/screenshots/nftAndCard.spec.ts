import { expect, SEEDED_HOLDER, test } from '../harness';
import { getNftTiles, openMarketplace } from '../harness/nftFlows';

test('NFT marketplace', async ({ app, page }) => {
  await app.openAsNewUser({ balances: { ETH: '5', SOL: '20', USDT: '900' } });
  await openMarketplace(app);
  await expect(getNftTiles(page).nth(3).locator('img')).toBeAttached();
  await app.captureScreenshots('nfts');

  await getNftTiles(page).first().click();
  await expect(app.getText('Sold by Sterna')).toBeVisible();
  await app.captureScreenshots('nft-detail');

  await app.getButton(/^Buy for/).click();
  await expect(app.getButton(/^Pay /)).toBeInViewport();
  await app.captureScreenshots('nft-purchase');

  await app.getButton(/^Pay /).click();
  await expect(app.getButton('Done')).toBeInViewport();
  await app.captureScreenshots('nft-bought');
});

test('own NFTs', async ({ app, page }) => {
  await app.openAs(SEEDED_HOLDER);
  await openMarketplace(app);
  await page.getByRole('tab', { name: 'My NFTs' }).click();
  await expect(app.getButton(/^Halo/).locator('img')).toBeAttached();
  await app.captureScreenshots('nfts-owned');

  await app.getButton(/^Undertow/).click();
  await app.getText('You bought it').scrollIntoViewIfNeeded();
  await app.captureScreenshots('nft-detail-owned');

  await app.getButton('Change price').click();
  await expect(app.getButton('Save price')).toBeVisible();
  await app.captureScreenshots('nft-listing');
});

test('card application', async ({ app }) => {
  await app.openAsNewUser({ balances: { USDT: '250' } });
  await app.getButton('Card').click();
  await expect(app.getButton('Apply for the card')).toBeVisible();
  await app.captureScreenshots('card-application');

  await app.getButton('Apply for the card').click();
  await expect(app.getText('Your application is being reviewed')).toBeVisible();
  await app.captureScreenshots('card-pending');
});

test('issued card', async ({ app, page }) => {
  await app.openAs(SEEDED_HOLDER);
  await app.getButton('Card').click();
  await expect(app.getText('Corner Coffee')).toBeVisible();
  await app.captureScreenshots('card');

  await app.getButton('Freeze').click();
  await expect(app.getButton('Unfreeze')).toBeVisible();
  await app.captureScreenshots('card-frozen');
  await app.getButton('Unfreeze').click();

  await app.getButton('See all').click();
  await expect(app.getText('Harbour Cinema')).toBeVisible();
  await app.captureScreenshots('card-spends');

  await app.getButton('Back').click();
  await app.getButton('Details').click();
  await expect(page.frameLocator('iframe').getByText('Security code')).toBeVisible();
  await app.captureScreenshots('card-details');
});
