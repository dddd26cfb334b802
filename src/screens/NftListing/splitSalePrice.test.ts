import { splitSalePrice } from './splitSalePrice';

it('takes the fee from the price', () => {
  expect(splitSalePrice('1.5', '0.02', 8)).toEqual({ fee: '0.03', proceeds: '1.47' });
});

it('rounds the fee down to the precision of the coin', () => {
  expect(splitSalePrice('99', '0.02', 0)).toEqual({ fee: '1', proceeds: '98' });
});
