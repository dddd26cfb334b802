import {
  type BookLevels,
  calculateBidPercent,
  calculateDepthPercents,
  calculateSpread,
} from './bookDepth';

const book: BookLevels = {
  asks: [
    ['100', '1'],
    ['101', '3'],
    ['102', '5'],
  ],
  bids: [['99.9', '1']],
};

it('scales the running totals to the larger side of the visible rows', () => {
  expect(calculateDepthPercents(book, 'asks', 2)).toEqual([25, 100]);
  expect(calculateDepthPercents(book, 'bids', 2)).toEqual([25]);
});

it('reports the share of the bids in the quantity', () => {
  expect(calculateBidPercent(book)).toBe(10);
});

it('reports no share for an empty book', () => {
  expect(calculateBidPercent({ asks: [], bids: [] })).toBeUndefined();
});

it('calculates the spread without a rounding error', () => {
  expect(calculateSpread(book)).toEqual({ amount: '0.1', rate: '0.001' });
});

it('has no spread when a side is empty', () => {
  expect(calculateSpread({ ...book, bids: [] })).toBeUndefined();
});
