import { matchesSearch, searchItems } from './search';

describe('matchesSearch', () => {
  it.each(['link', 'LİNK', 'lınk', ' Link '])('finds LINK by %j', (query) => {
    expect(matchesSearch(query, 'LINK')).toBe(true);
  });

  it('ignores accents', () => {
    expect(matchesSearch('viet', 'Việt Nam')).toBe(true);
  });
});

describe('searchItems', () => {
  it('ranks an exact match above a prefix, and a prefix above a substring', () => {
    const symbols = ['WETH', 'ETHFI', 'BTC', 'ETH'];

    expect(searchItems(symbols, 'eth', (symbol) => [symbol])).toEqual(['ETH', 'ETHFI', 'WETH']);
  });
});
