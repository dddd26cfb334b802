import { expect, type Locator, type Page } from '@playwright/test';
import type { AppPage } from './AppPage';
import type { DevServer, TestUser } from './DevServer';

export interface Nft {
  id: string;
  title: string;
  listPrice: string;
  priceSymbol: string;
}

export function getNftTiles(page: Page): Locator {
  return page.getByTestId('nft-tile').filter({ visible: true });
}

/** In reading order. The list recycles its cells, so the order of the elements differs. */
export function listTileLabels(page: Page): Promise<(string | null)[]> {
  return getNftTiles(page).evaluateAll((tiles) =>
    tiles
      .map((tile) => ({
        label: tile.getAttribute('aria-label'),
        box: tile.getBoundingClientRect(),
      }))
      .sort((first, second) => first.box.top - second.box.top || first.box.left - second.box.left)
      .map(({ label }) => label),
  );
}

export async function openMarketplace(app: AppPage): Promise<void> {
  await app.getButton('NFTs').click();
  await expect(app.getRadio('Horizons')).toBeVisible();
}

/** A user who has bought one of the seeded artworks that are priced in USDT, and holds no ETH. */
export async function createNftOwner(server: DevServer): Promise<{ owner: TestUser; nft: Nft }> {
  const owner = await server.createUser({ balances: { USDT: '1000' } });
  const { items } = await server.request<{ items: Nft[] }>('GET', '/nft?search=tessera', {
    user: owner,
  });
  const nft = items.find(({ priceSymbol }) => priceSymbol === 'USDT');
  if (!nft) throw new Error('No seeded Tessera artwork is still listed in USDT');
  await server.request('POST', `/nft/${nft.id}/buy`, {
    user: owner,
    body: { expectedPrice: nft.listPrice, expectedPriceSymbol: nft.priceSymbol },
  });
  return { owner, nft };
}

export async function listNftInEther(
  server: DevServer,
  owner: TestUser,
  nft: Nft,
  listPrice: string,
): Promise<void> {
  await server.request('PUT', `/nft/${nft.id}/listing`, {
    user: owner,
    body: { listPrice, priceSymbol: 'ETH' },
  });
}
