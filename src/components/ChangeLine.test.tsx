import { renderWithProviders } from '@test/jest/render';
import { screen } from '@testing-library/react-native';
import { setPreferences } from '@/stores';
import { ChangeLine } from './ChangeLine';

it.each([
  [false, '−$5.00 (2.00%)'],
  [true, '−2.00%'],
])('with isBalanceHidden %s shows the loss of a balance as %s', (isBalanceHidden, expectedText) => {
  setPreferences({ isBalanceHidden });

  renderWithProviders(<ChangeLine isBalance amount="−$5.00" rate="-0.02" />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
