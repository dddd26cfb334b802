import type { Route } from '@playwright/test';
import { expect, SEEDED_HOLDER, test } from '../harness';
import { captureWhenShown } from '../harness/captureWhenShown';
import { createNftOwner, getNftTiles, listNftInEther, openMarketplace } from '../harness/nftFlows';
import { expireAuthentication } from '../harness/securityFlows';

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

  await app.getButton('Delist').click();
  await captureWhenShown(app, 'Remove this listing?', 'nft-delist');
  await app.getButton('Cancel').click();

  await app.getButton('Change price').click();
  await expect(app.getButton('Save price')).toBeVisible();
  await app.captureScreenshots('nft-listing');
});

test('NFT search and empty lists', async ({ app, page }) => {
  await app.openAsNewUser();
  await openMarketplace(app);
  await app.getButton('Sort by').click();
  await captureWhenShown(app, 'Lowest price', 'nfts-sort');
  await app.getRadio('Lowest price').click();

  await app.getButton('Search NFTs').click();
  await page.getByPlaceholder('Title or collection').fill('zebra');
  await captureWhenShown(app, 'No NFTs match', 'nfts-no-matches');

  await page.getByRole('tab', { name: 'My NFTs' }).click();
  await captureWhenShown(app, 'No NFTs yet', 'nfts-owned-empty');
});

test('NFT purchase without funds, and offline', async ({ app, page, context }) => {
  await app.openAsNewUser();
  await openMarketplace(app);
  await getNftTiles(page).first().click();
  await app.getButton(/^Buy for/).click();
  await captureWhenShown(app, 'You need', 'nft-purchase-shortfall');
  await app.getButton('Cancel').click();

  await context.setOffline(true);
  await captureWhenShown(app, 'You’re offline', 'nft-detail-offline');
});

test('NFT before verification', async ({ app, page }) => {
  await app.openAsNewUser({ kycStatus: 'none' });
  await openMarketplace(app);
  await getNftTiles(page).first().click();
  await captureWhenShown(app, 'Sale history', 'nft-detail-locked');
});

test('NFTs while loading, and after an error', async ({ app, page }) => {
  await app.openAsNewUser();
  const request = new Promise<Route>((resolve) => void page.route('**/nft?*', resolve));
  await app.getButton('NFTs').click();
  const route = await request;
  await app.captureScreenshots('nfts-loading');

  await page.route('**/nft?*', (retry) => retry.fulfill({ status: 500 }));
  await route.fulfill({ status: 500 });
  await captureWhenShown(app, 'We couldn’t load the NFTs.', 'nfts-error');
});

test('password before buying from another user', async ({ app, server }) => {
  const { owner, nft } = await createNftOwner(server);
  await listNftInEther(server, owner, nft, '0.5');
  await app.openAsNewUser({ balances: { ETH: '1' } });
  await expireAuthentication(app, server);
  await app.navigate('NftDetail', { id: nft.id });
  await app.getButton('Buy for 0.5 ETH').click();
  await app.getButton('Pay 0.5 ETH').click();
  await expect(app.getField('Password')).toBeInViewport();
  await app.captureScreenshots('nft-reauthentication');
});
