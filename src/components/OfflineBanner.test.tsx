import { renderWithProviders } from '@test/jest/render';
import { screen } from '@testing-library/react-native';
import { setBackendReachable } from '@/stores/connectivity';
import { usePriceStore } from '@/stores/prices';
import { OfflineBanner } from './OfflineBanner';

beforeEach(() => {
  usePriceStore.setState({ asOf: Date.now() });
  setBackendReachable(false);
});

it('gives the time of the prices on a screen that shows them', () => {
  renderWithProviders(<OfflineBanner showsPrices />);

  expect(screen.getByText(/^You’re offline\. Prices as of .*\d:\d\d/)).toBeOnTheScreen();
});

it('does not mention prices on any other screen', () => {
  renderWithProviders(<OfflineBanner />);

  expect(screen.getByText('You’re offline.')).toBeOnTheScreen();
});
