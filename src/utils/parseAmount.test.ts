import { parseAmount } from './parseAmount';

const english = { decimals: 8, decimalSeparator: '.' };
const russian = { decimals: 8, decimalSeparator: ',' };

describe('parseAmount', () => {
  it.each([
    ['0,25', '0.25'],
    ['0,250', '0.25'],
    ['2,500.75', '2500.75'],
    ['2.500,75', '2500.75'],
    ['1,000,000', '1000000'],
    ['1 000,5', '1000.5'],
    [' $100 ', '100'],
    ['.5', '0.5'],
    ['5.', '5'],
    ['１２．５', '12.5'],
    ['0.00000001', '0.00000001'],
  ])('reads %j as %s', (text, value) => {
    expect(parseAmount(text, english)).toEqual({ value });
  });

  it.each([
    ['', 'empty'],
    ['.', 'invalid'],
    ['1e3', 'invalid'],
    ['1.2.3', 'invalid'],
    ['2,5.75', 'invalid'],
    ['-5', 'notPositive'],
    ['0.00', 'notPositive'],
    ['0.000000001', 'tooPrecise'],
    ['1,500', 'ambiguous'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseAmount(text, english)).toEqual({ error });
  });

  it('reads three digits after the decimal separator of the locale as a fraction', () => {
    expect(parseAmount('1,500', russian)).toEqual({ value: '1.5' });
  });

  it('refuses a fraction of an asset without decimals', () => {
    expect(parseAmount('0.5', { ...english, decimals: 0 })).toEqual({ error: 'tooPrecise' });
  });
});
