import { countCalendarDaysAgo } from './dateFormatter';
import { getFormatter } from './formatter';

const format = getFormatter('en-US');

describe('fiat', () => {
  it.each([
    ['en-US', 'USD', '$12,480.66'],
    ['ru-RU', 'RUB', '12\u00a0480,66\u00a0₽'],
    ['tr-TR', 'TRY', '₺12.480,66'],
    ['ko-KR', 'KRW', '₩12,481'],
    ['vi-VN', 'VND', '12.481\u00a0₫'],
  ])('follows the conventions of %s for %s', (locale, currency, expected) => {
    expect(getFormatter(locale).fiat('12480.655', currency)).toBe(expected);
  });

  it('keeps digits beyond the precision of a float', () => {
    expect(format.fiat('90071992547409931.01')).toBe('$90,071,992,547,409,931.01');
  });

  it('drops the sign of an amount that rounds to zero', () => {
    expect(format.fiat('-0.001', 'USD', { signed: true })).toBe('$0.00');
  });

  it('trims the fraction of a whole amount only', () => {
    expect(['25', '25.5'].map((value) => format.fiat(value, 'USD', { trim: true }))).toEqual([
      '$25',
      '$25.50',
    ]);
  });

  it.each([undefined, null, Number.NaN])('shows a dash for %s', (value) => {
    expect(format.fiat(value)).toBe('—');
  });
});

describe('balance', () => {
  it.each([
    ['USD', '$9.99'],
    ['KRW', '₩9'],
  ])('rounds down to the minor unit of %s', (currency, expected) => {
    expect(format.balance('9.999', currency)).toBe(expected);
  });
});

describe('getCurrencySymbol', () => {
  it.each(['en-US', 'ru-RU'])('returns the bare symbol in %s', (locale) => {
    expect(getFormatter(locale).getCurrencySymbol('EUR')).toBe('€');
  });
});

describe('price', () => {
  it.each([
    ['67412.084', '$67,412.08'],
    ['2.18434', '$2.1843'],
    ['1', '$1.00'],
    ['0.5', '$0.500'],
    ['0.162041', '$0.16204'],
    ['0.000009412', '$0.00000941'],
    ['0.00000000012345', '$0.000000000123'],
    ['0', '$0.00'],
  ])('shows %s as %s', (price, expected) => {
    expect(format.price(price)).toBe(expected);
  });

  it('keeps three significant digits in a currency without cents', () => {
    expect(format.price('15.34', 'KRW')).toBe('₩15.3');
  });
});

describe('coin', () => {
  it('shows the smallest unit without an exponent', () => {
    expect(format.coin('0.00000001', 'BTC')).toBe('0.00000001 BTC');
  });

  it('keeps a symbol that contains a digit', () => {
    expect(format.coin('2500.50', '1INCH')).toBe('2,500.5 1INCH');
  });
});

describe('percentages', () => {
  it('signs a change in both directions', () => {
    expect(['0.0214', '-0.0048'].map(format.change)).toEqual(['+2.14%', '−0.48%']);
  });

  it('puts the percent sign first in Turkish', () => {
    expect(getFormatter('tr-TR').percent('0.054')).toBe('%5,40');
  });

  it('shows a fee rate without trailing zeros', () => {
    expect(['0.01', '0.0005'].map(format.rate)).toEqual(['1%', '0.05%']);
  });
});

describe('typedAmount', () => {
  it('keeps a trailing separator', () => {
    expect(format.typedAmount('1200.', 'USD')).toBe('$1,200.');
  });
});

describe('dates', () => {
  it('orders the day and month as the locale does', () => {
    expect(getFormatter('en-GB').shortDate(new Date(2027, 0, 28))).toBe('28 Jan');
  });

  it('counts a minute across midnight as one day', () => {
    expect(countCalendarDaysAgo(new Date(2027, 0, 9, 23, 59), new Date(2027, 0, 10))).toBe(1);
  });
});
