import { expect, test } from '../harness';
import { AppPage } from '../harness/AppPage';
import {
  createNftOwner,
  getNftTiles,
  listNftInEther,
  listTileLabels,
  openMarketplace,
} from '../harness/nftFlows';

test('an owner lists an NFT, a second user buys it, and the owner is paid', async ({
  app,
  page,
  browser,
  server,
}) => {
  const { owner, nft } = await createNftOwner(server);
  await app.openAs(owner);
  await openMarketplace(app);
  await page.getByRole('tab', { name: 'My NFTs' }).click();
  await app.getButton(`${nft.title}, Tessera, Not listed`).click();
  await app.getButton('List for sale').click();
  await app.getButton(/^Get paid in/).click();
  await app.getRadio(/^Ethereum ETH/).click();
  await app.getField('Price').fill('0,5');
  await expect(page.getByTestId('listing-fee')).toContainText('0.01 ETH');
  await expect(page.getByTestId('listing-proceeds')).toContainText('0.49 ETH');
  await app.getButton('List NFT').click();
  await expect(app.getButton('Delist')).toBeVisible();

  const buyerPage = await browser.newPage();
  const buyerApp = new AppPage(buyerPage, server);
  await buyerApp.openAsNewUser({ balances: { ETH: '1' } });
  await openMarketplace(buyerApp);
  await buyerApp.getButton(`${nft.title}, Tessera, 0.5 ETH`).click();
  await buyerApp.getButton('Buy for 0.5 ETH').click();
  await buyerApp.getButton('Pay 0.5 ETH').click();
  await expect(buyerApp.getText(`${nft.title} is now in My NFTs.`)).toBeVisible();
  await buyerPage.close();

  await expect(app.getText(/^You sold it$/)).toBeVisible();
  await app.navigate('Tabs', { screen: 'Home' });
  await expect(page.getByTestId('holding-ETH').filter({ visible: true })).toContainText('0.49 ETH');
});

test('a price that changes during the confirmation is not paid', async ({ app, server }) => {
  const { owner, nft } = await createNftOwner(server);
  await listNftInEther(server, owner, nft, '0.5');
  await app.openAsNewUser({ balances: { ETH: '1' } });
  await app.navigate('NftDetail', { id: nft.id });
  await app.getButton('Buy for 0.5 ETH').click();

  await listNftInEther(server, owner, nft, '0.9');
  await app.getButton('Pay 0.5 ETH').click();

  await expect(app.getText('The seller changed the price to 0.9 ETH')).toBeVisible();
  await expect(app.getButton('Buy for 0.9 ETH')).toBeEnabled();
});

test('a buyer without enough coins is told how much is missing', async ({ app, server }) => {
  const { owner, nft } = await createNftOwner(server);
  await listNftInEther(server, owner, nft, '0.5');
  await app.openAsNewUser({ balances: { ETH: '0.2' } });
  await app.navigate('NftDetail', { id: nft.id });

  await app.getButton('Buy for 0.5 ETH').click();

  await expect(app.getText('You need 0.3 ETH more to buy this NFT.')).toBeVisible();
  await expect(app.getButton('Buy ETH')).toBeEnabled();
});

test('an owner changes the price of a listing', async ({ app, page, server }) => {
  const { owner, nft } = await createNftOwner(server);
  await listNftInEther(server, owner, nft, '0.5');
  await app.openAs(owner);
  await app.navigate('NftDetail', { id: nft.id });

  await app.getButton('Change price').click();
  await app.getField('Price').fill('0.75');
  await app.getButton('Save price').click();
  await expect(page.getByTestId('nft-price')).toContainText('0.75 ETH');
});

test('an owner removes a listing', async ({ app, page, server }) => {
  const { owner, nft } = await createNftOwner(server);
  await listNftInEther(server, owner, nft, '0.5');
  await app.openAs(owner);
  await app.navigate('NftDetail', { id: nft.id });

  await app.getButton('Delist').click();
  await app.getButton('Remove listing').click();
  await expect(page.getByTestId('nft-price')).toContainText('Not listed');
});

test('an unverified user can search but not buy', async ({ app, page }) => {
  await app.openAsNewUser({ kycStatus: 'none' });
  await openMarketplace(app);

  await app.getButton('Search NFTs').click();
  await app.getField('Title or collection').fill('CAPTAIN ');

  await expect(getNftTiles(page)).toHaveCount(1);
  await app.getButton(/^The Captain/).click();
  await expect(app.getButton(/^Buy for/)).toBeDisabled();
});

test('a collection is sorted by price', async ({ app, page }) => {
  await app.openAsNewUser();
  await openMarketplace(app);

  await app.getRadio('Orbits').click();
  await app.getButton('Sort by').click();
  await app.getRadio('Highest price').click();

  await expect
    .poll(async () => (await listTileLabels(page)).slice(0, 2))
    .toEqual([
      expect.stringMatching(/^Saffron, Orbits/),
      expect.stringMatching(/^Rose Belt, Orbits/),
    ]);
});

test('the marketplace opens from Home in Pro mode', async ({ app, page, server }) => {
  const user = await server.createUser();
  await server.request('PATCH', '/me', { user, body: { uiMode: 'pro' } });
  await app.openAs(user);
  await app.navigate('Tabs', { screen: 'Home' });

  await openMarketplace(app);

  await expect(getNftTiles(page).first()).toBeVisible();
});
