import { createAsset } from '@test/fakes/apiData';
import { renderWithProviders } from '@test/jest/render';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { IsInViewportContext } from '@/components';
import * as coinLogoModule from '@/components/CoinLogo';
import { applyPriceUpdates, markStalePrices } from '@/stores/prices';
import { MarketRow } from './MarketRow';

const NOW_MS = 1_800_000_000_000;

function publishPrices(prices: Record<string, string>) {
  const updates = Object.entries(prices).map(([symbol, price]) => ({
    symbol,
    price,
    change24h: '0.01',
    timeMs: NOW_MS,
  }));
  act(() => applyPriceUpdates(updates, NOW_MS));
}

/** Renders the BTC and ETH rows, and returns the symbols of the rows that commit afterwards. */
async function renderRows({ isInViewport = true } = {}): Promise<string[]> {
  const committedSymbols: string[] = [];
  publishPrices({ BTC: '50000', ETH: '3000' });
  const { queryClient } = renderWithProviders(
    <IsInViewportContext value={isInViewport}>
      {['BTC', 'ETH'].map((symbol) => (
        <Profiler key={symbol} id={symbol} onRender={() => committedSymbols.push(symbol)}>
          <MarketRow
            asset={createAsset(symbol)}
            priceLength={10}
            sparkline={['1', '2']}
            showListingDate={false}
          />
        </Profiler>
      ))}
    </IsInViewportContext>,
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  committedSymbols.length = 0;
  return committedSymbols;
}

describe('a price tick', () => {
  it('renders the price of its own asset only', async () => {
    const committedSymbols = await renderRows();

    publishPrices({ BTC: '50001', ETH: '3000' });

    expect(screen.getByText('$50,001.00')).toBeOnTheScreen();
    expect(committedSymbols).toEqual(['BTC']);
  });

  it('renders nothing in a row that is off screen', async () => {
    const committedSymbols = await renderRows({ isInViewport: false });

    publishPrices({ BTC: '50001' });

    expect(committedSymbols).toEqual([]);
  });

  it('does not render the rest of the row', async () => {
    const renderLogo = jest.spyOn(coinLogoModule, 'CoinLogo');
    await renderRows();
    expect(renderLogo).toHaveBeenCalled();
    renderLogo.mockClear();

    publishPrices({ BTC: '50001' });

    expect(renderLogo).not.toHaveBeenCalled();
  });
});

it('marks a price older than 30 s as out of date', async () => {
  await renderRows();

  act(() => markStalePrices(NOW_MS + 30_001));

  expect(screen.getAllByLabelText('Price is out of date')).toHaveLength(2);
});
