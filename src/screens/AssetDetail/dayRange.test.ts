import { calculateDayRange } from './dayRange';

it('places the price between the low and the high', () => {
  expect(calculateDayRange({ price: '11', low24h: '10', high24h: '14' }).position).toBe(0.25);
});

it('extends the range to a price outside it', () => {
  expect(calculateDayRange({ price: '15', low24h: '10', high24h: '14' })).toEqual({
    low: '10',
    high: '15',
    position: 1,
  });
});

it('centres a price that has not moved', () => {
  expect(calculateDayRange({ price: '1', low24h: '1', high24h: '1' }).position).toBe(0.5);
});
