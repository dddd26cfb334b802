import Big from 'big.js';
import { estimateOrder, findAmountError, getPresetAmounts } from './orderAmounts';

const terms = { price: '50000', feeRate: '0.01', coinDecimals: 8 };

describe('estimateOrder', () => {
  it('takes the fee from a purchase before converting it', () => {
    expect(estimateOrder(Big(100), 'fiat', { ...terms, side: 'buy' }).coin.toFixed()).toBe(
      '0.00198',
    );
  });

  it('adds the fee to the cost of a typed coin amount', () => {
    const { usd } = estimateOrder(Big('0.00198'), 'coin', { ...terms, side: 'buy' });
    expect(usd.toFixed()).toBe('100');
  });

  it('rounds an amount that was converted from another currency down to a cent', () => {
    const { usd } = estimateOrder(Big('100.0076'), 'fiat', { ...terms, side: 'buy' });
    expect(usd.toFixed()).toBe('100');
  });

  it('rounds the coins of a sale up', () => {
    const { coin } = estimateOrder(Big(100), 'fiat', { ...terms, side: 'sell', price: '30000' });
    expect(coin.toFixed()).toBe('0.00333334');
  });
});

describe('findAmountError', () => {
  const limits = { minimumUsd: '10', availableCoin: Big(1), availableCash: Big(50) };

  it('refuses a purchase below the minimum', () => {
    expect(findAmountError('buy', { usd: Big('9.99'), coin: Big(1) }, limits)).toBe('belowMinimum');
  });

  it('refuses a purchase above the cash balance', () => {
    expect(findAmountError('buy', { usd: Big(51), coin: Big(1) }, limits)).toBe('notEnoughCash');
  });

  it('refuses a sale above the holding', () => {
    expect(findAmountError('sell', { usd: Big(20), coin: Big(2) }, limits)).toBe('notEnoughCoin');
  });

  it('accepts a sale of the whole holding', () => {
    expect(findAmountError('sell', { usd: Big(20), coin: Big(1) }, limits)).toBeUndefined();
  });
});

describe('getPresetAmounts', () => {
  it.each([0.7554, 1, 1.425, 5.224, 18.01, 157.5, 1358, 25950])(
    'starts above the minimum purchase at an FX rate of %d',
    (fxRate) => {
      expect(Number(getPresetAmounts(fxRate)[0]) / fxRate).toBeGreaterThan(10);
    },
  );
});
