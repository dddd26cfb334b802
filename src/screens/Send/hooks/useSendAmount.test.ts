import { renderHookWithProviders } from '@test/jest/render';
import { act } from '@testing-library/react-native';
import Big from 'big.js';
import { getFormatter } from '@/utils';
import * as formatterHook from '@/utils/useFormatter';
import { useSendAmount } from './useSendAmount';

function renderAmount({ available = '10000', fee = '0.0005', decimals = 8 } = {}) {
  return renderHookWithProviders(() =>
    useSendAmount({ symbol: 'ETH', decimals, available: Big(available), fee }),
  ).result;
}

afterEach(() => jest.restoreAllMocks());

it('reads 0,25 as 0.25 in an English app in a comma region', () => {
  jest.spyOn(formatterHook, 'useFormatter').mockReturnValue(getFormatter('en-DE'));
  const amount = renderAmount();
  act(() => amount.current.setText('0,25'));
  expect(amount.current.value).toBe('0.25');
});

it('reads a pasted 2,500.75 as 2500.75', () => {
  const amount = renderAmount();
  act(() => amount.current.setText('2,500.75'));
  expect(amount.current.value).toBe('2500.75');
});

it('fills Max with the balance less the fee', () => {
  const amount = renderAmount({ available: '0.1' });
  act(() => amount.current.fillMax());
  expect(amount.current.value).toBe('0.0995');
});

it('fills Max with an unsendable 0 when the fee exceeds the balance', () => {
  const amount = renderAmount({ available: '0.0001', fee: '0.0005' });
  act(() => amount.current.fillMax());
  expect(amount.current).toMatchObject({
    text: '0',
    value: undefined,
    error: expect.stringContaining('doesn’t cover the network fee'),
  });
});

it('refuses a fraction of a coin without decimals', () => {
  const amount = renderAmount({ available: '7', fee: '0', decimals: 0 });
  act(() => amount.current.setText('0.5'));
  expect(amount.current).toMatchObject({ value: undefined, error: 'Enter a whole number.' });
});

it('shows no error for the leading zeros of an amount', () => {
  const amount = renderAmount();
  act(() => amount.current.setText('0.0'));
  expect(amount.current).toMatchObject({ value: undefined, error: undefined });
});
